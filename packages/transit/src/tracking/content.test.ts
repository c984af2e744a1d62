import { getAlertText, getLiveActivityContent, type Locale } from '..';
import { createTestTimetable, parseEventTime, type ReportFixture } from '../testing/fixtures';
import { createTracking, runTracking } from '../testing/trackingFixtures';

const schedule = createTestTimetable();
const LIVE_REPORT = { time: '10:07', eastMeters: 1500 };

function createContentContext(time: string, locale: Locale = 'en') {
  return { schedule, locale, nowMs: parseEventTime(time) };
}

function getLastContent(steps: (ReportFixture | string)[], time: string) {
  const evaluation = runTracking(createTracking(), steps).at(-1)!;
  return getLiveActivityContent(evaluation, createContentContext(time))!;
}

it.each([
  ['en', { title: 'L1 arrives in 5 min', body: 'Head to Stop S2. Expected at 10:12.' }],
  [
    'fr',
    {
      title: 'L1 arrive dans 5\u00a0min',
      body: 'Rejoignez l’arrêt Arrêt S2. Passage estimé à 10:12.',
    },
  ],
] as const)('writes the alert in %s', (locale, expected) => {
  const [evaluation] = runTracking(createTracking(), [LIVE_REPORT]);

  expect(getAlertText(evaluation!.departure!, createContentContext('10:07', locale))).toEqual(
    expected,
  );
});

it('counts down a live bus', () => {
  expect(getLastContent([LIVE_REPORT], '10:07').props).toMatchObject({
    countdownValue: '5',
    countdownUnit: 'min',
    sourceLabel: 'Live',
  });
});

it('becomes stale 3 min after the last position', () => {
  const content = getLastContent([LIVE_REPORT, '10:08'], '10:08');

  expect(content.staleAtMs).toBe(parseEventTime('10:10'));
});

it('shows the scheduled clock time without live data', () => {
  expect(getLastContent(['10:02'], '10:02').props).toMatchObject({
    countdownValue: '10:10',
    sourceLabel: 'Scheduled time',
  });
});

it('states a clock time in the ongoing notification', () => {
  expect(getLastContent([LIVE_REPORT], '10:07').ongoingText.body).toBe('10:12 at Stop S2 · Live');
});

it('shows "Arriving" when the bus is at the stop', () => {
  const content = getLastContent([{ time: '10:10', eastMeters: 3000 }], '10:10');

  expect(content.props.countdownValue).toBe('Arriving');
});

it('shows "Departed" once the alerted bus has left', () => {
  const content = getLastContent([LIVE_REPORT, { time: '10:13', eastMeters: 3300 }], '10:13');

  expect(content.props.countdownValue).toBe('Departed');
});

it('keeps the expected time when the tracking times out before the bus arrives', () => {
  const content = getLastContent([LIVE_REPORT, { time: '10:17', eastMeters: 1800 }], '10:17');

  expect(content.props).toMatchObject({ countdownValue: '10:21', staleValue: '10:21' });
});
