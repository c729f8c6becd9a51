import type { ScreenStates } from '../ScreenState';

export const settingsStates: ScreenStates = {};
