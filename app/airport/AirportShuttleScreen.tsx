import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ReminderOffBanner } from '@/components/airport/ReminderOffBanner';
import { TripChangeBanner } from '@/components/airport/TripChangeBanner';
import { TripTicket } from '@/components/airport/TripTicket';
import { LastUpdatedBanner } from '@/components/transit/LastUpdatedBanner';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { NavigationBar } from '@/components/ui/NavigationBar';
import { Screen } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { useAirportTrip } from '@/hooks/airport/useAirportTrip';
import { useConfirmAirportTrip } from '@/hooks/airport/useConfirmAirportTrip';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useNow } from '@/hooks/useNow';
import { getReminderTimeMs, getTripStatus } from '@/models/airportTrip';

export function AirportShuttleScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const nowMs = useNow();
  const isOnline = useIsOnline();
  const { trip, change, ...request } = useAirportTrip();
  const { confirmTrip, isConfirming } = useConfirmAirportTrip();
  const header = <NavigationBar title={t('airport.title')} />;

  if (request.status === 'loading') {
    return (
      <Screen header={header}>
        <Skeleton rowCounts={[3]} />
      </Screen>
    );
  }
  if (request.status === 'error') {
    const offlineText = !isOnline && {
      title: t('common.offlineTitle'),
      message: t('airport.offlineMessage'),
    };
    return (
      <Screen header={header}>
        <ErrorState onRetry={request.refresh} isRetrying={request.isRefreshing} {...offlineText} />
      </Screen>
    );
  }

  const status = trip && getTripStatus(trip, nowMs);
  const confirmButton = trip && status === 'unconfirmed' && (
    <Button
      icon="checkmark"
      label={t(isConfirming ? 'airport.confirming' : 'airport.confirm')}
      isLoading={isConfirming}
      onPress={() => confirmTrip(trip.id)}
    />
  );
  return (
    <Screen header={header} action={confirmButton}>
      <LastUpdatedBanner {...request} />
      {change && status !== 'past' && <TripChangeBanner trip={trip} change={change} />}
      {trip ? (
        <TripTicket trip={trip} nowMs={nowMs} />
      ) : (
        <EmptyState
          icon="airplane"
          title={t('airport.noTripTitle')}
          message={t('airport.noTripMessage')}
          action={{
            label: t('airport.seeLines'),
            variant: 'tinted',
            onPress: () => navigation.navigate('Lines'),
          }}
        />
      )}
      {trip && getReminderTimeMs(trip, nowMs) !== null && <ReminderOffBanner />}
    </Screen>
  );
}
