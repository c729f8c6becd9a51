import { Flame, ListOrdered, Settings } from 'lucide-static';
import sharp from 'sharp';
import { writeAsset } from '../common/writeAsset';
import { IMAGE_SCALES } from './imageScales';

const LUCIDE_ICON_BY_TAB = { grill: Flame, plans: ListOrdered, settings: Settings };
// At this density one unit of Lucide's 24 x 24 view box is one pixel.
const BASE_DENSITY = 72;

export async function writeTabIcons(): Promise<void> {
  for (const [tab, icon] of Object.entries(LUCIDE_ICON_BY_TAB)) {
    const svg = Buffer.from(icon.replaceAll('currentColor', '#FFFFFF'));
    for (const { scale, suffix } of IMAGE_SCALES) {
      const image = sharp(svg, { density: BASE_DENSITY * scale }).png();
      await writeAsset(`assets/tabs/${tab}${suffix}.png`, await image.toBuffer());
    }
  }
}
