import { writeAsset } from '../common/writeAsset';
import { ICON_LAYERS } from './iconLayers';
import { IMAGE_SCALES } from './imageScales';
import { rasterizeIcon } from './rasterizeIcon';

const CATALOG_DIRECTORY = 'ios/GrillTimer/Images.xcassets';
const LAUNCH_LOGO_POINTS = 120;

function writeContents(directory: string, images: Record<string, string>[]): Promise<void> {
  const contents = { images, info: { author: 'xcode', version: 1 } };
  return writeAsset(`${directory}/Contents.json`, `${JSON.stringify(contents, null, 2)}\n`);
}

async function writeAppIcon(): Promise<void> {
  const directory = `${CATALOG_DIRECTORY}/AppIcon.appiconset`;
  const filename = 'AppIcon.png';
  // App Store Connect rejects an icon that has an alpha channel.
  const image = rasterizeIcon(
    ICON_LAYERS.background + ICON_LAYERS.foreground,
    1024,
    0.84,
  ).removeAlpha();
  await writeAsset(`${directory}/${filename}`, await image.toBuffer());
  await writeContents(directory, [
    { filename, idiom: 'universal', platform: 'ios', size: '1024x1024' },
  ]);
}

async function writeLaunchLogo(): Promise<void> {
  const directory = `${CATALOG_DIRECTORY}/LaunchLogo.imageset`;
  const entries = [];
  for (const { scale, suffix } of IMAGE_SCALES) {
    const filename = `LaunchLogo${suffix}.png`;
    const image = rasterizeIcon(ICON_LAYERS.foreground, LAUNCH_LOGO_POINTS * scale, 1);
    await writeAsset(`${directory}/${filename}`, await image.toBuffer());
    entries.push({ filename, idiom: 'universal', scale: `${scale}x` });
  }
  await writeContents(directory, entries);
}

export async function writeIosIcons(): Promise<void> {
  await writeAppIcon();
  await writeLaunchLogo();
}
