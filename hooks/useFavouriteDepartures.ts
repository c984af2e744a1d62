import {
  formatClockTime,
  getCallStopId,
  getCountdown,
  getElement,
  getLeaveInMinutes,
  getStop,
  getWalk,
  type Departure,
  type Line,
  type Stop,
  type StopCall,
  type Timetable,
  type Walk,
} from '@tukki/transit';
import { useTranslation } from 'react-i18next';

import { capitalize, joinDetails } from '@/locales/text';
import type { DepartureLabel } from '@/models/departureLabel';

import { getDepartureGroups, type DepartureGroup } from './departureGroups';
import { getFavouriteCalls } from './favouriteCalls';
import { isAfterToday } from './lineService';
import { getRemainingWalkMinutes } from './remainingWalk';
import { useFormatter } from './useFormatter';
import { useLiveState } from './useLiveState';
import { usePosition } from './usePosition';

/** Enough to find one within walking reach on a line that runs every few minutes. */
const DEPARTURE_COUNT = 15;
const LATER_TIME_COUNT = 2;
const MAX_DESTINATION_COUNT = 3;

export interface FavouriteDestination {
  key: string;
  directionId: string;
  headsignText: string;
  /** "From Village Main Gate". */
  originText: string;
  label: DepartureLabel;
}

export interface FavouriteDepartures {
  line: Line;

  /** The soonest first; empty when no departure is planned. */
  destinations: FavouriteDestination[];
  /** When to leave for the first destination, and its later departures. */
  adviceText: string;
  isWalkAdvice: boolean;
}

type Advice = Pick<FavouriteDepartures, 'adviceText' | 'isWalkAdvice'>;

function getNextTimeMs({ departures }: DepartureGroup): number {
  return departures[0]?.timeMs ?? Infinity;
}

/** Returns the next departures of each of `lines`, from that line's nearest stop. */
export function useFavouriteDepartures(
  timetable: Timetable,
  lines: readonly Line[],
): FavouriteDepartures[] {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { position } = usePosition();
  const { live, nowMs } = useLiveState();
  const query = { nowMs, live, limit: DEPARTURE_COUNT };
  const getCallStop = (call: StopCall): Stop => getStop(timetable, getCallStopId(call));

  /** Advises on the first departure that the rider can still walk to, if it is within the hour. */
  function getWalkAdvice(
    departures: Departure[],
    walk: Walk | null,
  ): { text: string; index: number } | null {
    const walkingMinutes = getRemainingWalkMinutes(walk);
    if (walkingMinutes === null) return null;
    for (const [index, { timeMs }] of departures.entries()) {
      const leaveInMinutes = getLeaveInMinutes(timeMs, walkingMinutes, nowMs);
      if (leaveInMinutes < 0) continue;
      if (getCountdown(timeMs, nowMs).kind === 'clock') return null;
      const advice = formatter.formatLeaveIn(leaveInMinutes);
      const time = formatClockTime(timeMs);
      return { text: index === 0 ? advice : t('home.leaveFor', { advice, time }), index };
    }
    return null;
  }

  function getAdvice(departures: Departure[], walk: Walk | null): Advice {
    const [next] = departures;
    if (!next) return { adviceText: t('lines.noService'), isWalkAdvice: false };
    if (isAfterToday(next, nowMs))
      return { adviceText: t('lines.noMoreToday'), isWalkAdvice: false };

    const walkAdvice = getWalkAdvice(departures, walk);
    const laterTimes = departures
      .slice((walkAdvice?.index ?? 0) + 1)
      .map((departure) =>
        isAfterToday(departure, nowMs)
          ? formatter.formatDayTime(departure.timeMs, nowMs)
          : formatClockTime(departure.timeMs),
      );
    const times = [...new Set(laterTimes)].slice(0, LATER_TIME_COUNT).join(', ');
    const laterText = times !== '' && t('home.then', { times });
    return {
      adviceText: capitalize(joinDetails(walkAdvice?.text, laterText)) || t('transit.last'),
      isWalkAdvice: walkAdvice !== null,
    };
  }

  return lines.map((line) => {
    const calls = getFavouriteCalls(timetable, line, { ...query, position });
    const groups = getDepartureGroups(timetable, calls, query)
      .filter(({ departures }) => departures.length > 0)
      .sort((first, second) => getNextTimeMs(first) - getNextTimeMs(second))
      .slice(0, MAX_DESTINATION_COUNT);
    const [nextGroup] = groups;
    const walk = nextGroup && position ? getWalk(position, getCallStop(nextGroup)) : null;
    return {
      line,
      destinations: groups.map((group) => ({
        key: group.key,
        directionId: group.direction.id,
        headsignText: formatter.formatHeadsign(group),
        originText: t('lines.from', { stop: formatter.getName(getCallStop(group)) }),
        label: formatter.getDepartureLabel(getElement(group.departures, 0), nowMs),
      })),
      ...getAdvice(nextGroup?.departures ?? [], walk),
    };
  });
}
