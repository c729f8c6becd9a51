import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { alarmSounds } from './sounds/alarmSounds';
import { encodeWav } from './sounds/encodeWav';
import { gameSounds } from './sounds/gameSounds';
import { mixSound } from './sounds/signal';

const OUTPUT_DIRECTORY = path.join(__dirname, '../assets/bundled/sounds');

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const [soundName, sound] of Object.entries({ ...alarmSounds, ...gameSounds })) {
  const file = encodeWav(mixSound(sound));
  writeFileSync(path.join(OUTPUT_DIRECTORY, `${soundName}.wav`), file);
  console.log(`${soundName}.wav: ${file.length} bytes`);
}
