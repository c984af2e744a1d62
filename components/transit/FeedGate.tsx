import type { Timetable } from '@tukki/transit';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorState } from '@/components/ui/ErrorState';
import { Screen } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { useFeed } from '@/hooks/useFeed';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { Feed } from '@/models/feed';

export interface FeedData {
  feed: Feed;
  timetable: Timetable;
}

interface FeedGateProps {
  /** The header of the screen that stands in while there is no feed. */
  header: ReactNode;
  skeleton?: ReactNode;
  /** Returns the whole screen. */
  children: (data: FeedData) => ReactElement;
}

/** Shows a skeleton or the error with Retry until there is a feed, cached or fresh. */
export function FeedGate({
  header,
  skeleton = <Skeleton />,
  children,
}: FeedGateProps): ReactElement {
  const { t } = useTranslation();
  const { feed, timetable, status, isRefreshing, refresh } = useFeed();
  const isOnline = useIsOnline();
  if (feed && timetable) return children({ feed, timetable });

  const offlineText = !isOnline && {
    title: t('common.offlineTitle'),
    message: t('common.offlineMessage'),
  };
  return (
    <Screen header={header}>
      {status === 'error' ? (
        <ErrorState onRetry={refresh} isRetrying={isRefreshing} {...offlineText} />
      ) : (
        skeleton
      )}
    </Screen>
  );
}
