import type { ReactElement } from 'react';
import { Text, type TextProps, type TextStyle } from 'react-native';

import type { ColourName, TextVariant } from '@/constants/theme';
import { useTextStyle } from '@/hooks/useFontScale';
import { useTheme } from '@/hooks/useTheme';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  colour?: ColourName;
  align?: TextStyle['textAlign'];
  /** Replaces the variant's cap on the phone's font scale. */
  maxScale?: number;
}

export function AppText({
  variant = 'body',
  colour = 'text',
  align,
  maxScale,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { colours } = useTheme();
  const textStyle = useTextStyle(variant, maxScale);
  return (
    <Text
      {...textProps}
      allowFontScaling={false}
      style={[textStyle, { color: colours[colour], textAlign: align }, style]}
    />
  );
}
