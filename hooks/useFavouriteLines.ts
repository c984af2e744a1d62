import type { Line, Timetable } from '@tukki/transit';
import { useMemo } from 'react';

import { useFavouritesStore } from '@/stores/favouritesStore';

interface FavouriteLines {
  /** The most recently starred first. A favourite that has left the feed is omitted, not deleted. */
  favouriteLines: Line[];
  otherLines: Line[];
}

export function useFavouriteLines(timetable: Timetable): FavouriteLines {
  const { favourites } = useFavouritesStore();
  return useMemo(() => {
    const favouriteLines = favourites
      .flatMap(({ lineId }) => timetable.linesById.get(lineId) ?? [])
      .reverse();
    const otherLines = timetable.lines.filter((line) => !favouriteLines.includes(line));
    return { favouriteLines, otherLines };
  }, [favourites, timetable]);
}
