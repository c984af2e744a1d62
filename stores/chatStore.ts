import { formatDateTime } from '@tukki/transit';
import { HttpStatusCode } from 'axios';
import { create } from 'zustand';

import { i18n } from '@/locales';
import type { ChatFailure, ChatMessage } from '@/models/chat';
import type { Feed } from '@/models/feed';
import { fetchAssistantReply } from '@/services/api/assistant';
import { hasErrorKind, isConnectionError } from '@/services/api/errors';
import { getServerNowMs } from '@/services/api/serverClock';
import { findFaqEntry } from '@/services/faqMatching';

import { useSessionStore } from './sessionStore';
import { useSettingsStore } from './settingsStore';

interface ChatState {
  messages: ChatMessage[];
  /** The question that has no reply yet. `failure` is null while it is being sent. */
  request: { question: string; failure: ChatFailure | null } | null;
}

/** In memory only, and emptied when the session changes. */
export const useChatStore = create<ChatState>(() => ({ messages: [], request: null }));

useSessionStore.subscribe(({ session }, previous) => {
  if (session !== previous.session) useChatStore.setState(useChatStore.getInitialState());
});

function addMessage(message: Omit<ChatMessage, 'id' | 'at'>): void {
  useChatStore.setState(({ messages }) => ({
    messages: [
      ...messages,
      { ...message, id: String(messages.length), at: formatDateTime(getServerNowMs()) },
    ],
  }));
}

function classifyFailure(error: unknown): ChatFailure {
  if (isConnectionError(error)) return 'offline';
  if (!hasErrorKind(error, 'client')) return 'failed';
  return error.status === HttpStatusCode.TooManyRequests ? 'rate_limited' : 'refused';
}

/** Sends `question` without adding it to the chat. A newer request discards the outcome. */
export async function requestReply(question: string, feed: Feed): Promise<void> {
  const request = { question, failure: null };
  const isCurrent = (): boolean => useChatStore.getState().request === request;
  useChatStore.setState({ request });
  try {
    const reply = await fetchAssistantReply(question, useSettingsStore.getState().locale, feed);
    if (!isCurrent()) return;
    const faqEntry = reply.answer === null ? findFaqEntry(feed.faqEntries, question) : undefined;
    addMessage({
      role: 'assistant',
      text: reply.answer ?? i18n.t('assistant.notFound'),
      reply,
      faqEntryId: faqEntry?.id,
    });
    useChatStore.setState({ request: null });
  } catch (error) {
    if (isCurrent())
      useChatStore.setState({ request: { question, failure: classifyFailure(error) } });
  }
}

/** `text` is what the chat shows, which for a choice is shorter than the `question` that is sent. */
export async function askQuestion(
  { text, question }: { text: string; question: string },
  feed: Feed,
): Promise<void> {
  addMessage({ role: 'user', text });
  await requestReply(question, feed);
}
