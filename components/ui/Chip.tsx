import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type ScrollViewProps } from 'react-native';

import { MIN_TOUCH_SIZE, RADII, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

const TONES = {
  surface: { background: 'surface', border: 'border', foreground: 'text' },
  accent: { background: 'accent', border: 'accent', foreground: 'onAccent' },
  selected: { background: 'primary', border: 'primary', foreground: 'onPrimary' },
} as const;

interface ChipProps {
  label: string;
  onPress: () => void;
  spokenLabel?: string;
  tone?: 'surface' | 'accent';
  /** When defined, the chip is a radio button. */
  isSelected?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function Chip({
  label,
  onPress,
  spokenLabel = label,
  tone = 'surface',
  isSelected,
  leading,
  trailing,
}: ChipProps): ReactElement {
  const { colours } = useTheme();
  const { background, border, foreground } = TONES[isSelected ? 'selected' : tone];
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      label={spokenLabel}
      onPress={onPress}
      style={[styles.chip, { backgroundColor: colours[background], borderColor: colours[border] }]}
    >
      {leading}
      <AppText variant="label" colour={foreground} style={styles.label}>
        {label}
      </AppText>
      {trailing}
    </Touchable>
  );
}

/** A scrolling row of chips that extends over its parent's gutter to the edges of the screen. */
export function ChipRow(props: ScrollViewProps): ReactElement {
  return (
    <View style={styles.row}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.rowContent}
        {...props}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderWidth: 1,
    borderRadius: RADII.round,
  },
  label: { flexShrink: 1 },
  row: { marginHorizontal: -SPACING.gutter },
  rowContent: { gap: SPACING.sm, paddingHorizontal: SPACING.gutter },
});
