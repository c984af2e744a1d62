import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { memoByValue } from '@/components/ui/memoByValue';
import { RADII, SPACING } from '@/constants/theme';
import type { TimetablePeriod } from '@/hooks/useDayTimetable';
import { useFontScale } from '@/hooks/useFontScale';
import { useTheme } from '@/hooks/useTheme';
import { joinSpoken } from '@/locales/text';

/** The width of one time at a font scale of 1, and the width that the paddings leave unusable. */
const CELL_WIDTH = 58;
const HORIZONTAL_INSET = 2 * (SPACING.gutter + SPACING.md);

const TEXT_COLOURS = { past: 'textSecondary', next: 'onPrimary', later: 'text' } as const;

export const DepartureGrid = memoByValue(function DepartureGrid({
  name,
  times,
}: TimetablePeriod): ReactElement {
  const { t } = useTranslation();
  const { colours } = useTheme();
  const { width } = useWindowDimensions();
  const columnCount = Math.max(
    2,
    Math.floor((width - HORIZONTAL_INSET) / (CELL_WIDTH * useFontScale())),
  );
  const backgrounds = { past: undefined, next: colours.primary, later: colours.surfaceMuted };

  return (
    <View style={styles.period}>
      <AppText role="heading" variant="label" colour="textSecondary" style={styles.name}>
        {t(`lines.periods.${name}`)}
      </AppText>
      <View role="list" style={styles.grid}>
        {times.map(({ clockTime, status }, index) => (
          <View
            key={index}
            accessible
            role="listitem"
            aria-label={joinSpoken(
              clockTime,
              status !== 'later' && t(`lines.departureStatus.${status}`),
            )}
            style={[styles.cell, { width: `${Math.floor(1000 / columnCount) / 10}%` }]}
          >
            <AppText
              variant={status === 'past' ? 'caption' : 'label'}
              colour={TEXT_COLOURS[status]}
              align="center"
              style={[styles.time, { backgroundColor: backgrounds[status] }]}
            >
              {clockTime}
            </AppText>
          </View>
        ))}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  period: { gap: SPACING.xs },
  name: { paddingHorizontal: SPACING.xs },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { padding: 3 },
  time: { paddingVertical: SPACING.sm, borderRadius: RADII.tile, overflow: 'hidden' },
});
