import { act, renderHook } from '@testing-library/react-native';

import { useSessionStore } from '@/stores/sessionStore';
import { createProblem } from '@/testing/fakeApi';
import { advanceTime, setUpTestPhone } from '@/testing/testPhone';

import { useSignIn } from './useSignIn';

const phone = setUpTestPhone();

async function submitNumber(input: string) {
  const { result } = renderHook(useSignIn, { wrapper: phone.wrapper });
  act(() => result.current.signIn(input));
  await advanceTime();
  return result;
}

it('sends " ab12 cd34 " as AB12CD34', async () => {
  await submitNumber(' ab12 cd34 ');

  expect(phone.api.requests).toMatchObject([{ body: { accreditationNumber: 'AB12CD34' } }]);
});

it.each(['ABC', '', 'AB12CD34EF56G', 'AB12-CD34'])(
  'refuses %j without a request',
  async (input) => {
    const result = await submitNumber(input);

    expect([result.current.error, phone.api.requests]).toEqual(['format', []]);
  },
);

it.each([
  ['a 401', createProblem(401), 'unknown_number'],
  ['a 404', createProblem(404), 'unknown_number'],
  ['a 503', createProblem(503), 'failed'],
  ['no connection', 'network_error' as const, 'offline'],
  ["a captive portal's page", { body: '<html>Log in</html>' }, 'offline'],
  ["a captive portal's JSON", { body: { captive: true } }, 'offline'],
])('stays signed out and explains %s', async (_, outcome, expectedError) => {
  phone.api.routes['POST /auth/accreditation'] = outcome;

  const result = await submitNumber('AB12CD34');

  expect(result.current.error).toBe(expectedError);
  expect(useSessionStore.getState()).toEqual({ session: null, hasExpired: false });
});

it('rounds the wait after a 429 up to minutes', async () => {
  phone.api.routes['POST /auth/accreditation'] = {
    ...createProblem(429),
    headers: { 'retry-after': '61' },
  };

  const result = await submitNumber('AB12CD34');

  expect(result.current).toMatchObject({ error: 'rate_limited', retryAfterMinutes: 2 });
});
