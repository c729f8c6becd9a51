import { writeAsset } from './common/writeAsset';
import { createCelebration } from './lottie/createCelebration';
import { createCoalGlow } from './lottie/createCoalGlow';
import { createFlareUp } from './lottie/createFlareUp';
import { createHotSpots } from './lottie/createHotSpots';
import { createSmoke } from './lottie/createSmoke';
import { createSmokePuff } from './lottie/createSmokePuff';
import { renderBell } from './scene/renderBell';
import { renderBoard } from './scene/renderBoard';
import { renderCoals } from './scene/renderCoals';
import { renderDial } from './scene/renderDial';
import { renderGlow } from './scene/renderGlow';
import { renderGrateBar } from './scene/renderGrateBar';
import { renderLid } from './scene/renderLid';
import { renderVignette } from './scene/renderVignette';

const LOSSY = { quality: 86, smartSubsample: true };
// The app stretches these images, which would magnify compression artifacts.
const LOSSLESS = { lossless: true };

async function renderScene(): Promise<void> {
  const animations = [
    createCoalGlow(),
    createHotSpots(),
    createSmoke(),
    createFlareUp(),
    createSmokePuff(),
    createCelebration(),
  ];
  for (const animation of animations) {
    await writeAsset(`assets/lottie/${animation.nm}.json`, JSON.stringify(animation));
  }

  const images = {
    coals: (await renderCoals()).webp(LOSSY),
    board: (await renderBoard()).webp(LOSSY),
    bell: renderBell().webp(LOSSY),
    lid: renderLid().webp(LOSSY),
    dial: renderDial().webp(LOSSY),
    grate_bar: renderGrateBar().webp(LOSSLESS),
    vignette: renderVignette().webp(LOSSLESS),
    glow: renderGlow().webp(LOSSLESS),
  };
  for (const [name, image] of Object.entries(images)) {
    await writeAsset(`assets/scene/${name}.webp`, await image.toBuffer());
  }
}

void renderScene();
