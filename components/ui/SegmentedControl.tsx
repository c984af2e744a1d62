import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { MIN_TOUCH_SIZE, RADII, SPACING } from '@/constants/theme';
import { useIsLargeText } from '@/hooks/useFontScale';
import { useTheme } from '@/hooks/useTheme';
import { playHaptic } from '@/services/haptics';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface SegmentColours {
  track: string;
  text: string;
  thumb: string;
  selectedText: string;
}

interface SegmentedControlProps<TValue> {
  label: string;
  options: readonly { value: TValue; label: string }[];
  value: TValue;
  onChange: (value: TValue) => void;
  /** Replaces the theme's colours on a coloured header. */
  segmentColours?: SegmentColours;
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<TValue extends string | number>({
  label,
  options,
  value,
  onChange,
  segmentColours,
  style,
}: SegmentedControlProps<TValue>): ReactElement {
  const { colours, isDark } = useTheme();
  const isStacked = useIsLargeText();
  const { track, text, thumb, selectedText } = segmentColours ?? {
    track: colours.primaryTint,
    text: colours.text,
    // The dark surface is too close to the track to mark the selection.
    thumb: isDark ? colours.primary : colours.surface,
    selectedText: isDark ? colours.onPrimary : colours.text,
  };
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, !isStacked && styles.row, { backgroundColor: track }, style]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            label={option.label}
            onPress={() => {
              playHaptic('selection');
              onChange(option.value);
            }}
            style={[styles.segment, !isStacked && styles.rowSegment]}
          >
            <View style={[styles.thumb, isSelected && { backgroundColor: thumb }]}>
              <AppText
                variant="label"
                align="center"
                style={{ color: isSelected ? selectedText : text }}
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: RADII.sheet },
  row: { flexDirection: 'row' },
  segment: { minHeight: MIN_TOUCH_SIZE, padding: SPACING.xs },
  rowSegment: { flex: 1 },
  thumb: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.sheet - SPACING.xs,
  },
});
