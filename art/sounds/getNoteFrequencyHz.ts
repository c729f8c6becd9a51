const PITCH_CLASSES = ['C', 'C#', 'D', 'D#', 'E', 'F', 'F#', 'G', 'G#', 'A', 'A#', 'B'] as const;

/** Scientific pitch notation: A4 is 440 Hz. */
export type Note = `${(typeof PITCH_CLASSES)[number]}${3 | 4 | 5 | 6 | 7}`;

function getSemitoneIndex(note: Note): number {
  const pitchClassIndex = PITCH_CLASSES.findIndex((name) => name === note.slice(0, -1));
  return 12 * Number(note.slice(-1)) + pitchClassIndex;
}

export function getNoteFrequencyHz(note: Note): number {
  return 440 * 2 ** ((getSemitoneIndex(note) - getSemitoneIndex('A4')) / 12);
}
