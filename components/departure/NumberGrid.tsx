import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Touchable } from '@/components/ui/Touchable';
import { MIN_TOUCH_SIZE, RADII } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { playHaptic } from '@/services/haptics';

interface NumberGridProps {
  label: string;
  options: readonly number[];
  value: number;
  /** Lower options are disabled. */
  minValue: number;
  getSpokenLabel: (option: number) => string;
  onChange: (value: number) => void;
}

/** Two-digit radio buttons, six a row. */
export function NumberGrid({
  label,
  options,
  value,
  minValue,
  getSpokenLabel,
  onChange,
}: NumberGridProps): ReactElement {
  const { colours } = useTheme();
  return (
    <View style={styles.group}>
      <AppText variant="label" colour="textSecondary" aria-hidden>
        {label}
      </AppText>
      <Card role="radiogroup" aria-label={label} style={styles.grid}>
        {options.map((option) => {
          const isSelected = option === value;
          const isDisabled = option < minValue;
          return (
            <Touchable
              key={option}
              role="radio"
              aria-checked={isSelected}
              label={getSpokenLabel(option)}
              disabled={isDisabled}
              onPress={() => {
                playHaptic('selection');
                onChange(option);
              }}
              style={[
                styles.cell,
                isSelected && { backgroundColor: colours.primary },
                isDisabled && styles.disabled,
              ]}
            >
              <AppText variant="row" maxScale={1.6} colour={isSelected ? 'onPrimary' : 'text'}>
                {String(option).padStart(2, '0')}
              </AppText>
            </Touchable>
          );
        })}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: 6 },
  grid: { flexDirection: 'row', flexWrap: 'wrap', padding: 4 },
  cell: {
    width: '16.66%',
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.tile,
  },
  disabled: { opacity: 0.3 },
});
