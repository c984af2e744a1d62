import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type DimensionValue } from 'react-native';

import { RADII, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { Card, Divider } from './Card';
import { Pulse } from './Pulse';

interface SkeletonBlockProps {
  width?: DimensionValue;
  height: number;
}

export function SkeletonBlock({ width, height }: SkeletonBlockProps): ReactElement {
  const { colours } = useTheme();
  return <View style={[styles.block, { width, height, backgroundColor: colours.border }]} />;
}

interface SkeletonProps {
  /** The number of rows in each card. */
  rowCounts?: readonly number[];
}

/** Cards of rows with a badge and two lines of text, shown during a first load. */
export function Skeleton({ rowCounts = [6] }: SkeletonProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Pulse accessible role="progressbar" aria-label={t('common.loading')} style={styles.cards}>
      {rowCounts.map((rowCount, cardIndex) => (
        <Card key={cardIndex}>
          {Array.from({ length: rowCount }, (_, rowIndex) => (
            <View key={rowIndex}>
              {rowIndex > 0 && <Divider isInset />}
              <View style={styles.row}>
                <SkeletonBlock width={40} height={36} />
                <View style={styles.text}>
                  <SkeletonBlock width={rowIndex % 2 === 0 ? '70%' : '55%'} height={14} />
                  <SkeletonBlock width="40%" height={10} />
                </View>
              </View>
            </View>
          ))}
        </Card>
      ))}
    </Pulse>
  );
}

const styles = StyleSheet.create({
  block: { borderRadius: RADII.tile },
  cards: { gap: SPACING.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: SPACING.lg },
  text: { flex: 1, gap: SPACING.sm },
});
