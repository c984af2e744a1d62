import { MS_PER_DAY } from '@tukki/transit';
import { expect, it } from 'vitest';

import { hashTestNumber, insertAccreditations } from '../../testing/fixtures';
import { startTestApp } from '../../testing/testApp';
import { useTestDatabase, waitUntilBlocked } from '../../testing/testDatabase';

const testDatabase = useTestDatabase();

it('gives an accredited number a token that expires after SESSION_TTL_DAYS', async () => {
  await insertAccreditations(testDatabase.database, ['AB12CD34']);
  const { anonymous } = await startTestApp(testDatabase, {
    environment: { SESSION_TTL_DAYS: '2' },
  });

  const response = await anonymous
    .post('/auth/accreditation')
    .send({ accreditationNumber: 'AB12CD34' });

  expect(response.body).toEqual({
    token: expect.stringMatching(/^[\w-]{32}$/),
    expiresAt: '2026-11-04T10:00:00.000Z',
  });
});

it.each([
  ['UNKNOWN1', 401, 'unknown_accreditation'],
  ['ABC', 400, 'invalid_request'],
])('refuses the number %s with %i', async (accreditationNumber, status, code) => {
  const { anonymous } = await startTestApp(testDatabase);

  const response = await anonymous.post('/auth/accreditation').send({ accreditationNumber });

  expect(response).toMatchObject({ status, body: { code } });
});

it('refuses a token from the moment it expires', async () => {
  const app = await startTestApp(testDatabase);
  const rider = await app.signIn();
  app.clock.advance(30 * MS_PER_DAY - 1);
  await rider.get('/feed').expect(200);

  app.clock.advance(1);

  expect((await rider.get('/feed')).status).toBe(401);
});

it('refuses a token at once after sign-out', async () => {
  const rider = await (await startTestApp(testDatabase)).signIn();

  await rider.delete('/auth/session').expect(204);

  expect((await rider.get('/feed')).status).toBe(401);
});

it("keeps the rider's other sessions at sign-out", async () => {
  const app = await startTestApp(testDatabase);
  const [phone, tablet] = [await app.signIn(), await app.signIn()];

  await phone.delete('/auth/session').expect(204);

  expect((await tablet.get('/feed')).status).toBe(200);
});

it('refuses the token of a revoked accreditation within 5 s', async () => {
  const app = await startTestApp(testDatabase);
  const rider = await app.signIn();
  await rider.get('/feed').expect(200);

  await testDatabase.database.deleteFrom('accreditations').execute();
  app.clock.advance(5000);

  expect((await rider.get('/feed')).status).toBe(401);
});

it('refuses a sign-in that overlaps the revocation of its number', async () => {
  await insertAccreditations(testDatabase.database, ['AB12CD34']);
  const { anonymous } = await startTestApp(testDatabase);
  const revocation = await testDatabase.database.startTransaction().execute();
  await revocation.deleteFrom('accreditations').execute();
  const status = anonymous
    .post('/auth/accreditation')
    .send({ accreditationNumber: 'AB12CD34' })
    .then((response) => response.status);
  await waitUntilBlocked(testDatabase.pool);

  await revocation.commit().execute();

  expect(await status).toBe(401);
});

it('gives concurrent requests their own sessions', async () => {
  const app = await startTestApp(testDatabase);
  const [first, second] = [await app.signIn('RIDER001'), await app.signIn('RIDER002')];

  const sessions = await Promise.all(
    [first.token, 'unknown', second.token].map(app.context.sessionStore.find),
  );

  expect(sessions.map((session) => session?.accreditationHash)).toEqual([
    hashTestNumber('RIDER001'),
    undefined,
    hashTestNumber('RIDER002'),
  ]);
});

it('deletes only the expired sessions', async () => {
  const app = await startTestApp(testDatabase);
  await app.signIn();
  app.clock.advance(30 * MS_PER_DAY);
  await app.signIn();

  await app.context.sessionStore.deleteExpired();

  const rows = await testDatabase.database.selectFrom('sessions').select('expires_at').execute();
  expect(rows).toEqual([{ expires_at: new Date('2027-01-01T10:00:00Z') }]);
});
