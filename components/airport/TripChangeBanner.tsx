import { useFocusEffect } from '@react-navigation/native';
import { formatClockTime } from '@tukki/transit';
import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { usePickupStopName } from '@/hooks/airport/usePickupStopName';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useFormatter } from '@/hooks/useFormatter';
import { getTripTimeMs, type AirportTrip } from '@/models/airportTrip';
import { markChangeSeen, type AirportTripChange } from '@/stores/airportTripStore';

import { Banner } from '../ui/Banner';

interface TripChangeBannerProps {
  /** Null when the trip was cancelled. */
  trip: AirportTrip | null;
  change: AirportTripChange;
}

export function TripChangeBanner({
  trip,
  change: { previousTrip, isSeen },
}: TripChangeBannerProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const unknownStop = t('airport.unknownStop');
  const stopName = usePickupStopName(trip) ?? unknownStop;
  const previousStopName = usePickupStopName(previousTrip) ?? unknownStop;
  useFocusEffect(
    useCallback(() => {
      if (!isSeen) markChangeSeen();
    }, [isSeen]),
  );

  const describeTrip = (
    source: AirportTrip,
    stop: string,
  ): Record<'date' | 'time' | 'stop', string> => ({
    date: formatDate(getTripTimeMs(source)),
    time: formatClockTime(getTripTimeMs(source)),
    stop,
  });
  const previous = describeTrip(previousTrip, previousStopName);
  const current = trip && describeTrip(trip, stopName);
  const message = current
    ? (['date', 'time', 'stop'] as const)
        .filter((field) => current[field] !== previous[field])
        .map((field) =>
          t(`airport.changes.${field}`, { current: current[field], previous: previous[field] }),
        )
        .join('\n')
    : t('airport.cancelledMessage', previous);
  useAnnouncement(message);

  return (
    <Banner
      tone="warning"
      icon="alert-circle"
      title={t(trip ? 'airport.changedTitle' : 'airport.cancelledTitle')}
      message={message}
    />
  );
}
