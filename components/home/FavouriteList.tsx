import type { Line, Timetable } from '@tukki/transit';
import type { ReactElement } from 'react';
import Animated, { FadeInDown, LinearTransition } from 'react-native-reanimated';

import { useFavouriteDepartures } from '@/hooks/useFavouriteDepartures';

import { FavouriteCard } from './FavouriteCard';

interface FavouriteListProps {
  timetable: Timetable;
  lines: readonly Line[];
}

/** Mounting it starts the vehicles poll, so Home without favourites sends none. */
export function FavouriteList({ timetable, lines }: FavouriteListProps): ReactElement {
  const favourites = useFavouriteDepartures(timetable, lines);
  return (
    <>
      {favourites.map((favourite) => (
        <Animated.View key={favourite.line.id} entering={FadeInDown} layout={LinearTransition}>
          <FavouriteCard {...favourite} />
        </Animated.View>
      ))}
    </>
  );
}
