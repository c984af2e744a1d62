import { beforeEach, expect, it } from 'vitest';

import { insertAccreditations } from '../../testing/fixtures';
import { startTestApp } from '../../testing/testApp';
import { useTestDatabase } from '../../testing/testDatabase';

const VALID_NUMBER = 'VALID001';
const WRONG_NUMBER = 'WRONG001';

const testDatabase = useTestDatabase();

beforeEach(() => insertAccreditations(testDatabase.database, [VALID_NUMBER]));

async function startLimitedApp(environment = {}) {
  const { anonymous } = await startTestApp(testDatabase, {
    environment: { SIGN_IN_FAILURE_LIMIT: '3', TRUST_PROXY: '1', ...environment },
  });
  const signIn = (accreditationNumber: string, address = '192.0.2.1') =>
    anonymous
      .post('/auth/accreditation')
      .set('X-Forwarded-For', address)
      .send({ accreditationNumber });
  const repeatSignIn = async (count: number, accreditationNumber: string, address?: string) => {
    const statuses = [];
    while (statuses.length < count) {
      statuses.push((await signIn(accreditationNumber, address)).status);
    }
    return statuses;
  };
  return { signIn, repeatSignIn };
}

it('responds with 429 beyond the failure limit', async () => {
  const { repeatSignIn } = await startLimitedApp();

  expect(await repeatSignIn(4, WRONG_NUMBER)).toEqual([401, 401, 401, 429]);
});

it('also refuses a valid number at the limit, so that guessing reveals nothing', async () => {
  const { signIn, repeatSignIn } = await startLimitedApp();
  await repeatSignIn(3, WRONG_NUMBER);

  const response = await signIn(VALID_NUMBER);

  expect(response).toMatchObject({
    status: 429,
    headers: { 'retry-after': expect.stringMatching(/^\d{3}$/) },
    body: { code: 'rate_limited' },
  });
});

it('never counts a success', async () => {
  const { repeatSignIn } = await startLimitedApp();
  await repeatSignIn(2, WRONG_NUMBER);

  expect(await repeatSignIn(4, VALID_NUMBER)).toEqual([200, 200, 200, 200]);
});

it('does not reset the count on a success', async () => {
  const { signIn, repeatSignIn } = await startLimitedApp();
  await repeatSignIn(2, WRONG_NUMBER);

  await signIn(VALID_NUMBER).expect(200);

  expect(await repeatSignIn(2, WRONG_NUMBER)).toEqual([401, 429]);
});

it('counts each of many parallel failures', async () => {
  const { signIn } = await startLimitedApp();

  const responses = await Promise.all(Array.from({ length: 20 }, () => signIn(WRONG_NUMBER)));

  expect(responses.filter(({ status }) => status === 401)).toHaveLength(3);
});

it('shares the count between server instances', async () => {
  await (await startLimitedApp()).repeatSignIn(3, WRONG_NUMBER);

  const { signIn } = await startLimitedApp();

  expect((await signIn(WRONG_NUMBER)).status).toBe(429);
});

it('accepts sign-ins again once the window has ended', async () => {
  const { signIn, repeatSignIn } = await startLimitedApp();
  await repeatSignIn(4, WRONG_NUMBER);

  await testDatabase.pool.query('UPDATE rate_limits SET expire = expire - 15 * 60 * 1000');

  expect((await signIn(VALID_NUMBER)).status).toBe(200);
});

it.each([
  ['192.0.2.1', '192.0.2.2', 200],
  ['192.0.2.1', '::ffff:192.0.2.1', 429],
  ['192.0.2.1', '198.51.100.7, 192.0.2.1', 429],
  ['192.0.2.1:5001', '192.0.2.1:5002', 429],
  ['192.0.2.1:5001', '192.0.2.2:5001', 200],
  ['2001:db8:0:1::1', '2001:db8:0:1::2', 429],
  ['2001:db8:0:1::1', '[2001:db8:0:1::2]:5001', 429],
  ['2001:db8:0:1::1', '2001:db8:0:2::1', 200],
  ['unknown', 'hidden', 429],
])('after failures from %s answers %s with %i', async (failedAddress, address, status) => {
  const { signIn, repeatSignIn } = await startLimitedApp();
  await repeatSignIn(3, WRONG_NUMBER, failedAddress);

  expect((await signIn(VALID_NUMBER, address)).status).toBe(status);
});

it('ignores X-Forwarded-For when TRUST_PROXY is 0', async () => {
  const { signIn, repeatSignIn } = await startLimitedApp({ TRUST_PROXY: '0' });
  await repeatSignIn(3, WRONG_NUMBER, '192.0.2.1');

  expect((await signIn(WRONG_NUMBER, '192.0.2.2')).status).toBe(429);
});

it('allows 20 times the failures from VENUE_NETWORKS', async () => {
  const { repeatSignIn } = await startLimitedApp({ VENUE_NETWORKS: '2001:db8::/32, 192.0.2.0/24' });

  const statuses = await repeatSignIn(61, WRONG_NUMBER);

  expect(statuses.indexOf(429)).toBe(60);
});

it('by default accepts a valid number after 500 typos from the same address', async () => {
  const { signIn, repeatSignIn } = await startLimitedApp({ SIGN_IN_FAILURE_LIMIT: undefined });
  await repeatSignIn(500, WRONG_NUMBER);

  expect((await signIn(VALID_NUMBER)).status).toBe(200);
});
