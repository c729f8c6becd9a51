import type { Food } from './Food';
import foodRecords from './foods.json';

/** A test checks the records against `foodSchema`, which keeps that work out of the launch. */
export const BUNDLED_FOODS = foodRecords as Food[];
