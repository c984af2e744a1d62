import { formatClockTime } from '@tukki/transit';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { joinDetails } from '@/locales/text';
import { getReminderTimeMs, getTripTimeMs } from '@/models/airportTrip';
import { getServerNowMs } from '@/services/api/serverClock';
import { clearAirportReminder, scheduleAirportReminder } from '@/stores/airportReminder';
import { useAirportTripStore } from '@/stores/airportTripStore';

import { useFormatter } from '../useFormatter';
import { useNotificationPermission } from '../useNotificationPermission';
import { useServices } from '../useServices';
import { usePickupStopName } from './usePickupStopName';

/** The Home banner remains when the system refuses a notification. */
const ignoreFailure = (): void => undefined;

/** Keeps the local reminder in step with the trip, the language and the permission. */
export function useAirportReminder(): void {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const services = useServices();
  const { permission, requestPermission } = useNotificationPermission();
  const trip = useAirportTripStore((state) => state.trip);
  const stopName = usePickupStopName(trip);
  const askPermission = useEffectEvent(requestPermission);

  const tripTimeMs = trip && getTripTimeMs(trip);
  const reminderTimeMs = trip && getReminderTimeMs(trip, getServerNowMs());
  const title = t('airport.confirmTitle');
  // The text names the date, since the notification may be read a day later.
  const body =
    tripTimeMs && joinDetails(formatDate(tripTimeMs), formatClockTime(tripTimeMs), stopName);
  const unconfirmedTripId = trip && !trip.confirmed ? trip.id : null;

  // A reminder that is already displayed stays until its trip is confirmed, changed or removed.
  useEffect(() => {
    return useAirportTripStore.subscribe(({ trip: nextTrip }) => {
      const isSettled = nextTrip?.confirmed || nextTrip?.id !== unconfirmedTripId;
      if (unconfirmedTripId !== null && isSettled)
        clearAirportReminder(services).catch(ignoreFailure);
    });
  }, [services, unconfirmedTripId]);

  useEffect(() => {
    if (reminderTimeMs === null || !body) return;
    if (permission === 'undetermined') askPermission().catch(ignoreFailure);
    scheduleAirportReminder(services, { title, body }, reminderTimeMs).catch(ignoreFailure);
  }, [services, permission, title, body, reminderTimeMs, unconfirmedTripId]);
}
