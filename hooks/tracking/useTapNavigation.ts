import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useServices } from '../useServices';

/**
 * Opens the screen that a tapped notification or live activity is about. The services keep a tap
 * from before the launch or the sign-in until this hook mounts.
 */
export function useTapNavigation(): void {
  const { notifications, liveActivity } = useServices();
  const navigation = useNavigation();

  useEffect(
    () =>
      notifications.addTappedListener((data) => {
        if (data.kind === 'airport_reminder') navigation.navigate('AirportShuttle');
        else navigation.navigate('Track', { trackingId: data.trackingId });
      }),
    [notifications, navigation],
  );

  useEffect(
    () =>
      liveActivity.addTappedListener((trackingId) => navigation.navigate('Track', { trackingId })),
    [liveActivity, navigation],
  );
}
