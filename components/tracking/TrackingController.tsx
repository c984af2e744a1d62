import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useRunningRecords } from '@/hooks/tracking/useRunningRecords';
import { useTapNavigation } from '@/hooks/tracking/useTapNavigation';
import { useFleet } from '@/hooks/useFleet';
import { useServices } from '@/hooks/useServices';
import { startTrackingController } from '@/stores/tracking/controller';

/** Mount it once, inside the navigator, for as long as a rider is signed in. */
export function TrackingController(): null {
  const { t } = useTranslation();
  const services = useServices();
  const lineIds = useRunningRecords().map(({ tracking }) => tracking.lineId);

  useEffect(() => {
    void services.notifications.setChannelNames({
      alerts: t('tracking.channels.alerts'),
      tracking: t('tracking.channels.tracking'),
    });
  }, [services, t]);
  useEffect(() => startTrackingController(services), [services]);
  useFleet({ lineIds, isEnabled: true });
  useTapNavigation();
  return null;
}
