import { formatClockTime, summarizeTrips, type Timetable } from '@tukki/transit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { SPACING } from '@/constants/theme';
import { getTodayTrips } from '@/hooks/lineService';
import { useIsLargeText } from '@/hooks/useFontScale';
import { useFormatter } from '@/hooks/useFormatter';
import { useNow } from '@/hooks/useNow';
import { joinSpoken } from '@/locales/text';

interface ServiceSummaryCardProps {
  timetable: Timetable;
  directionId: string;
}

/** Today's first and last departure, frequency and duration; nothing on a day without service. */
export function ServiceSummaryCard({
  timetable,
  directionId,
}: ServiceSummaryCardProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatDurationRange } = useFormatter();
  const isLargeText = useIsLargeText();
  const summary = summarizeTrips(getTodayTrips(timetable, directionId, useNow()));
  if (!summary) return null;

  const figures = [
    { label: t('lines.summary.first'), value: formatClockTime(summary.firstDepartureMs) },
    { label: t('lines.summary.last'), value: formatClockTime(summary.lastDepartureMs) },
    summary.headwayMin && {
      label: t('lines.summary.headway'),
      value: formatDurationRange(summary.headwayMin),
    },
    { label: t('lines.summary.duration'), value: formatDurationRange(summary.durationMin) },
  ].filter((figure) => figure !== null);

  return (
    <Card style={styles.card}>
      {figures.map(({ label, value }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={joinSpoken(label, value)}
          style={[styles.figure, isLargeText && styles.wideFigure]}
        >
          <AppText variant="caption" maxScale={1.6} colour="textSecondary">
            {label}
          </AppText>
          <AppText variant="button">{value}</AppText>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.sm, padding: SPACING.md },
  figure: { flexGrow: 1, alignItems: 'center', paddingHorizontal: SPACING.xs },
  wideFigure: { minWidth: '45%' },
});
