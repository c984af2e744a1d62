import { formatClockTime, type Line, type Timetable } from '@tukki/transit';
import { useTranslation } from 'react-i18next';

import { joinDetails } from '@/locales/text';

import { getLineService } from './lineService';
import { useFormatter } from './useFormatter';
import { useNow } from './useNow';

/** Returns "Every 20 min · until 22:00", or the next departure once today's service has ended. */
export function useLineServiceText(timetable: Timetable, line: Line): string {
  const { t } = useTranslation();
  const { formatAtTime, formatDurationRange } = useFormatter();
  const nowMs = useNow();
  const service = getLineService(timetable, line, nowMs);

  if (service.kind === 'ended') {
    return service.nextDepartureMs === null
      ? t('lines.noService')
      : t('lines.nextShuttle', { atTime: formatAtTime(service.nextDepartureMs, nowMs) });
  }
  const { headwayMin, firstDepartureMs, lastDepartureMs } = service.summary;
  if (!headwayMin) return t('lines.singleShuttle', { time: formatClockTime(firstDepartureMs) });
  const isHourly = headwayMin.min === 60 && headwayMin.max === 60;
  return joinDetails(
    isHourly ? t('lines.hourly') : t('lines.every', { duration: formatDurationRange(headwayMin) }),
    t(`lines.service.${service.kind}`, {
      firstTime: formatClockTime(firstDepartureMs),
      lastTime: formatClockTime(lastDepartureMs),
    }),
  );
}
