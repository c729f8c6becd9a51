import type { AudioOutput } from '../../src/core/Device';

const SOUND_URLS = import.meta.glob<string>('../../assets/bundled/sounds/*.wav', {
  query: '?url',
  import: 'default',
  eager: true,
});

function playSound(soundName: string, volume: number): HTMLAudioElement {
  const sound = new Audio(SOUND_URLS[`../../assets/bundled/sounds/${soundName}.wav`]);
  sound.volume = volume;
  // Browsers refuse to play before the first tap on the page.
  sound.play().catch(() => {});
  return sound;
}

/** Plays the app's sound files. The ambient synthesizer exists only on phones. */
export function createPreviewAudio(): AudioOutput {
  let alarmSound: HTMLAudioElement | null = null;
  return {
    playAlarmSound(soundName, volume) {
      alarmSound?.pause();
      alarmSound = playSound(soundName, volume);
    },
    vibrateAlarm() {
      if (navigator.userActivation.hasBeenActive) navigator.vibrate?.([400, 200, 400]);
    },
    speakText: (text) => speechSynthesis.speak(new SpeechSynthesisUtterance(text)),
    stopAlarmOutput: () => alarmSound?.pause(),
    playSoundEffect: (soundName) => void playSound(soundName, 1),
    startAmbientSound() {},
    stopAmbientSound() {},
    triggerSizzleBurst() {},
  };
}
