import { findMinimum, normalizeSearchText } from '@tukki/transit';

import { i18n } from '@/locales';
import type { FaqEntry } from '@/models/feed';

const MIN_WORD_LENGTH = 4;
/** "Perdu" and "perdus" share their first letters. */
const STEM_LENGTH = 5;
/** Words that most questions hold, whatever their subject. */
const COMMON_TEXT = `what when where which does should have with from there this that need want next
  line stop shuttle time tell take between quand comment quel quelle quels puis peut dois faire
  pour dans avec sont elles être ligne arrêt navette heure prendre prochain depuis entre horaire`;

function getStems(text: string): Set<string> {
  const words = normalizeSearchText(text).split(' ');
  return new Set(
    words
      .filter(({ length }) => length >= MIN_WORD_LENGTH)
      .map((word) => word.slice(0, STEM_LENGTH)),
  );
}

const COMMON_STEMS = getStems(COMMON_TEXT);

function getEntryStems({ category, question_fr, question_en }: FaqEntry): Set<string> {
  const categoryNames = ['fr', 'en'].map((lng) => i18n.t(`faq.categories.${category}`, { lng }));
  return getStems([question_fr, question_en, ...categoryNames].join(' '));
}

/** Returns the entry whose question or category shares the most subject words with `question`. */
export function findFaqEntry(entries: readonly FaqEntry[], question: string): FaqEntry | undefined {
  const stems = [...getStems(question)].filter((stem) => !COMMON_STEMS.has(stem));
  return findMinimum(entries, (entry) => {
    const entryStems = getEntryStems(entry);
    const sharedCount = stems.filter((stem) => entryStems.has(stem)).length;
    return sharedCount > 0 ? -sharedCount : Infinity;
  });
}
