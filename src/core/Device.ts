/** `inactive` is iOS's foreground state under a system overlay; JavaScript still runs in it. */
export type AppState = 'active' | 'inactive' | 'background';

export type HapticKind = 'selection' | 'impact' | 'success' | 'error';

export interface Device {
  is24HourClock(): boolean;
  getPreferredUnits(): 'C' | 'F';
  setKeepAwake(isEnabled: boolean): void;
  playHaptic(kind: HapticKind): void;
  /** Reads `text` aloud when a screen reader is on. */
  announceText(text: string): void;
}

/** Sound names are the base names of the files in `assets/bundled/sounds`. Volumes are 0 to 1. */
export interface AudioOutput {
  playAlarmSound(soundName: string, volume: number): void;
  vibrateAlarm(): void;
  speakText(text: string, volume: number): void;
  stopAlarmOutput(): void;
  playSoundEffect(soundName: string): void;
  startAmbientSound(intensity: number): void;
  stopAmbientSound(): void;
  triggerSizzleBurst(): void;
}
