import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { SPACING } from '@/constants/theme';
import { useIsLargeText } from '@/hooks/useFontScale';
import { useTheme } from '@/hooks/useTheme';

const RADIUS = 20;
const TAIL_RADIUS = 6;

export function Bubble({
  isFromUser,
  ...viewProps
}: ViewProps & { isFromUser?: boolean }): ReactElement {
  const { colours } = useTheme();
  const isLargeText = useIsLargeText();
  const userStyle = [
    styles.user,
    { backgroundColor: colours.primary, borderColor: colours.primary },
  ];
  const assistantStyle = [
    styles.assistant,
    { backgroundColor: colours.surface, borderColor: colours.border },
  ];

  return (
    <View
      {...viewProps}
      style={[styles.bubble, isFromUser ? userStyle : assistantStyle, isLargeText && styles.wide]}
    />
  );
}

const styles = StyleSheet.create({
  bubble: {
    maxWidth: '86%',
    gap: SPACING.sm,
    paddingHorizontal: 14,
    paddingVertical: SPACING.md,
    borderWidth: 1,
    borderRadius: RADIUS,
  },
  user: { alignSelf: 'flex-end', borderBottomRightRadius: TAIL_RADIUS },
  assistant: { alignSelf: 'flex-start', borderBottomLeftRadius: TAIL_RADIUS },
  wide: { maxWidth: '100%' },
});
