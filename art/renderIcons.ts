import { drawMaskedIcon } from './icons/drawMaskedIcon';
import { rasterizeIcon } from './icons/rasterizeIcon';
import { writeAndroidIcons } from './icons/writeAndroidIcons';
import { writeIosIcons } from './icons/writeIosIcons';
import { writeTabIcons } from './icons/writeTabIcons';
import { writeAsset } from './scene/writeAsset';

async function renderIcons(): Promise<void> {
  await writeTabIcons();
  await writeIosIcons();
  await writeAndroidIcons();
  const favicon = rasterizeIcon(drawMaskedIcon('roundedSquare'), 64, 0.82);
  await writeAsset('dev/favicon.png', await favicon.toBuffer());
}

void renderIcons();
