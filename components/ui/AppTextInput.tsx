import type { ComponentPropsWithRef, ReactElement } from 'react';
import { StyleSheet, TextInput } from 'react-native';

import { MIN_TOUCH_SIZE, type TextVariant } from '@/constants/theme';
import { useTextStyle } from '@/hooks/useFontScale';
import { useTheme } from '@/hooks/useTheme';

/** A single line cannot wrap, so larger text would hide the placeholder. */
const MAX_FONT_SCALE = 1.5;

interface AppTextInputProps extends ComponentPropsWithRef<typeof TextInput> {
  label: string;
  variant?: TextVariant;
}

/** An input without a frame; the caller draws one around it. */
export function AppTextInput({
  label,
  variant = 'body',
  style,
  ...inputProps
}: AppTextInputProps): ReactElement {
  const { colours } = useTheme();
  // A line height misaligns the text of a single-line input on iOS.
  const { fontFamily, fontSize } = useTextStyle(variant, MAX_FONT_SCALE);
  return (
    <TextInput
      aria-label={label}
      allowFontScaling={false}
      placeholderTextColor={colours.textSecondary}
      selectionColor={colours.accent}
      {...inputProps}
      style={[styles.input, { fontFamily, fontSize, color: colours.text }, style]}
    />
  );
}

const styles = StyleSheet.create({
  input: { minWidth: 0, minHeight: MIN_TOUCH_SIZE, outlineStyle: 'solid', outlineWidth: 0 },
});
