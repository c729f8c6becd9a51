import type { Core } from '../core/Core';
import type { Settings } from '../settings/Settings';
import { SLOT_COUNT } from './grate/slots';

/** Runs the synthesizer while food cooks in the foreground. */
export function createAmbientSound({ audio, appState }: Core, settings: Settings) {
  const itemCounts = { grill: 0, game: 0 };
  let currentIntensity = 0;

  function updateIntensity(): void {
    const isAudible = settings.shouldPlayAmbientSound.get() && appState.get() !== 'background';
    const intensity = isAudible ? Math.max(itemCounts.grill, itemCounts.game) / SLOT_COUNT : 0;
    if (intensity === currentIntensity) return;
    currentIntensity = intensity;
    if (intensity > 0) audio.startAmbientSound(intensity);
    else audio.stopAmbientSound();
  }

  appState.subscribe(updateIntensity);
  settings.shouldPlayAmbientSound.subscribe(updateIntensity);

  return {
    setItemCount(source: keyof typeof itemCounts, itemCount: number): void {
      itemCounts[source] = itemCount;
      updateIntensity();
    },
  };
}
