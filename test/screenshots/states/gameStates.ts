import type { ScreenStates } from '../ScreenState';

export const gameStates: ScreenStates = {};
