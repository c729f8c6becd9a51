export const colors = {
  background: '#120E0C',
  surface: '#1E1815',
  surfaceRaised: '#2C2420',
  border: '#3D332D',
  textPrimary: '#FFF6EC',
  textSecondary: '#BFB0A3',
  textOnAccent: '#1A0E06',
  accent: '#FF7A2F',
  flipDue: '#FFC933',
  ready: '#5BD98A',
  danger: '#FF6B5E',
  resting: '#8FC3F5',
  /** A panel over the fire. */
  overlay: 'rgba(18, 14, 12, 0.92)',
  /** Dims the screen behind a sheet or a dialog. */
  backdrop: 'rgba(0, 0, 0, 0.66)',
  steel: '#57504A',
  transparent: 'transparent',
} as const;

export type ColorName = keyof typeof colors;

export const radii = { small: 14, medium: 20, large: 28, pill: 999 } as const;

/** Font file names, which are also their PostScript names: Android uses one and iOS the other. */
export const fonts = {
  display: 'BarlowCondensed-Bold',
  medium: 'Barlow-Medium',
  semiBold: 'Barlow-SemiBold',
} as const;

export const sizes = {
  touchTarget: 44,
  /** For actions that are used while cooking. */
  largeTouchTarget: 56,
  /** The maximum width of lists, forms and sheets. */
  readableWidth: 600,
} as const;
