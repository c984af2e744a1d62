import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { joinSpoken } from '@/locales/text';

import { Icon } from './Icon';
import { RowText, type RowTextProps } from './RowText';
import { Touchable } from './Touchable';

interface RadioCardProps extends RowTextProps {
  leading?: ReactNode;
  /** Defaults to the title and the subtitle. */
  spokenLabel?: string;
  isSelected: boolean;
  onPress: () => void;
}

/** One option of a list whose container has the role `radiogroup`. */
export function RadioCard({
  title,
  subtitle,
  leading,
  spokenLabel = joinSpoken(title, subtitle),
  isSelected,
  onPress,
}: RadioCardProps): ReactElement {
  const { colours } = useTheme();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      label={spokenLabel}
      onPress={onPress}
      style={[
        styles.card,
        {
          backgroundColor: colours.surface,
          borderColor: isSelected ? colours.primary : colours.border,
        },
        isSelected && styles.selected,
      ]}
    >
      {leading}
      <View style={styles.text}>
        <RowText title={title} subtitle={subtitle} />
      </View>
      <Icon
        name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
        size={24}
        colour={isSelected ? 'primary' : 'textSecondary'}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderWidth: 1,
    borderRadius: RADII.card,
  },
  // The padding gives back the extra border width, so that the content does not move.
  selected: { borderWidth: 2, paddingHorizontal: SPACING.lg - 1, paddingVertical: SPACING.md - 1 },
  text: { flex: 1 },
});
