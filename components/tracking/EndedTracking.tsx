import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getNextShuttleParams } from '@/hooks/tracking/trackSetupParams';
import type { TrackingRecord } from '@/stores/tracking/trackingStore';

import { EmptyState } from '../ui/EmptyState';
import { NavigationBar } from '../ui/NavigationBar';
import { Screen } from '../ui/Screen';

interface EndedTrackingProps {
  /** Undefined for a tracking that the phone no longer has, such as one of an earlier session. */
  record: TrackingRecord | undefined;
  isStopRemoved?: boolean;
}

export function EndedTracking({ record, isStopRemoved }: EndedTrackingProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const reason = isStopRemoved ? 'removed' : (record?.endReason ?? 'unknown');
  const hasNextShuttle = record && reason !== 'removed' && reason !== 'end_of_service';
  const destination = hasNextShuttle
    ? StackActions.replace('TrackSetup', getNextShuttleParams(record.tracking))
    : StackActions.replace('Lines');

  return (
    <Screen
      header={<NavigationBar backButton={{ icon: 'chevron-down', label: t('common.close') }} />}
    >
      <EmptyState
        title={t('tracking.ended.title')}
        message={t(`tracking.ended.${reason}`)}
        action={{
          label: t(hasNextShuttle ? 'tracking.trackNext' : 'tracking.ended.seeLines'),
          onPress: () => navigation.dispatch(destination),
        }}
      />
    </Screen>
  );
}
