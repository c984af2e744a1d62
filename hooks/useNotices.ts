import { getLineNotices, getValidNotices, type Notice } from '@tukki/transit';

import { useFeed } from './useFeed';
import { useNow } from './useNow';

/** Returns the valid notices that name one of `lineIds`, or every valid notice without it. */
export function useNotices(lineIds?: readonly string[]): Notice[] {
  const { feed } = useFeed();
  const notices = getValidNotices(feed?.notices ?? [], useNow());
  return lineIds ? getLineNotices(notices, lineIds) : notices;
}
