import { i18n } from '@/locales';

import { queryClient } from './queryClient';
import { showToast } from './toastStore';

/** Runs a rider's action. React Native drops an unhandled rejection, so a failure gets a toast. */
export async function runAction(action: () => Promise<void>): Promise<void> {
  try {
    await action();
  } catch {
    showToast({ message: i18n.t('common.actionFailed'), onRetry: () => void runAction(action) });
  }
}

/** For a failure whose action is unknown: Retry reloads what is on screen. */
export function showUnexpectedError(): void {
  showToast({
    message: i18n.t('common.actionFailed'),
    onRetry: () => void queryClient.invalidateQueries(),
  });
}
