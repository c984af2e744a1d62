import { getElement, getStop, type Line, type Timetable } from '@tukki/transit';

import { sortDirections } from './lineService';
import { useFormatter } from './useFormatter';

/** Returns the line's name, or its two ends when the name only repeats the badge. */
export function useLineTitle(timetable: Timetable, line: Line): string {
  const { getName } = useFormatter();
  if (line.name !== line.shortName) return line.name;
  const [direction] = sortDirections(timetable, line);
  if (!direction) return line.name;
  const endStopIds = new Set([getElement(direction.stopIds, 0), getElement(direction.stopIds, -1)]);
  return [...endStopIds].map((stopId) => getName(getStop(timetable, stopId))).join(' – ');
}
