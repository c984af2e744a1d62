import {
  getElement,
  getLocalizedName,
  getStop,
  type Direction,
  type Locale,
  type Schedule,
} from '@tukki/transit';

import type { NameIndex } from '../names/nameIndex';
import type { Messages } from '../wording/messages';

/** Everything that an answer depends on, apart from the question. */
export interface AnswerContext {
  schedule: Schedule;
  index: NameIndex;
  locale: Locale;
  messages: Messages;
  nowMs: number;
}

export function getStopName(
  context: AnswerContext,
  direction: Direction,
  stopIndex: number,
): string {
  const stop = getStop(context.schedule, getElement(direction.stopIds, stopIndex));
  return getLocalizedName(stop, context.locale);
}
