import { writeAsset } from './common/writeAsset';
import { alarmSounds } from './sounds/alarmSounds';
import { encodeWav } from './sounds/encodeWav';
import { gameSounds } from './sounds/gameSounds';
import { mixSound } from './sounds/signal';

async function renderSounds(): Promise<void> {
  for (const [soundName, sound] of Object.entries({ ...alarmSounds, ...gameSounds })) {
    await writeAsset(`assets/bundled/sounds/${soundName}.wav`, encodeWav(mixSound(sound)));
  }
}

void renderSounds();
