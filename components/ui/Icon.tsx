import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import type { StyleProp, TextStyle } from 'react-native';

import type { ColourName } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  colour?: ColourName;
  style?: StyleProp<TextStyle>;
}

/** A decorative glyph, hidden from screen readers. */
export function Icon({ name, size = 20, colour = 'text', style }: IconProps): ReactElement {
  const { colours } = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={colours[colour]} style={style} />;
}
