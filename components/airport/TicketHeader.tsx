import { formatClockTime, getDayOffset } from '@tukki/transit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useFormatter } from '@/hooks/useFormatter';
import { useTheme } from '@/hooks/useTheme';
import { capitalize, joinSpoken } from '@/locales/text';
import { getTripStatus, getTripTimeMs, type AirportTrip } from '@/models/airportTrip';

import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Tag } from '../ui/Tag';

const STATUS_TAGS = {
  unconfirmed: { tone: 'accent' },
  confirmed: { tone: 'live', icon: 'checkmark-circle' },
  past: { tone: 'primary', icon: 'time' },
} as const;

export function TicketHeader({ trip, nowMs }: { trip: AirportTrip; nowMs: number }): ReactElement {
  const { t } = useTranslation();
  const { colours } = useTheme();
  const { formatDate, formatDay } = useFormatter();
  const timeMs = getTripTimeMs(trip);
  const status = getTripStatus(trip, nowMs);
  const statusText = t(`airport.status.${status}`);
  const isNear = Math.abs(getDayOffset(timeMs, nowMs)) <= 1;
  const date = capitalize(
    isNear ? `${formatDay(timeMs, nowMs)}, ${formatDate(timeMs)}` : formatDate(timeMs),
  );
  const time = formatClockTime(timeMs);
  useAnnouncement(statusText);

  return (
    <View
      accessible
      role="group"
      aria-label={joinSpoken(date, time, statusText)}
      style={[styles.header, { backgroundColor: colours.hero }]}
    >
      <View style={styles.dateRow}>
        <AppText colour="onHeroSecondary" style={styles.date}>
          {date}
        </AppText>
        <Icon name="airplane" size={24} colour="accent" />
      </View>
      <AppText variant="display" colour={status === 'past' ? 'onHeroSecondary' : 'onHero'}>
        {time}
      </AppText>
      <Tag label={statusText} {...STATUS_TAGS[status]} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'flex-start', gap: SPACING.xs, padding: SPACING.gutter },
  dateRow: { alignSelf: 'stretch', flexDirection: 'row', gap: SPACING.md },
  date: { flex: 1 },
});
