import type { ScreenStates } from '../ScreenState';

export const postureStates: ScreenStates = {};
