import { expect, it } from 'vitest';

import { createTestTimetable, replaceTimetable } from '../../testing/fixtures';
import { startTestApp } from '../../testing/testApp';
import { useTestDatabase } from '../../testing/testDatabase';

const testDatabase = useTestDatabase();

it('serves the published timetable', async () => {
  await replaceTimetable(testDatabase.database, createTestTimetable());
  const rider = await (await startTestApp(testDatabase)).signIn();

  const response = await rider.get('/feed');

  expect(response.body).toEqual({ ...createTestTimetable(), faqEntries: [], notices: [] });
});
