import { useNavigation } from '@react-navigation/native';
import { getDayOffset } from '@tukki/transit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { SPACING } from '@/constants/theme';
import { usePickupStopName } from '@/hooks/airport/usePickupStopName';
import { useIsLargeText } from '@/hooks/useFontScale';
import { useFormatter } from '@/hooks/useFormatter';
import { useNotificationPermission } from '@/hooks/useNotificationPermission';
import { useTheme } from '@/hooks/useTheme';
import { getReminderTimeMs, getTripStatus, type AirportTrip } from '@/models/airportTrip';

import { TicketHeader } from './TicketHeader';
import { StopRailRow } from '../transit/StopRail';
import { Card } from '../ui/Card';
import { Icon, type IconName } from '../ui/Icon';
import { IconLabel } from '../ui/IconLabel';

interface TripTicketProps {
  trip: AirportTrip;
  nowMs: number;
}

function useFootnote({ trip, nowMs }: TripTicketProps): { icon: IconName; text: string } {
  const { t } = useTranslation();
  const { formatAtTime, formatDay } = useFormatter();
  const { permission } = useNotificationPermission();
  const reminderTimeMs = getReminderTimeMs(trip, nowMs);
  const describeTime = (timeMs: number): { atTime: string } => ({
    atTime:
      getDayOffset(timeMs, nowMs) === 0
        ? `${formatDay(timeMs, nowMs)} ${formatAtTime(timeMs, nowMs)}`
        : formatAtTime(timeMs, nowMs),
  });

  if (getTripStatus(trip, nowMs) === 'past')
    return { icon: 'help-circle-outline', text: t('airport.pastNote') };
  if (trip.confirmedAt !== null) {
    return {
      icon: 'checkmark-circle-outline',
      text: t('airport.confirmedNote', describeTime(Date.parse(trip.confirmedAt))),
    };
  }
  if (reminderTimeMs !== null && permission === 'granted') {
    return {
      icon: 'notifications-outline',
      text: t('airport.reminderNote', describeTime(reminderTimeMs)),
    };
  }
  return { icon: 'information-circle-outline', text: t('airport.confirmNote') };
}

export function TripTicket({ trip, nowMs }: TripTicketProps): ReactElement {
  const { t } = useTranslation();
  const { colours } = useTheme();
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const stopName = usePickupStopName(trip);
  const footnote = useFootnote({ trip, nowMs });
  const stopLink = stopName !== null && {
    onPress: () => navigation.navigate('StopDetail', { stopId: trip.pickupStopId }),
    trailing: !isLargeText && <Icon name="chevron-forward" size={18} colour="textSecondary" />,
  };

  return (
    <Card>
      <TicketHeader trip={trip} nowMs={nowMs} />
      <View style={styles.stops}>
        <StopRailRow
          isFirst
          marker="highlight"
          lineColour={colours.primary}
          title={stopName ?? t('airport.unknownStop')}
          subtitle={t('airport.pickupStop')}
          {...stopLink}
        />
        <StopRailRow isLast lineColour={colours.primary} title={t('airport.destination')} />
      </View>
      {/* iOS cannot dash a single border. */}
      <Svg aria-hidden width="100%" height={2}>
        <Line
          x1={0}
          x2="100%"
          y1={1}
          y2={1}
          stroke={colours.border}
          strokeWidth={2}
          strokeDasharray="6 4"
        />
      </Svg>
      <IconLabel icon={footnote.icon} style={styles.footnote}>
        {footnote.text}
      </IconLabel>
    </Card>
  );
}

const styles = StyleSheet.create({
  stops: { paddingVertical: SPACING.sm },
  footnote: { gap: SPACING.sm, paddingHorizontal: SPACING.gutter, paddingVertical: SPACING.lg },
});
