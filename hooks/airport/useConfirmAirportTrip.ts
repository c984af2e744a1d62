import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { hasErrorKind, isConnectionError } from '@/services/api/errors';
import { playHaptic } from '@/services/haptics';
import { airportTripQuery, confirmAirportTrip } from '@/stores/airportTripStore';
import { queryClient } from '@/stores/queryClient';
import { dismissToast, showToast } from '@/stores/toastStore';

interface Confirmation {
  confirmTrip: (tripId: string) => void;
  isConfirming: boolean;
}

export function useConfirmAirportTrip(): Confirmation {
  const { t } = useTranslation();
  const { mutate, isPending } = useMutation({
    mutationFn: confirmAirportTrip,
    onMutate: dismissToast,
    onSuccess: () => playHaptic('success'),
    onError(error, tripId): void {
      if (hasErrorKind(error, 'unauthorized')) return;
      if (hasErrorKind(error, 'client')) {
        const hasChanged = error.code === 'airport_trip_not_found';
        showToast({
          message: t(
            hasChanged ? 'airport.changedBeforeConfirmation' : 'airport.confirmationFailed',
          ),
        });
        void queryClient.refetchQueries(airportTripQuery);
        return;
      }
      showToast({
        message: t(
          isConnectionError(error) ? 'airport.confirmationOffline' : 'airport.confirmationFailed',
        ),
        onRetry: () => mutate(tripId),
      });
    },
  });
  return { confirmTrip: mutate, isConfirming: isPending };
}
