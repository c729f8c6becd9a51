import type { ScreenStates } from '../ScreenState';

export const planStates: ScreenStates = {};
