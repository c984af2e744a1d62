import {
  formatClockTime,
  getClockMinutesBetween,
  getElement,
  getStop,
  type JourneyDetail,
  type Timetable,
} from '@tukki/transit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { SPACING } from '@/constants/theme';
import { useFormatter } from '@/hooks/useFormatter';
import { capitalize, joinDetails } from '@/locales/text';

interface TripSummaryProps {
  timetable: Timetable;
  journey: JourneyDetail;
  nowMs: number;
}

/** Where the trip ends and when, on the hero colour. */
export function TripSummary({ timetable, journey, nowMs }: TripSummaryProps): ReactElement {
  const { t } = useTranslation();
  const { formatDay, formatDuration, getName } = useFormatter();
  const { legs } = journey;
  const { departure } = getElement(legs, 0);
  const { stopId, timeMs: arrivalMs } = getElement(getElement(legs, -1).stops, -1);
  const arrivalTime = arrivalMs === null ? '' : formatClockTime(arrivalMs);
  const dayMs = departure?.timeMs ?? arrivalMs ?? nowMs;

  return (
    <View style={styles.summary}>
      <AppText role="heading" variant="section" colour="onHero">
        {t('departure.trip.destination', { name: getName(getStop(timetable, stopId)) })}
      </AppText>
      <AppText variant="display" maxScale={1} colour="onHero" style={styles.times}>
        {departure
          ? `${formatClockTime(departure.timeMs)} – ${arrivalTime}`
          : arrivalTime && t('departure.trip.arrival', { time: arrivalTime })}
      </AppText>
      <AppText maxScale={1.5} colour="onHeroSecondary">
        {joinDetails(
          capitalize(formatDay(dayMs, nowMs)),
          departure &&
            arrivalMs !== null &&
            formatDuration(getClockMinutesBetween(departure.timeMs, arrivalMs)),
          t(legs.length > 1 ? 'departure.oneChange' : 'departure.direct'),
        )}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACING.xs },
  // Both times fit one line on a screen 320 points wide.
  times: { fontSize: 40, lineHeight: 48 },
});
