import { createTimetable, type Schedule } from '@tukki/transit';

import { answerQuery, describeMissingService } from './answering/answerQuery';
import { createChoices, getQuestionParts } from './answering/choices';
import type { AnswerContext } from './answering/context';
import {
  createQuery,
  findAmbiguousSlot,
  findMissingSlot,
  getCandidates,
} from './answering/resolveQuery';
import { suggestOptions } from './answering/suggestions';
import { createNameIndex } from './names/nameIndex';
import { parseQuestion } from './parsing/parseQuestion';
import type { ParsedQuestion, Query } from './parsing/query';
import type { AssistantReply, AssistantRequest } from './schemas';
import { ENGLISH_MESSAGES } from './wording/en';
import { FRENCH_MESSAGES } from './wording/fr';
import type { QuestionParts } from './wording/messages';

const NOT_FOUND: AssistantReply = { answer: null };
const MAX_LINK_COUNT = 3;

/** Returns the lines whose trips can be part of the answer, also with one change. */
function getRequiredLineIds(schedule: Schedule, { line, origin, destination }: Query): string[] {
  if (line) return [line.id];
  const stopIds = [origin, destination].flatMap((location) => location?.stopIds ?? []);
  const calls = stopIds.flatMap((stopId) => schedule.callsByStopId.get(stopId) ?? []);
  return [...new Set(calls.map((call) => call.line.id))];
}

function replyWithoutService(
  context: AnswerContext,
  query: Query,
  parts: QuestionParts,
): AssistantReply {
  const { formatQuestion, anyLineLabel } = context.messages;
  const answer = describeMissingService(context, query);
  if (!query.line || !(query.origin ?? query.destination)) return { answer };
  return {
    answer,
    choices: [formatQuestion({ ...parts, line: null })],
    choiceLabels: [anyLineLabel],
  };
}

function replyToQuery(context: AnswerContext, query: Query, parts: QuestionParts): AssistantReply {
  const { schedule, messages } = context;
  if (schedule.serviceDays.length === 0) {
    return { answer: null, requiredLineIds: getRequiredLineIds(schedule, query) };
  }
  const answer = answerQuery(context, query);
  if (!answer) return replyWithoutService(context, query, parts);

  const reply = { answer: answer.text, links: answer.links.slice(0, MAX_LINK_COUNT) };
  const dependsOnOrigin =
    query.destination !== null || ['next', 'first', 'last'].includes(query.intent);
  if (query.origin || !dependsOnOrigin) return reply;
  const choices = createChoices(context, parts, 'origin', suggestOptions(context, query, 'origin'));
  return choices.choices
    ? { ...reply, ...choices, answer: `${answer.text}\n\n${messages.originOffer}` }
    : reply;
}

function replyToQuestion(context: AnswerContext, question: ParsedQuestion): AssistantReply {
  const candidates = getCandidates(question);
  const parts = getQuestionParts(context, question, candidates);
  const query = createQuery(question, candidates);
  const ambiguousSlot = findAmbiguousSlot(candidates);
  const slot = ambiguousSlot ?? findMissingSlot(query);
  if (!slot) {
    const isSameLocation = query.origin?.stopIds.some((id) =>
      query.destination?.stopIds.includes(id),
    );
    return isSameLocation ? NOT_FOUND : replyToQuery(context, query, parts);
  }

  const options = ambiguousSlot ? candidates[slot] : suggestOptions(context, query, slot);
  if (options.length === 0) return replyWithoutService(context, query, parts);
  const choices = createChoices(context, parts, slot, options);
  const { prompts, ambiguousStopPrompt } = context.messages;
  const isAmbiguousStop = ambiguousSlot === 'origin' || ambiguousSlot === 'destination';
  const prompt = isAmbiguousStop ? `${ambiguousStopPrompt} ${prompts[slot]}` : prompts[slot];
  return choices.choices ? { answer: prompt, ...choices } : NOT_FOUND;
}

/** Answers from the extract alone: with a statement, with a question and its choices, or with null. */
export function answerQuestion(
  { question, locale, extract }: AssistantRequest,
  nowMs: number,
): AssistantReply {
  const schedule = createTimetable(extract);
  const index = createNameIndex(schedule, locale);
  const parsedQuestion = parseQuestion(question, index, nowMs);
  if (!parsedQuestion) return NOT_FOUND;

  const messages = locale === 'fr' ? FRENCH_MESSAGES : ENGLISH_MESSAGES;
  const reply = replyToQuestion({ schedule, index, locale, messages, nowMs }, parsedQuestion);
  const { skippedWords } = parsedQuestion;
  if (reply.answer === null || skippedWords.length === 0) return reply;
  return { ...reply, answer: `${messages.formatSkippedWords(skippedWords)}\n\n${reply.answer}` };
}
