import { getMinutesUntil } from '@tukki/transit';

import { parseEventTime } from '@/packages/transit/src/testing/fixtures';

import { getServerNowMs, recordServerDate, serverClock } from './serverClock';

const TEN_O_CLOCK_MS = parseEventTime('10:00');
const TEN_O_CLOCK_HEADER = 'Tue, 03 Nov 2026 10:00:00 GMT';

beforeEach(() => serverClock.setState({ offsetMs: null }));
afterEach(() => jest.useRealTimers());

it('shows 3 min for a departure in 3 min on a phone that is 4 min fast', () => {
  jest.useFakeTimers({ now: parseEventTime('10:04') });

  recordServerDate(TEN_O_CLOCK_HEADER, Date.now(), Date.now());

  expect(getMinutesUntil(parseEventTime('10:03'), getServerNowMs())).toBe(3);
});

it('keeps 3 min when the header has lost 900 ms and the response takes 2 s to arrive', () => {
  jest.useFakeTimers({ now: TEN_O_CLOCK_MS + 2900 });

  recordServerDate(TEN_O_CLOCK_HEADER, TEN_O_CLOCK_MS + 900, Date.now());

  expect(getMinutesUntil(parseEventTime('10:03:03'), getServerNowMs())).toBe(3);
});

it('narrows the offset with a response that was written later in its second', () => {
  recordServerDate(TEN_O_CLOCK_HEADER, TEN_O_CLOCK_MS + 100, TEN_O_CLOCK_MS + 150);

  recordServerDate(TEN_O_CLOCK_HEADER, TEN_O_CLOCK_MS + 900, TEN_O_CLOCK_MS + 950);

  expect(serverClock.getState().offsetMs).toBe(99);
});

it('keeps the offset when a slow request bounds it less closely', () => {
  recordServerDate(TEN_O_CLOCK_HEADER, TEN_O_CLOCK_MS + 900, TEN_O_CLOCK_MS + 950);

  recordServerDate(TEN_O_CLOCK_HEADER, TEN_O_CLOCK_MS - 8000, TEN_O_CLOCK_MS + 1000);

  expect(serverClock.getState().offsetMs).toBe(99);
});

it("follows when the phone's clock is set back", () => {
  serverClock.setState({ offsetMs: 0 });

  recordServerDate(TEN_O_CLOCK_HEADER, parseEventTime('09:00'), parseEventTime('09:00'));

  expect(serverClock.getState().offsetMs).toBe(3_600_999);
});

it('ignores a header that is not a date', () => {
  recordServerDate('soon', TEN_O_CLOCK_MS, TEN_O_CLOCK_MS);

  expect(serverClock.getState().offsetMs).toBeNull();
});
