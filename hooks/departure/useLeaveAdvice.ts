import {
  type Departure,
  getCallStopId,
  getCountdown,
  getLeaveInMinutes,
  getStop,
  getWalk,
  MS_PER_HOUR,
  MS_PER_MINUTE,
  type Timetable,
  formatClockTime,
} from '@tukki/transit';
import { useTranslation } from 'react-i18next';

import { getRemainingWalkMinutes } from '@/hooks/remainingWalk';
import { useFormatter } from '@/hooks/useFormatter';
import { usePosition } from '@/hooks/usePosition';

/**
 * Returns a function that says when to leave for a departure: from the rider's walk to its stop,
 * or, without one, when the bus itself leaves. It returns null when there is nothing to add.
 */
export function useLeaveAdvice(
  timetable: Timetable,
  nowMs: number,
): (departure: Departure) => string | null {
  const { t } = useTranslation();
  const { formatDuration, formatLeaveIn } = useFormatter();
  const { position } = usePosition();

  return (departure) => {
    const { timeMs } = departure;
    const walk = position && getWalk(position, getStop(timetable, getCallStopId(departure)));
    const walkingMinutes = getRemainingWalkMinutes(walk);
    if (walkingMinutes === null) {
      const countdown = getCountdown(timeMs, nowMs);
      if (countdown.kind === 'clock') return null;
      return countdown.kind === 'now'
        ? t('departure.departsNow')
        : t('departure.departsIn', { duration: formatDuration(countdown.minutes) });
    }
    const leaveMs = timeMs - walkingMinutes * MS_PER_MINUTE;
    return leaveMs - nowMs < MS_PER_HOUR
      ? formatLeaveIn(getLeaveInMinutes(timeMs, walkingMinutes, nowMs))
      : t('departure.leaveAtTime', { time: formatClockTime(leaveMs) });
  };
}
