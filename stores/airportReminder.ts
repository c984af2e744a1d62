import type { NotificationText } from '@tukki/transit';

import { getServerNowMs } from '@/services/api/serverClock';
import type { AppServices } from '@/services/types';

const REMINDER_ID = 'airport-reminder';

/** Replaces any earlier reminder. `timeMs` is in server time. */
export async function scheduleAirportReminder(
  { notifications }: AppServices,
  text: NotificationText,
  timeMs: number,
): Promise<void> {
  await notifications.schedule({
    ...text,
    id: REMINDER_ID,
    data: { kind: 'airport_reminder' },
    delayMs: timeMs - getServerNowMs(),
  });
}

/** Removes the reminder, whether it is scheduled or already displayed. */
export async function clearAirportReminder({ notifications }: AppServices): Promise<void> {
  await Promise.all([notifications.cancel(REMINDER_ID), notifications.dismiss(REMINDER_ID)]);
}
