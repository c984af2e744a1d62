import { getEventTimeMs, type Locale } from '@tukki/transit';

import { createExtract, type NetworkFixture } from './network';
import { answerQuestion } from '../answerQuestion';
import type { AssistantReply } from '../schemas';

/**
 * - `null`: the answer is null.
 * - `{ choices }`: a question back, without a time, whose choice labels include these.
 * - A list: the answer contains each text, and no `HH:MM` that the list lacks.
 *   A text that starts with "?" may be absent; one that starts with "!" must be absent.
 */
type Expectation = null | { choices: string[] } | string[];

/** `time` is today's `HH:MM`, and 10:02 by default. */
export type QuestionCase = [locale: Locale, question: string, expected: Expectation, time?: string];

export interface QuestionSet {
  network: NetworkFixture;
  cases: QuestionCase[];
}

/** `declined` is null or a question back in place of an answer; `wrong` states something else. */
type Verdict = 'right' | 'declined' | 'wrong';

export function askQuestion(
  network: NetworkFixture,
  locale: Locale,
  question: string,
  time = '10:02',
): AssistantReply {
  return answerQuestion(
    { question, locale, extract: createExtract(network) },
    getEventTimeMs(network.today, time),
  );
}

function containsText(answer: string, text: string): boolean {
  const escapedText = text.replace(/[.*+?^${}()|[\]\\]/g, '\\$&');
  return new RegExp(`(?<![\\p{L}\\d])${escapedText}(?![\\p{L}\\d])`, 'u').test(answer);
}

export function judgeReply(
  { answer, links, choiceLabels }: AssistantReply,
  expected: Expectation,
): Verdict {
  if (answer === null) return expected === null ? 'right' : 'declined';
  const times: string[] = answer.match(/\d\d:\d\d/g) ?? [];
  if (!Array.isArray(expected)) {
    const hasChoices =
      choiceLabels && expected?.choices.every((label) => choiceLabels.includes(label));
    if (hasChoices && times.length === 0) return 'right';
    return links ? 'wrong' : 'declined';
  }

  const hasExpectedTexts = expected.every(
    (text) =>
      text.startsWith('?') || containsText(answer, text.replace(/^!/, '')) !== text.startsWith('!'),
  );
  if (hasExpectedTexts && times.every((time) => expected.join(' ').includes(time))) return 'right';
  return choiceLabels && !links ? 'declined' : 'wrong';
}
