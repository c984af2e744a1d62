import { addDays } from '@tukki/transit';
import { beforeEach, expect, it } from 'vitest';

import { selectFeed } from './queries';
import { createTestTimetable, replaceTimetable } from '../../testing/fixtures';
import { startTestApp } from '../../testing/testApp';
import { useTestDatabase, waitUntilBlocked } from '../../testing/testDatabase';

const testDatabase = useTestDatabase();

beforeEach(() => replaceTimetable(testDatabase.database, createTestTimetable()));

async function startRiderApp() {
  const { clock, signIn } = await startTestApp(testDatabase);
  const rider = await signIn();
  return { clock, getFeed: () => rider.get('/feed') };
}

async function insertNotice(validUntil: string) {
  const notice = { id: 'N1', text_fr: 'Travaux', text_en: 'Roadworks', line_ids: ['L1'] };
  await testDatabase.database
    .insertInto('notices')
    .values({ ...notice, sort_index: 0, valid_until: new Date(validUntil) })
    .execute();
}

it('serves the published timetable', async () => {
  const { getFeed } = await startRiderApp();

  expect((await getFeed()).body).toEqual({ ...createTestTimetable(), faqEntries: [], notices: [] });
});

it("serves a direction's shape and boarding restrictions", async () => {
  const timetable = createTestTimetable();
  const optionalFields = {
    shape: '_p~iF~ps|U',
    noPickupStopIndexes: [1],
    noDropOffStopIndexes: [1],
  };
  Object.assign(timetable.lines[0].directions[0], optionalFields);
  await replaceTimetable(testDatabase.database, timetable);
  const { getFeed } = await startRiderApp();

  expect((await getFeed()).body.lines[0].directions[0]).toMatchObject(optionalFields);
});

it('serves FAQ entries in the imported order', async () => {
  const text = { question_fr: 'Q', question_en: 'Q', answer_fr: 'R', answer_en: 'A' };
  await testDatabase.database
    .insertInto('faq_entries')
    .values([
      { id: 'a', sort_index: 1, category: 'delays', ...text },
      { id: 'b', sort_index: 0, category: 'alerts', ...text },
    ])
    .execute();
  const { getFeed } = await startRiderApp();

  expect((await getFeed()).body.faqEntries).toEqual([
    { id: 'b', category: 'alerts', ...text },
    { id: 'a', category: 'delays', ...text },
  ]);
});

it('serves a valid notice', async () => {
  await insertNotice('2026-11-02T11:00:00Z');
  const { getFeed } = await startRiderApp();

  expect((await getFeed()).body.notices).toEqual([
    {
      id: 'N1',
      text_fr: 'Travaux',
      text_en: 'Roadworks',
      validUntil: '2026-11-02T11:00:00.000Z',
      lineIds: ['L1'],
    },
  ]);
});

it('drops a notice once it has expired', async () => {
  await insertNotice('2026-11-02T11:00:00Z');
  const { clock, getFeed } = await startRiderApp();
  await getFeed().expect(200);

  clock.set('2026-11-02T11:00:00Z');

  expect((await getFeed()).body.notices).toEqual([]);
});

it.each([
  ['2026-11-02T23:59:59Z', ['2026-11-01', '2026-11-09']],
  ['2026-11-03T00:00:00Z', ['2026-11-02', '2026-11-10']],
])('at %s serves service days from yesterday to 7 days ahead', async (now, expected) => {
  const dates = Array.from({ length: 20 }, (_, dayIndex) => addDays('2026-10-28', dayIndex));
  await testDatabase.database.updateTable('service_bands').set({ dates }).execute();
  const { clock, getFeed } = await startRiderApp();
  await getFeed().expect(200);

  clock.set(now);

  const { serviceDays } = (await getFeed()).body;
  expect([serviceDays[0].date, serviceDays.at(-1).date]).toEqual(expected);
});

it('serves an import within 5 s, even to a client with the previous ETag', async () => {
  const { clock, getFeed } = await startRiderApp();
  const { etag } = (await getFeed()).headers;

  await testDatabase.database.updateTable('lines').set({ name: 'Renamed' }).execute();
  clock.advance(5000);

  expect((await getFeed().set('If-None-Match', etag)).body.lines[0].name).toBe('Renamed');
});

it('responds with 304 from another instance after an identical import', async () => {
  const { etag } = (await (await startRiderApp()).getFeed()).headers;
  await replaceTimetable(testDatabase.database, createTestTimetable());
  const { getFeed } = await startRiderApp();

  expect((await getFeed().set('If-None-Match', etag)).status).toBe(304);
});

it.each([
  ['gzip', 'gzip'],
  ['br', 'br'],
  ['gzip, deflate, br', 'br'],
  ['gzip, br;q=0', 'gzip'],
  ['identity', undefined],
])('answers Accept-Encoding "%s" with %s', async (acceptEncoding, expected) => {
  const { getFeed } = await startRiderApp();

  const { headers, body } = await getFeed().set('Accept-Encoding', acceptEncoding);

  expect([headers['content-encoding'], body.lines[0].id]).toEqual([expected, 'L1']);
});

it('reads the previous timetable whole when an import commits during the read', async () => {
  const { database, pool } = testDatabase;
  const importer = await pool.connect();
  // `lines` is read after `stops`, so the lock holds the reader between the two.
  await importer.query('BEGIN; LOCK TABLE lines; DELETE FROM lines; DELETE FROM stops');
  const feed = selectFeed(database, Date.parse('2026-11-02T10:00:00Z'));
  await waitUntilBlocked(pool);

  await importer.query('COMMIT');
  importer.release();

  expect(await feed).toMatchObject(createTestTimetable());
});
