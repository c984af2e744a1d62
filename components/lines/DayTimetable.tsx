import {
  getDateStartMs,
  getElement,
  getStop,
  type Direction,
  type Timetable,
} from '@tukki/transit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { IconLabel } from '@/components/ui/IconLabel';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { SPACING } from '@/constants/theme';
import { useDayTimetable } from '@/hooks/useDayTimetable';
import { useFormatter } from '@/hooks/useFormatter';
import { capitalize } from '@/locales/text';

import { DepartureGrid } from './DepartureGrid';

interface DayTimetableProps {
  timetable: Timetable;
  direction: Direction;
}

/** Every departure from the direction's first stop, for today or one of the coming days. */
export function DayTimetable({ timetable, direction }: DayTimetableProps): ReactElement {
  const { t } = useTranslation();
  const { formatDay, getName } = useFormatter();
  const { dates, date, selectDate, periods, nowMs } = useDayTimetable(timetable, direction.id);
  const firstStop = getStop(timetable, getElement(direction.stopIds, 0));

  return (
    <>
      <SectionTitle title={t('lines.departures')} />
      <ChipRow role="radiogroup" aria-label={t('lines.day')}>
        {dates.map((option) => (
          <Chip
            key={option}
            label={capitalize(formatDay(getDateStartMs(option), nowMs))}
            isSelected={option === date}
            onPress={() => selectDate(option)}
          />
        ))}
      </ChipRow>
      <Card style={styles.card}>
        {periods.length === 0 ? (
          <IconLabel icon="calendar-clear-outline" style={styles.caption}>
            {t('lines.noServiceOnDay')}
          </IconLabel>
        ) : (
          <AppText variant="row" style={styles.caption}>
            {t('lines.from', { stop: getName(firstStop) })}
          </AppText>
        )}
        {periods.map((period) => (
          <DepartureGrid key={period.name} {...period} />
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, padding: SPACING.md },
  caption: { padding: SPACING.xs },
});
