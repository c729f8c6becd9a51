import { gameStates } from './states/gameStates';
import { grillStates } from './states/grillStates';
import { pickerStates } from './states/pickerStates';
import { planStates } from './states/planStates';
import { postureStates } from './states/postureStates';
import { settingsStates } from './states/settingsStates';

export const ALL_SCREEN_STATES = Object.entries({
  ...grillStates,
  ...pickerStates,
  ...settingsStates,
  ...planStates,
  ...postureStates,
  ...gameStates,
});
