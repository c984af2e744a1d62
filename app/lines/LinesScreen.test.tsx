import { fireEvent, screen } from '@testing-library/react-native';

import { createTestFeed } from '@/testing/feed';
import { getSpokenLabels, renderScreen } from '@/testing/screens';
import { advanceTime, setUpTestPhone } from '@/testing/testPhone';

import { LinesScreen } from './LinesScreen';

const phone = setUpTestPhone();

beforeEach(() => {
  const feed = createTestFeed([{}, { lineId: 'L2', stopIds: ['S1', 'S2'] }]);
  feed.venues = [{ id: 'pool', name_fr: 'Tour de l’Œuf', name_en: 'Aquatics Centre' }];
  feed.lines[0]!.venueIds = ['pool'];
  feed.stops[2]!.venueId = 'pool';
  phone.api.feed = feed;
});

it('names a line by its two ends when its name only repeats the badge', async () => {
  await renderScreen(phone, LinesScreen);

  expect(screen.getByText('Stop S1 – Stop S2')).toBeOnTheScreen();
});

it('finds the lines and stops of a venue by its name in the other language', async () => {
  await renderScreen(phone, LinesScreen);

  fireEvent.changeText(screen.getByLabelText('Line, stop or venue'), 'oeuf');
  await advanceTime();

  expect(getSpokenLabels(/^(Line L|Stop S)/)).toEqual([
    'Line L1, Stop S1 – Stop S3, Every 20 min · until 22:00',
    'Stop S3',
  ]);
});

it('tells two stops of one name apart by where their buses go', async () => {
  const feed = createTestFeed([{}, { id: 'L1-in', stopIds: ['S3', 'S4', 'S1'] }], {
    S1: [0],
    S2: [3000],
    S3: [6000],
    S4: [3000, 30],
  });
  feed.stops[3]!.name_en = 'Stop S2';
  phone.api.feed = feed;

  await renderScreen(phone, LinesScreen);

  expect(getSpokenLabels(/^Stop S2/)).toEqual([
    'Stop S2, L1 · To Stop S3',
    'Stop S2, L1 · To Stop S1',
  ]);
});
