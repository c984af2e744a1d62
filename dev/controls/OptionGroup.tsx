import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Chip } from '@/components/ui/Chip';
import { SPACING } from '@/constants/theme';

interface OptionGroupProps<TValue> {
  title: string;
  valuesByLabel: Record<string, TValue>;
  value: TValue;
  onChange: (value: TValue) => void;
}

export function OptionGroup<TValue>({
  title,
  valuesByLabel,
  value,
  onChange,
}: OptionGroupProps<TValue>): ReactElement {
  return (
    <View role="radiogroup" aria-label={title} style={styles.group}>
      <AppText variant="label" colour="textSecondary" style={styles.title}>
        {title}
      </AppText>
      {Object.entries(valuesByLabel).map(([label, option]) => (
        <Chip
          key={label}
          label={label}
          // Compared as JSON, since a position that was loaded from storage is a new object.
          isSelected={JSON.stringify(option) === JSON.stringify(value)}
          onPress={() => onChange(option)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  title: { width: '100%' },
});
