import { createContext, useContext } from 'react';
import { useWindowDimensions, type TextStyle } from 'react-native';

import { TEXT_VARIANTS, type TextVariant } from '@/constants/theme';

const LARGE_TEXT_MIN_SCALE = 1.3;

/** Overrides the phone's font scale in a subtree. */
export const FontScaleContext = createContext<number | null>(null);

export function useFontScale(): number {
  const { fontScale } = useWindowDimensions();
  return useContext(FontScaleContext) ?? fontScale;
}

/** True when text is so large that side-by-side layouts must stack. */
export function useIsLargeText(): boolean {
  return useFontScale() >= LARGE_TEXT_MIN_SCALE;
}

/** Returns a style that is already scaled, for use with `allowFontScaling={false}`. */
export function useTextStyle(variant: TextVariant, maxScale?: number): TextStyle {
  const { fontFamily, fontSize, lineHeight, maxScale: variantMaxScale } = TEXT_VARIANTS[variant];
  const scale = Math.min(useFontScale(), maxScale ?? variantMaxScale);
  return {
    fontFamily,
    fontSize: fontSize * scale,
    lineHeight: lineHeight * scale,
    fontVariant: ['tabular-nums'],
  };
}
