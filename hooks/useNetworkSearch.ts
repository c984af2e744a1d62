import type { Line, Stop, Timetable } from '@tukki/transit';
import { useCallback, useMemo } from 'react';

import { useSearch } from './useSearch';

interface NetworkMatches {
  lines: Line[];
  stops: Stop[];
}

export function isLine(record: Line | Stop): record is Line {
  return 'directions' in record;
}

/** Searches lines and stops in both languages. A line also matches the venues that it serves. */
export function useNetworkSearch(timetable: Timetable, query: string): NetworkMatches {
  const records = useMemo(() => [...timetable.lines, ...timetable.stops], [timetable]);
  const getText = useCallback(
    (record: Line | Stop) => {
      const names = isLine(record)
        ? [record.shortName, record.name]
        : [record.name_fr, record.name_en];
      const venueIds = isLine(record) ? record.venueIds : [record.venueId ?? ''];
      const venues = venueIds.flatMap((venueId) => timetable.venuesById.get(venueId) ?? []);
      return [...names, ...venues.flatMap((venue) => [venue.name_fr, venue.name_en])].join(' ');
    },
    [timetable],
  );
  const matches = useSearch(records, query, getText);
  return useMemo(
    () => ({
      lines: matches.filter(isLine),
      stops: matches.filter((record): record is Stop => !isLine(record)),
    }),
    [matches],
  );
}
