import { normalizeSearchText, type Timetable } from '@tukki/transit';

import { MAX_QUESTION_LENGTH } from '@/models/chat';

import { useNetworkSearch } from '../useNetworkSearch';

const NAME_PLACEHOLDER = '{name}';
const LEADING_WORDS = [
  'i',
  'm',
  'im',
  'am',
  'at',
  'the',
  'line',
  'je',
  'suis',
  'a',
  'au',
  'le',
  'la',
  'l',
  'ligne',
];

/** Returns `text` without what leads up to a name: articles, and the template's own preposition. */
function getTypedName(text: string, template: string): string {
  const preposition = template.split(` ${NAME_PLACEHOLDER}`)[0]?.split(' ').at(-1);
  const words = normalizeSearchText(text).split(' ');
  const startIndex = words.findIndex(
    (word) => word !== preposition && !LEADING_WORDS.includes(word),
  );
  return words.slice(startIndex).join(' ');
}

/**
 * Returns the question to send for the typed `text`. The server keeps no context, so a name typed
 * in reply to "Which stop?" is put into the reply's `followUpTemplate`.
 */
export function useTypedQuestion(
  timetable: Timetable,
  text: string,
  followUpTemplate: string | undefined,
): string {
  const name = followUpTemplate ? getTypedName(text, followUpTemplate) : '';
  const { lines, stops } = useNetworkSearch(timetable, name);
  if (!followUpTemplate || !name || lines.length + stops.length === 0) return text;
  const question = followUpTemplate.replace(NAME_PLACEHOLDER, name);
  return question.length <= MAX_QUESTION_LENGTH ? question : text;
}
