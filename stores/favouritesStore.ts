import { formatDateTime } from '@tukki/transit';

import { getServerNowMs } from '@/services/api/serverClock';

import { createPersistedStore } from './createPersistedStore';

interface Favourite {
  lineId: string;
  addedAt: string;
}

/** `favourites` is in the order in which they were added. */
export const useFavouritesStore = createPersistedStore<{ favourites: Favourite[] }>({
  name: 'favourites',
  version: 1,
  scope: 'device',
  initialState: { favourites: [] },
});

export function toggleFavourite(lineId: string): void {
  useFavouritesStore.setState(({ favourites }) => ({
    favourites: favourites.some((favourite) => favourite.lineId === lineId)
      ? favourites.filter((favourite) => favourite.lineId !== lineId)
      : [...favourites, { lineId, addedAt: formatDateTime(getServerNowMs()) }],
  }));
}

export function clearFavourites(): void {
  useFavouritesStore.setState({ favourites: [] });
}
