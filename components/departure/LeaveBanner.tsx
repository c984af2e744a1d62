import { type Departure, getCallStopId, getStop, type Timetable } from '@tukki/transit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { useLeaveAdvice } from '@/hooks/departure/useLeaveAdvice';
import { getRemainingWalkMinutes } from '@/hooks/remainingWalk';
import { useStopWalk } from '@/hooks/tracking/useStopWalk';
import { useFormatter } from '@/hooks/useFormatter';

interface LeaveBannerProps {
  timetable: Timetable;
  departure: Departure;
  nowMs: number;
}

/** When to set off, for a rider within walking distance of the boarding stop. */
export function LeaveBanner({
  timetable,
  departure,
  nowMs,
}: LeaveBannerProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatDistance } = useFormatter();
  const walk = useStopWalk(getStop(timetable, getCallStopId(departure)));
  const advice = useLeaveAdvice(timetable, nowMs)(departure);
  if (!walk || !advice || getRemainingWalkMinutes(walk) === null) return null;
  const message = t('tracking.walkDistance', { distance: formatDistance(walk.distanceMeters) });
  return <Banner tone="warning" icon="walk" emphasis={advice} message={message} />;
}
