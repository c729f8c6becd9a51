/** The pixel densities and file name suffixes that Metro and Xcode asset catalogs use. */
export const IMAGE_SCALES = [
  { scale: 1, suffix: '' },
  { scale: 2, suffix: '@2x' },
  { scale: 3, suffix: '@3x' },
];
