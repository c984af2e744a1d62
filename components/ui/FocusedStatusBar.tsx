import { useIsFocused } from '@react-navigation/native';
import { getTextColour } from '@tukki/transit';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';

import { LIGHT_COLOURS } from '@/constants/theme';

/** Keeps the status bar legible on `backgroundColour` while the enclosing screen is in front. */
export function FocusedStatusBar({
  backgroundColour,
}: {
  backgroundColour: string;
}): ReactElement | null {
  const isFocused = useIsFocused();
  const isBackgroundDark = getTextColour(backgroundColour) === LIGHT_COLOURS.onHero;
  return isFocused ? <StatusBar style={isBackgroundDark ? 'light' : 'dark'} /> : null;
}
