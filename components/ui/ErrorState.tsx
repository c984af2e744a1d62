import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  onRetry: () => void;
  isRetrying?: boolean;
  title?: string;
  message?: string;
}

export function ErrorState({ onRetry, isRetrying, title, message }: ErrorStateProps): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      title={title ?? t('common.errorTitle')}
      message={message ?? t('common.errorMessage')}
      action={{
        label: t('common.retry'),
        icon: 'refresh',
        onPress: onRetry,
        isLoading: isRetrying,
      }}
    />
  );
}
