import { getLeaveInMinutes } from '@tukki/transit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { isAtStop } from '@/hooks/tracking/trackOptions';
import { useStopWalk } from '@/hooks/tracking/useStopWalk';
import type { TrackingView } from '@/hooks/tracking/useTrackingView';
import { useFormatter } from '@/hooks/useFormatter';

import { Banner } from '../ui/Banner';

/** "Leave in 2 min · 260 m to the stop", when the stop is within walking distance. */
export function WalkBanner({ view }: { view: TrackingView }): ReactElement | null {
  const { t } = useTranslation();
  const { formatLeaveIn, formatDistance } = useFormatter();
  const walk = useStopWalk(view.stop);
  if (!view.departure || !walk || walk.walkingMinutes === null) return null;
  if (isAtStop(walk)) {
    return <Banner icon="checkmark-circle" message={t('tracking.atStop')} />;
  }

  const leaveInMinutes = getLeaveInMinutes(view.departure.timeMs, walk.walkingMinutes, view.nowMs);
  const distance = formatDistance(walk.distanceMeters);
  return (
    <Banner
      tone="warning"
      icon="walk"
      emphasis={formatLeaveIn(leaveInMinutes)}
      message={leaveInMinutes < 0 ? distance : t('tracking.walkDistance', { distance })}
    />
  );
}
