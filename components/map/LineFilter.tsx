import type { Line } from '@tukki/transit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip, ChipRow } from '@/components/ui/Chip';
import { RADII } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { joinSpoken } from '@/locales/text';

interface LineFilterProps {
  lines: readonly Line[];
  /** Null shows every line. */
  selectedLine: Line | null;
  onChange: (lineId: string | null) => void;
}

export function LineFilter({ lines, selectedLine, onChange }: LineFilterProps): ReactElement {
  const { t } = useTranslation();
  const { colours } = useTheme();
  return (
    <ChipRow role="radiogroup" aria-label={t('map.lineFilter')}>
      <Chip label={t('map.allLines')} isSelected={!selectedLine} onPress={() => onChange(null)} />
      {lines.map((line) => (
        <Chip
          key={line.id}
          label={line.shortName}
          spokenLabel={joinSpoken(t('transit.line', { name: line.shortName }), line.name)}
          isSelected={line === selectedLine}
          leading={
            <View
              style={[styles.dot, { backgroundColor: line.colour, borderColor: colours.surface }]}
            />
          }
          onPress={() => onChange(line === selectedLine ? null : line.id)}
        />
      ))}
    </ChipRow>
  );
}

const styles = StyleSheet.create({
  dot: { width: 14, height: 14, marginLeft: -2, borderWidth: 1.5, borderRadius: RADII.round },
});
