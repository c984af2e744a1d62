import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorState } from '@/components/ui/ErrorState';
import { useFeed } from '@/hooks/useFeed';

/** The empty state of a feed without lines. */
export function UnpublishedTimetable(): ReactElement {
  const { t } = useTranslation();
  const { refresh, isRefreshing } = useFeed();
  return (
    <ErrorState
      title={t('lines.unpublishedTitle')}
      message={t('lines.unpublishedMessage')}
      onRetry={refresh}
      isRetrying={isRefreshing}
    />
  );
}
