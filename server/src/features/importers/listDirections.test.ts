import { expect, it } from 'vitest';

import { writeTimetable } from './testing/files';
import { createTestCli } from './testing/testCli';
import { useTestDatabase } from '../../testing/testDatabase';

const cli = createTestCli(useTestDatabase());

it('lists the ids and the headsign of each direction', async () => {
  await cli.apply('import-timetable', writeTimetable());

  expect(await cli.apply('list-directions')).toEqual([
    'lineId\tdirectionId\theadsign',
    'L1\tL1-out\tArena',
  ]);
});
