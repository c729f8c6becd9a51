import { writeAsset } from './common/writeAsset';
import { drawMaskedIcon } from './icons/drawMaskedIcon';
import { rasterizeIcon } from './icons/rasterizeIcon';
import { writeAndroidIcons } from './icons/writeAndroidIcons';
import { writeIosIcons } from './icons/writeIosIcons';
import { writeTabIcons } from './icons/writeTabIcons';

async function renderIcons(): Promise<void> {
  await writeTabIcons();
  await writeIosIcons();
  await writeAndroidIcons();
  const favicon = rasterizeIcon(drawMaskedIcon('roundedSquare'), 64, 0.82);
  await writeAsset('dev/favicon.png', await favicon.toBuffer());
}

void renderIcons();
