import type { components } from './api.generated';

export type TimetableExtract = components['schemas']['TimetableExtract'];
export type AssistantReply = components['schemas']['AssistantReply'];
export type AssistantLink = components['schemas']['AssistantLink'];

/** The server's limit. */
export const MAX_QUESTION_LENGTH = 500;

export interface ChatMessage {
  id: string;
  role: 'user' | 'assistant';
  text: string;
  at: string;
  /** The reply that an assistant's message shows. */
  reply?: AssistantReply;
  /** The FAQ entry that may help when `reply.answer` is null. */
  faqEntryId?: string;
}

/** `refused` is a 4xx, which the same request would get again. */
export type ChatFailure = 'offline' | 'rate_limited' | 'refused' | 'failed';
