import type { ReactElement } from 'react';

import { useFeed } from '@/hooks/useFeed';

import { LastUpdatedBanner } from './LastUpdatedBanner';

/** Shows while the cached feed stands in for a fresh one. */
export function StaleFeedBanner(): ReactElement {
  return <LastUpdatedBanner {...useFeed()} />;
}
