import { fireEvent, screen } from '@testing-library/react-native';

import { getSpokenLabels, renderScreen } from '@/testing/screens';
import { advanceTime, setUpTestPhone } from '@/testing/testPhone';

import { FaqScreen } from './FaqScreen';

const phone = setUpTestPhone();

function createEntry(id: string, question: string, answer: string) {
  const text = {
    question_fr: question,
    question_en: question,
    answer_fr: answer,
    answer_en: answer,
  };
  return { id, category: 'shuttles' as const, ...text };
}

beforeEach(() => {
  phone.api.feed.faqEntries = [
    createEntry('stadium', 'Which line serves the Stade de l’Amitié?', 'Take **L3**.'),
    createEntry('pool', 'Where is the pool?', '1. Take L4.\n2. Get off at Tour de l’Œuf.'),
  ];
});

async function searchFaq(query: string) {
  await renderScreen(phone, FaqScreen);
  fireEvent.changeText(screen.getByLabelText('Search the FAQ'), query);
  await advanceTime();
}

it.each([
  ["l'amitie", 'Which line serves the Stade de l’Amitié?'],
  ['oeuf', 'Where is the pool?'],
  ['POOL where', 'Where is the pool?'],
  ['amitiee', 'Which line serves the Stade de l’Amitié?'],
])('a search for "%s" finds "%s"', async (query, expectedQuestion) => {
  await searchFaq(query);

  expect(getSpokenLabels(/\?$/)).toEqual([expectedQuestion]);
});

it('groups the entries by category', async () => {
  const entry = createEntry('bag', 'Where is my bag?', 'At the desk.');
  phone.api.feed.faqEntries.unshift({ ...entry, category: 'lost_property' });

  await renderScreen(phone, FaqScreen);

  const texts = screen.getAllByText(/^(Shuttles|Lost property|Where .*)$/);
  expect(texts.map(({ props }) => props.children)).toEqual([
    'Shuttles',
    'Where is the pool?',
    'Lost property',
    'Where is my bag?',
  ]);
});

it('offers the whole list again when nothing matches', async () => {
  await searchFaq('zzzzzz');

  fireEvent.press(screen.getByRole('button', { name: 'Show all questions' }));
  await advanceTime();

  expect(getSpokenLabels(/\?$/)).toHaveLength(2);
});

it('renders an answer as Markdown when its question is pressed', async () => {
  await renderScreen(phone, FaqScreen);

  fireEvent.press(screen.getByRole('button', { name: /Amitié/ }));

  expect(screen.getByText('L3')).toHaveStyle({ fontFamily: 'Figtree_700Bold' });
});

it('opens on the entry that the route names', async () => {
  await renderScreen(phone, FaqScreen, { entryId: 'pool' });

  expect(screen.getByText('2.')).toBeOnTheScreen();
  expect(screen.getByText('Get off at Tour de l’Œuf.')).toBeOnTheScreen();
});
