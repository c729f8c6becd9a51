import { createContext, useContext } from 'react';
import type { TextStyle } from 'react-native';
import { fonts } from './theme';

/** Large variants scale less with the system's font size, as the platforms' own titles do. */
const VARIANTS = {
  title: { fontFamily: fonts.display, fontSize: 34, maxScale: 1.3 },
  heading: { fontFamily: fonts.display, fontSize: 26, maxScale: 1.5 },
  label: { fontFamily: fonts.semiBold, fontSize: 17, maxScale: 2 },
  body: { fontFamily: fonts.medium, fontSize: 16, maxScale: 2 },
  smallLabel: { fontFamily: fonts.semiBold, fontSize: 14, maxScale: 2 },
  caption: { fontFamily: fonts.medium, fontSize: 14, maxScale: 2 },
};

export interface TypographyProps {
  variant?: keyof typeof VARIANTS;
  /** Overrides the variant's font size. */
  size?: number;
  /** Limits the system's font scale, for text in a container that cannot grow. */
  maxScale?: number;
}

/** The system's font scale. */
export const FontScaleContext = createContext(1);

/** True when rows of labelled controls need to become columns. */
export function useIsLargeText(): boolean {
  return useContext(FontScaleContext) > 1.3;
}

/** Returns a font style that already includes the system's font scale. */
export function useFontStyle({ variant = 'body', size, maxScale }: TypographyProps): TextStyle {
  const defaults = VARIANTS[variant];
  const scale = Math.min(useContext(FontScaleContext), maxScale ?? defaults.maxScale);
  const fontSize = (size ?? defaults.fontSize) * scale;
  // 1.2 is Barlow's own line height; a smaller one clips glyphs on iOS.
  return { fontFamily: defaults.fontFamily, fontSize, lineHeight: Math.ceil(fontSize * 1.2) };
}
