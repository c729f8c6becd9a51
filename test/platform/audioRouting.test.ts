import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

// Only a phone can confirm that music continues during an alarm. These tests pin the native audio
// options on which that depends.

function findIdentifiers(directory, pattern) {
  const source = readdirSync(directory, { recursive: true })
    .filter((path) => /\.(kt|swift|mm)$/.test(path))
    .map((path) => readFileSync(join(directory, path), 'utf8'))
    .join('\n');
  return [...new Set(source.match(pattern))];
}

it('on iOS mixes with other audio and keeps its route', () => {
  expect(
    findIdentifiers(
      'ios/GrillTimer',
      /mixWithOthers|duckOthers|defaultToSpeaker|overrideOutputAudioPort/g,
    ),
  ).toEqual(['mixWithOthers']);
});

it('on Android only ducks other audio and keeps its route', () => {
  expect(
    findIdentifiers(
      'android/app/src/main/java',
      /AUDIOFOCUS_GAIN\w*|[sS]peakerphoneOn|[pP]referredDevice/g,
    ),
  ).toEqual(['AUDIOFOCUS_GAIN_TRANSIENT_MAY_DUCK']);
});
