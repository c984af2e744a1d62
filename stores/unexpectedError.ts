import { i18n } from '@/locales';

import { queryClient } from './queryClient';
import { showToast } from './toastStore';

/** For a failure whose action is unknown: Retry reloads what is on screen. */
export function showUnexpectedError(): void {
  showToast({
    message: i18n.t('common.actionFailed'),
    onRetry: () => void queryClient.invalidateQueries(),
  });
}
