import type { RecentSearch } from '@/models/tripSearch';

import { createPersistedStore } from './createPersistedStore';

const MAX_SEARCH_COUNT = 5;

/** Newest first. */
export const useRecentSearchesStore = createPersistedStore<{ searches: RecentSearch[] }>({
  name: 'recentSearches',
  version: 1,
  scope: 'session',
  initialState: { searches: [] },
});

export function getSearchKey({ from, to }: RecentSearch): string {
  return JSON.stringify([from?.type, from?.id, to.type, to.id]);
}

export function addRecentSearch(search: RecentSearch): void {
  useRecentSearchesStore.setState(({ searches }) => {
    const otherSearches = searches.filter((other) => getSearchKey(other) !== getSearchKey(search));
    return { searches: [search, ...otherSearches].slice(0, MAX_SEARCH_COUNT) };
  });
}

export function clearRecentSearches(): void {
  useRecentSearchesStore.setState({ searches: [] });
}
