import { findNearestStop } from '@tukki/transit';
import { expect, it } from 'vitest';

import { seedDemo } from './seed';
import demo from '../../dev/network/demo.json';
import { insertAccreditations } from '../src/testing/fixtures';
import { startTestApp } from '../src/testing/testApp';
import { useTestDatabase } from '../src/testing/testDatabase';

const testDatabase = useTestDatabase();

async function startSeededApp() {
  const app = await startTestApp(testDatabase);
  await seedDemo(app.context);
  return app;
}

it('runs L1 today from 07:00 to 22:00 every 20 min', async () => {
  const app = await startSeededApp();

  const { serviceDays } = await app.context.feedStore.getTimetable();

  expect(
    serviceDays.filter(
      ({ directionId, date }) => directionId === 'L1-out' && date === '2026-11-02',
    ),
  ).toMatchObject([{ firstDeparture: '07:00', lastDeparture: '22:00', headwayMin: 20 }]);
});

it('has S1 as the nearest stop, 260 m from the default position', async () => {
  const app = await startSeededApp();

  const { stops } = await app.context.feedStore.getTimetable();

  expect(findNearestStop(stops, demo.position)).toMatchObject({
    stop: { id: 'S1' },
    distanceMeters: 260,
  });
});

it('moves the airport trip to 30 h after the latest seeding', async () => {
  const app = await startSeededApp();
  app.clock.set('2027-01-10T10:00:00Z');

  await seedDemo(app.context);

  const rider = await app.signIn(demo.logins.airportRider);
  expect((await rider.get('/airport-trip')).body).toMatchObject({
    date: '2027-01-11',
    time: '16:00',
    confirmed: false,
  });
});

it('refuses a database that it never seeded and that holds data', async () => {
  const app = await startTestApp(testDatabase);
  await insertAccreditations(testDatabase.database, ['REAL0001']);

  await expect(seedDemo(app.context)).rejects.toThrow('the demo seed did not write');
});

it('refuses a seeded database whose timetable was changed afterwards', async () => {
  const app = await startSeededApp();
  await testDatabase.database.updateTable('lines').set({ name: 'Renamed' }).execute();

  await expect(seedDemo(app.context)).rejects.toThrow('the demo seed did not write');
});
