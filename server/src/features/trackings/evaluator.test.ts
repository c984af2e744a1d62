import { formatDateTime } from '@tukki/transit';
import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';

import { startTrackingHarness } from './testing/trackingHarness';
import { useTestDatabase } from '../../testing/testDatabase';

const testDatabase = useTestDatabase();

it('alerts only the rider whose lead time is reached, of two at one stop', async () => {
  const harness = await startTrackingHarness(testDatabase);
  await harness.startTracking({ leadMin: 2, pushToken: 'aa02' });
  await harness.startTracking({ leadMin: 5, pushToken: 'aa05' });

  await harness.moveBus('10:06:00', 290);

  expect(harness.getMessages('alert')).toMatchObject([{ token: 'aa05' }]);
});

it('ends more distinct trackings in one pass than a batch holds', async () => {
  const harness = await startTrackingHarness(testDatabase);
  await harness.startTracking();
  await harness.moveBus('10:06:00', 290);
  const { evaluation_key, ...row } = (await harness.getRows())[0]!;
  const copies = Array.from({ length: 599 }, (_, index) => {
    const id = randomUUID();
    const alertedAt = formatDateTime(Date.parse('2026-11-02T10:05Z') + index);
    return { ...row, id, tracking: { ...row.tracking, id, alertedAt } };
  });
  await testDatabase.database.insertInto('trackings').values(copies).execute();

  await harness.runAt('10:16:00');

  expect(harness.getMessages('end')).toHaveLength(600);
});
