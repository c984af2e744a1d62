import type { FaqEntry } from '@/models/feed';

import { findFaqEntry } from './faqMatching';

const createEntry = (
  id: string,
  category: FaqEntry['category'],
  question_en: string,
  question_fr: string,
) => ({
  id,
  category,
  question_en,
  question_fr,
  answer_en: '',
  answer_fr: '',
});

const ENTRIES = [
  createEntry(
    'early',
    'shuttles',
    'When should I be at the stop?',
    'Quand dois-je être à l’arrêt ?',
  ),
  createEntry(
    'late',
    'delays',
    'My shuttle is late. What should I do?',
    'Ma navette est en retard. Que faire ?',
  ),
  createEntry(
    'item',
    'lost_property',
    'I left something on a shuttle.',
    'J’ai oublié un objet dans une navette.',
  ),
];

it.each([
  ['why is the bus late', 'late'],
  ['la L2 a du retard ?', 'late'],
  ['I lost my bag', 'item'],
  ['j’ai perdu mon sac', 'item'],
  ['when is the next shuttle to Hogwarts', undefined],
])('matches "%s" to entry %s', (question, expectedId) => {
  expect(findFaqEntry(ENTRIES, question)?.id).toBe(expectedId);
});
