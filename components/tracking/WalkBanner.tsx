import { getLeaveInMinutes } from '@tukki/transit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useStopWalk } from '@/hooks/tracking/useStopWalk';
import type { TrackingView } from '@/hooks/tracking/useTrackingView';
import { useFormatter } from '@/hooks/useFormatter';

import { Banner } from '../ui/Banner';

/** Closer than this, the rider is at the stop as far as a phone's position can tell. */
const AT_STOP_DISTANCE_METERS = 40;

/** "Leave in 2 min · 260 m to the stop", when the stop is within walking distance. */
export function WalkBanner({ view }: { view: TrackingView }): ReactElement | null {
  const { t } = useTranslation();
  const { formatLeaveIn, formatDistance } = useFormatter();
  const walk = useStopWalk(view.stop);
  if (!view.departure || !walk || walk.walkingMinutes === null) return null;
  if (walk.distanceMeters < AT_STOP_DISTANCE_METERS) {
    return <Banner icon="checkmark-circle" message={t('tracking.atStop')} />;
  }

  const leaveInMinutes = getLeaveInMinutes(view.departure.timeMs, walk.walkingMinutes, view.nowMs);
  const distance = t('tracking.walkDistance', { distance: formatDistance(walk.distanceMeters) });
  return (
    <Banner
      tone="warning"
      icon="walk"
      emphasis={formatLeaveIn(leaveInMinutes)}
      message={distance}
    />
  );
}
