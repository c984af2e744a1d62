import { getBoardingCalls, getElement, getStop, type Line, type Timetable } from '@tukki/transit';
import { useTranslation } from 'react-i18next';

import { joinDetails } from '@/locales/text';
import type { DepartureLabel } from '@/models/departureLabel';
import type { RootStackParamList } from '@/models/navigation';

import { getDepartureGroups, type DepartureGroup } from './departureGroups';
import { isAfterToday } from './lineService';
import { getDepartureParams } from './tracking/trackSetupParams';
import { useFormatter } from './useFormatter';
import { useLiveState } from './useLiveState';

const DEPARTURE_COUNT = 3;

export interface StopDestination {
  key: string;
  line: Line;
  directionId: string;
  title: string;
  subtitle: string;
  spokenTitle: string;
  departures: { label: DepartureLabel; trackSetup: RootStackParamList['TrackSetup'] }[];
}

/** Returns the next departures from `stopId`, by line and destination. */
export function useStopDepartures(timetable: Timetable, stopId: string): StopDestination[] {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { live, nowMs } = useLiveState();
  const groups = getDepartureGroups(timetable, getBoardingCalls(timetable, stopId), {
    nowMs,
    live,
    limit: DEPARTURE_COUNT,
  });

  /** Names the last stop when the headsign alone would not tell two destinations apart. */
  function getTerminusText({ key, line, direction, headsign }: DepartureGroup): string | null {
    const isAmbiguous = groups.some(
      (other) => other.key !== key && other.line === line && other.headsign === headsign,
    );
    const terminus = getStop(timetable, getElement(direction.stopIds, -1));
    return isAmbiguous ? t('lines.endsAt', { stop: formatter.getName(terminus) }) : null;
  }

  function getServiceText({ departures: [next] }: DepartureGroup): string | null {
    if (!next) return t('lines.noService');
    return isAfterToday(next, nowMs) ? t('lines.noMoreToday') : null;
  }

  return groups.map((group) => ({
    key: group.key,
    line: group.line,
    directionId: group.direction.id,
    title: formatter.formatHeadsign(group),
    subtitle: joinDetails(getTerminusText(group), getServiceText(group)),
    spokenTitle: formatter.formatSpokenDirection({ line: group.line, direction: group }),
    departures: group.departures.map((departure) => ({
      label: formatter.getDepartureLabel(departure, nowMs),
      trackSetup: getDepartureParams(departure),
    })),
  }));
}
