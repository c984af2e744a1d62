import { StackActions, useNavigation } from '@react-navigation/native';
import { formatClockTime, type Departure } from '@tukki/transit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getDepartureParams } from '@/hooks/tracking/trackSetupParams';

import { Banner } from '../ui/Banner';

/** Offers `departure` in place of a shuttle that the rider cannot reach on foot. */
export function LaterShuttleBanner({ departure }: { departure: Departure }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Banner
      tone="warning"
      icon="walk"
      message={t('transit.tooLateToWalk')}
      action={{
        label: t('tracking.setup.takeLater', { time: formatClockTime(departure.timeMs) }),
        onPress: () =>
          navigation.dispatch(StackActions.replace('TrackSetup', getDepartureParams(departure))),
      }}
    />
  );
}
