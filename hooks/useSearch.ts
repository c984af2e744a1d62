import { normalizeSearchText } from '@tukki/transit';
import Fuse from 'fuse.js';
import { useMemo } from 'react';

const FUZZY_OPTIONS = { keys: ['text'], threshold: 0.3, ignoreLocation: true };

/**
 * Returns the items whose text contains every word of `query`, ignoring case, accents and
 * punctuation. When there is none, returns the closest spellings. `getText` must be stable.
 */
export function useSearch<T>(
  items: readonly T[],
  query: string,
  getText: (item: T) => string,
): readonly T[] {
  const entries = useMemo(
    () => items.map((item) => ({ item, text: normalizeSearchText(getText(item)) })),
    [items, getText],
  );

  return useMemo(() => {
    const words = normalizeSearchText(query).split(' ');
    const matches = entries.filter(({ text }) => words.every((word) => text.includes(word)));
    if (matches.length > 0) return matches.map(({ item }) => item);
    return new Fuse(entries, FUZZY_OPTIONS)
      .search({ $and: words.map((word) => ({ text: word })) })
      .map((result) => result.item.item);
  }, [entries, query]);
}
