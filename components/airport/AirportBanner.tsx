import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { usePickupStopName } from '@/hooks/airport/usePickupStopName';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useFormatter } from '@/hooks/useFormatter';
import { useNow } from '@/hooks/useNow';
import { capitalize, joinDetails } from '@/locales/text';
import { getTripStatus, getTripTimeMs, isConfirmationDue } from '@/models/airportTrip';
import { useAirportTripStore } from '@/stores/airportTripStore';

import { Banner } from '../ui/Banner';

/** Asks for the confirmation within 48 h of the trip, and reports a change that is not yet seen. */
export function AirportBanner(): ReactElement | null {
  const { t } = useTranslation();
  const { formatDayTime } = useFormatter();
  const navigation = useNavigation();
  const nowMs = useNow();
  const { trip, change } = useAirportTripStore();
  const shownTrip = trip ?? change?.previousTrip ?? null;
  const stopName = usePickupStopName(shownTrip);

  const hasUnseenChange =
    change?.isSeen === false && shownTrip !== null && getTripStatus(shownTrip, nowMs) !== 'past';
  const changeTitle = t(trip ? 'airport.changedTitle' : 'airport.cancelledTitle');
  useAnnouncement(hasUnseenChange ? changeTitle : null);
  if (!shownTrip || !(hasUnseenChange || (trip && isConfirmationDue(trip, nowMs)))) return null;

  return (
    <Banner
      tone="warning"
      icon="airplane"
      title={hasUnseenChange ? changeTitle : t('airport.confirmTitle')}
      message={joinDetails(capitalize(formatDayTime(getTripTimeMs(shownTrip), nowMs)), stopName)}
      onPress={() => navigation.navigate('AirportShuttle')}
    />
  );
}
