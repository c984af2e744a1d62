import { formatClockTime, getDayOffset, type Line } from '@tukki/transit';

import type { AnswerContext } from './context';
import { getCandidates, type Candidates, type Slot } from './resolveQuery';
import type { Location } from '../names/nameIndex';
import { parseQuestion } from '../parsing/parseQuestion';
import type { ParsedQuestion, TimeLimit } from '../parsing/query';
import type { AssistantReply } from '../schemas';
import type { QuestionParts } from '../wording/messages';

type Choices = Pick<AssistantReply, 'choices' | 'choiceLabels' | 'followUpTemplate'>;

const MAX_CHOICE_COUNT = 40;
/** Stands for the typed name in `followUpTemplate`. */
const NAME_PLACEHOLDER = '{name}';

function getLineName({ schedule }: AnswerContext, line: Line): string {
  const isShared = schedule.lines.some(
    (other) => other !== line && other.shortName === line.shortName,
  );
  return isShared ? line.name : line.shortName;
}

function describeTimeLimit(
  { relation, timeMs }: TimeLimit,
  nowMs: number,
): QuestionParts['timeLimit'] {
  // Midnight belongs to the day that it ends, as in `findTimeLimits`.
  return {
    relation,
    time: formatClockTime(timeMs),
    isTomorrow: getDayOffset(timeMs - 1, nowMs) > 0,
  };
}

/** Restates a question. A slot that is still ambiguous keeps the words that were typed. */
export function getQuestionParts(
  context: AnswerContext,
  question: ParsedQuestion,
  candidates: Candidates,
): QuestionParts {
  const getText = (slot: 'line' | 'origin' | 'destination', names: string[]): string | null =>
    (names.length === 1 ? names[0] : question[slot]?.text) ?? null;
  const [timeLimit] = candidates.timeLimit;
  return {
    intent: question.intent,
    isPlural: question.departureCount > 1,
    line: getText(
      'line',
      candidates.line.map((line) => getLineName(context, line)),
    ),
    origin: getText(
      'origin',
      candidates.origin.map(({ name }) => name),
    ),
    destination: getText(
      'destination',
      candidates.destination.map(({ name }) => name),
    ),
    dayOffset: question.dayOffset,
    timeLimit: timeLimit ? describeTimeLimit(timeLimit, context.nowMs) : null,
  };
}

function describeOption(
  context: AnswerContext,
  slot: Slot,
  option: Line | Location | TimeLimit,
): { label: string; parts: Partial<QuestionParts> } {
  if ('relation' in option) {
    return {
      label: formatClockTime(option.timeMs),
      parts: { timeLimit: describeTimeLimit(option, context.nowMs) },
    };
  }
  const label = 'shortName' in option ? getLineName(context, option) : option.name;
  return { label, parts: { [slot]: label } };
}

/** True when `text` is understood and settles `slot`, so that tapping it always makes progress. */
function settlesSlot({ index, nowMs }: AnswerContext, text: string, slot: Slot): boolean {
  const question = parseQuestion(text, index, nowMs);
  return question !== null && getCandidates(question)[slot].length === 1;
}

/** Returns one complete question for each option of `slot`. */
export function createChoices(
  context: AnswerContext,
  parts: QuestionParts,
  slot: Slot,
  options: Candidates[Slot],
): Choices {
  const { formatQuestion } = context.messages;
  const choices = options
    .slice(0, MAX_CHOICE_COUNT)
    .map((option) => describeOption(context, slot, option))
    .map((choice) => ({ label: choice.label, text: formatQuestion({ ...parts, ...choice.parts }) }))
    .filter(({ text }) => settlesSlot(context, text, slot));
  if (choices.length === 0) return {};
  return {
    choices: choices.map(({ text }) => text),
    choiceLabels: choices.map(({ label }) => label),
    ...(slot !== 'timeLimit' && {
      followUpTemplate: formatQuestion({ ...parts, [slot]: NAME_PLACEHOLDER }),
    }),
  };
}
