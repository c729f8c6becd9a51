import { writeAsset } from '../common/writeAsset';
import { drawMaskedIcon } from './drawMaskedIcon';
import { ICON_LAYERS } from './iconLayers';
import { LOGO_DIAMETER, LOGO_PATHS, LOGO_STROKE_WIDTH } from './logoPaths';
import { rasterizeIcon } from './rasterizeIcon';

const RESOURCE_DIRECTORY = 'android/app/src/main/res';
const PIXELS_PER_DP = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const LEGACY_ICON = { canvasDp: 48, logoDp: 36 };
// The safe zone of an adaptive icon is a circle of 66 dp.
const ADAPTIVE_ICON = { canvasDp: 108, logoDp: 60 };
// The splash screen masks its icon to a circle of 192 dp.
const LAUNCH_LOGO = { canvasDp: 288, logoDp: 160 };

const ADAPTIVE_ICON_XML = `<?xml version="1.0" encoding="utf-8"?>
<adaptive-icon xmlns:android="http://schemas.android.com/apk/res/android">
    <background android:drawable="@mipmap/ic_launcher_background" />
    <foreground android:drawable="@mipmap/ic_launcher_foreground" />
    <monochrome android:drawable="@mipmap/ic_launcher_monochrome" />
</adaptive-icon>
`;

const NOTIFICATION_ICON_XML = `<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="${LOGO_DIAMETER}"
    android:viewportHeight="${LOGO_DIAMETER}">
    <group
        android:translateX="${LOGO_DIAMETER / 2}"
        android:translateY="${LOGO_DIAMETER / 2}">
        <path
            android:pathData="${LOGO_PATHS.stopwatch}${LOGO_PATHS.legs}"
            android:strokeColor="#FFFFFFFF"
            android:strokeLineCap="round"
            android:strokeWidth="${LOGO_STROKE_WIDTH}" />
        <path
            android:fillColor="#FFFFFFFF"
            android:pathData="${LOGO_PATHS.bowl}${LOGO_PATHS.flame}" />
    </group>
</vector>
`;

async function writeBitmap(
  resourcePath: string,
  markup: string,
  { canvasDp, logoDp }: typeof LEGACY_ICON,
  pixelsPerDp: number,
): Promise<void> {
  const image = rasterizeIcon(markup, canvasDp * pixelsPerDp, logoDp / canvasDp);
  await writeAsset(`${RESOURCE_DIRECTORY}/${resourcePath}.png`, await image.toBuffer());
}

export async function writeAndroidIcons(): Promise<void> {
  for (const [density, pixelsPerDp] of Object.entries(PIXELS_PER_DP)) {
    const prefix = `mipmap-${density}/ic_launcher`;
    await writeBitmap(prefix, drawMaskedIcon('roundedSquare'), LEGACY_ICON, pixelsPerDp);
    await writeBitmap(`${prefix}_round`, drawMaskedIcon('circle'), LEGACY_ICON, pixelsPerDp);
    for (const [layer, markup] of Object.entries(ICON_LAYERS)) {
      await writeBitmap(`${prefix}_${layer}`, markup, ADAPTIVE_ICON, pixelsPerDp);
    }
  }
  for (const name of ['ic_launcher', 'ic_launcher_round']) {
    await writeAsset(`${RESOURCE_DIRECTORY}/mipmap-anydpi-v26/${name}.xml`, ADAPTIVE_ICON_XML);
  }
  await writeAsset(`${RESOURCE_DIRECTORY}/drawable/ic_notification.xml`, NOTIFICATION_ICON_XML);
  await writeBitmap(
    'drawable-xxxhdpi/launch_logo',
    ICON_LAYERS.foreground,
    LAUNCH_LOGO,
    PIXELS_PER_DP.xxxhdpi,
  );
}
