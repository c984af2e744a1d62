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
