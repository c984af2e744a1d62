import { expect, it } from 'vitest';

import { writeInputFile } from './testing/files';
import { createTestCli } from './testing/testCli';
import { createTestClock, startTestApp } from '../../testing/testApp';
import { useTestDatabase } from '../../testing/testDatabase';

const testDatabase = useTestDatabase();
const cli = createTestCli(testDatabase);

function writeNumbers(...accreditationNumbers: string[]) {
  return writeInputFile(['accreditation_number', ...accreditationNumbers].join('\n'));
}

async function getSignInStatus(accreditationNumber: string) {
  const app = await startTestApp(testDatabase);
  return (await app.anonymous.post('/auth/accreditation').send({ accreditationNumber })).status;
}

it('lets an imported number sign in', async () => {
  await cli.apply('import-accreditations', writeNumbers('ab12 cd34'));

  expect(await getSignInStatus('AB12CD34')).toBe(200);
});

it('adds to the stored numbers and counts a repeated one once', async () => {
  await cli.apply('import-accreditations', writeNumbers('RIDER001'));

  const file = writeNumbers('RIDER001', 'RIDER002', 'rider002');

  expect(await cli.apply('import-accreditations', file)).toEqual([
    'Accreditations: 1 added, 1 unchanged',
  ]);
});

it('adds no number when one is invalid', async () => {
  await cli.getErrors('import-accreditations', writeNumbers('RIDER001', 'ABC'));

  expect(await getSignInStatus('RIDER001')).toBe(401);
});

it("ends a revoked number's session within 5 s", async () => {
  const app = await startTestApp(testDatabase);
  const rider = await app.signIn('RIDER001');
  await rider.get('/feed').expect(200);

  await cli.apply('revoke-accreditations', writeNumbers('RIDER001'));
  app.clock.advance(5000);

  expect((await rider.get('/feed')).status).toBe(401);
});

it('lists a number to revoke that is not accredited', async () => {
  await cli.apply('import-accreditations', writeNumbers('RIDER001'));

  expect(await cli.apply('revoke-accreditations', writeNumbers('RIDER001', 'RIDER0O2'))).toEqual([
    'Accreditations: 1 revoked',
    'Not found: RIDER0O2 (row 3)',
  ]);
});

it('refuses a file over the size limit', async () => {
  const file = writeInputFile(Buffer.alloc(10_000_001, 'A'));

  expect(await cli.getErrors('import-accreditations', file)).toEqual([
    'input.csv: 11 MB is over the limit of 10 MB',
  ]);
});

it('prints progress once an import has run for a second', async () => {
  const clock = createTestClock();
  const advancingClock = {
    getNowMs() {
      clock.advance(1000);
      return clock.getNowMs();
    },
  };

  const { stderr } = await createTestCli(testDatabase, advancingClock).run(
    'import-accreditations',
    writeNumbers('RIDER001', 'RIDER002'),
  );

  expect(stderr).toEqual(['Hashing 2 accreditation numbers…', 'Writing 2 accreditations…']);
});
