import {
  canBoard,
  findBoardingStop,
  getCallStopId,
  getDepartures,
  getDirectionCalls,
  getStop,
  type Departure,
  type Direction,
  type Line,
  type Stop,
  type StopCall,
  type Timetable,
} from '@tukki/transit';
import { useTranslation } from 'react-i18next';

import { joinDetails } from '@/locales/text';
import type { DepartureLabel } from '@/models/departureLabel';

import { isAfterToday } from './lineService';
import { useFormatter } from './useFormatter';
import { useLiveState } from './useLiveState';
import { usePosition } from './usePosition';

/** The rail shows clock times, so it omits the countdown, which changes every minute. */
type RailTime = Pick<
  DepartureLabel,
  'clockTime' | 'day' | 'plannedText' | 'source' | 'isLate' | 'isLast'
>;

export interface RailStop {
  kind: 'stop';
  key: string;
  stopId: string;
  name: string;
  detail: string;
  isNearest: boolean;
  /** The next departure, or the next arrival at the last stop. */
  time: RailTime | null;
}

export interface RailBus {
  kind: 'bus';
  key: string;
  vehicleId: string;
  isWaiting: boolean;
}

/** Separates the times of two trips where no live bus does, so that they do not read as one trip. */
interface RailPlannedBus {
  kind: 'plannedBus';
  key: string;
}

interface LineRail {
  rows: (RailStop | RailBus | RailPlannedBus)[];
  /** Set once no stop of the direction has a departure left today. */
  endOfServiceText: string | null;
}

/** Returns the stops of `direction` in order, each preceded by the buses that approach it. */
export function useLineRail(timetable: Timetable, line: Line, direction: Direction): LineRail {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { position } = usePosition();
  const { live, nowMs } = useLiveState({ lineIds: [line.id] });
  const calls = getDirectionCalls(line, direction);
  const walk = findBoardingStop(timetable, calls, position)?.walk;
  const liveVehicles = (live?.getDirectionState(direction).estimates ?? [])
    .filter(({ isLive }) => isLive)
    .map(({ vehicle }) => vehicle)
    .reverse();

  const isDropOffOnly = (call: StopCall): boolean => !canBoard(call) && call !== calls.at(-1);
  const nextDepartures = calls.map((call) =>
    isDropOffOnly(call) ? undefined : getDepartures(timetable, call, { nowMs, live, limit: 1 })[0],
  );

  function getRailTime(departure: Departure): RailTime {
    const { clockTime, day, plannedText, source, isLate, isLast } = formatter.getDepartureLabel(
      departure,
      nowMs,
    );
    return { clockTime, day, plannedText, source, isLate, isLast };
  }

  function getVenueText(stop: Stop): string | null {
    const venue = stop.venueId === null ? undefined : timetable.venuesById.get(stop.venueId);
    if (!venue) return null;
    const name = formatter.getName(venue);
    return name === formatter.getName(stop) ? t('lines.venue') : name;
  }

  function createStopRow(call: StopCall): RailStop {
    const stop = getStop(timetable, getCallStopId(call));
    const departure = nextDepartures[call.stopIndex];
    const walkingMinutes = walk?.stop === stop && canBoard(call) ? walk.walkingMinutes : null;
    return {
      kind: 'stop',
      key: `stop:${call.stopIndex}`,
      stopId: stop.id,
      name: formatter.getName(stop),
      detail: joinDetails(
        walkingMinutes === null
          ? getVenueText(stop)
          : t('lines.nearest', { duration: formatter.formatDuration(walkingMinutes) }),
        isDropOffOnly(call) && t('lines.dropOffOnly'),
      ),
      isNearest: walkingMinutes !== null,
      time: departure ? getRailTime(departure) : null,
    };
  }

  function isTripChange(stopIndex: number): boolean {
    const previous = nextDepartures
      .slice(0, stopIndex)
      .findLast((departure) => departure !== undefined);
    const current = nextDepartures[stopIndex];
    return (
      previous !== undefined && current?.source === 'scheduled' && current.trip !== previous.trip
    );
  }

  function createBusRows({ stopIndex }: StopCall): (RailBus | RailPlannedBus)[] {
    const liveRows = liveVehicles
      .filter(({ nextStopIndex }) => nextStopIndex === stopIndex)
      .map(({ vehicleId }): RailBus => ({
        kind: 'bus',
        key: `bus:${vehicleId}`,
        vehicleId,
        isWaiting: stopIndex === 0,
      }));
    return liveRows.length === 0 && isTripChange(stopIndex)
      ? [{ kind: 'plannedBus', key: `plannedBus:${stopIndex}` }]
      : liveRows;
  }

  function getEndOfServiceText(): string | null {
    const departures = nextDepartures.slice(0, -1).filter((departure) => departure !== undefined);
    if (!departures.every((departure) => isAfterToday(departure, nowMs))) return null;
    const [next] = departures;
    if (!next) return t('lines.noService');
    return t('lines.endOfService', { atTime: formatter.formatAtTime(next.timeMs, nowMs) });
  }

  return {
    rows: calls.flatMap((call) => [...createBusRows(call), createStopRow(call)]),
    endOfServiceText: getEndOfServiceText(),
  };
}
