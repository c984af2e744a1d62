import type { Locale, TimetableData } from '@tukki/transit';

import type { AssistantReply } from '@/models/chat';

import { askWithinLimit, createExtract } from '../assistantExtract';
import { apiClient } from './client';
import { getServerNowMs } from './serverClock';

export function fetchAssistantReply(
  question: string,
  locale: Locale,
  timetable: TimetableData,
): Promise<AssistantReply> {
  return askWithinLimit(createExtract(timetable, getServerNowMs()), async (extract) => {
    const { data } = await apiClient.post<AssistantReply>('/assistant', {
      question,
      locale,
      extract,
    });
    return data;
  });
}
