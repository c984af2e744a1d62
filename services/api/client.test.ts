import { createProblem, installFakeApi, type FakeApi } from '@/testing/fakeApi';

import { apiClient, configureApiClient } from './client';
import { serverClock } from './serverClock';

const PORTAL_PAGE = '<html><body>Log in to the Wi-Fi</body></html>';

let api: FakeApi;
let token: string | undefined;
const onTokenRejected = jest.fn();

const getError = () => apiClient.get('/feed').catch((error) => error);

beforeEach(() => {
  jest.useFakeTimers();
  api = installFakeApi();
  token = 'token-1';
  onTokenRejected.mockClear();
  serverClock.setState({ offsetMs: null });
  configureApiClient('https://api.test', { getToken: () => token, onTokenRejected });
});
afterEach(() => jest.useRealTimers());

it('sends the bearer token', async () => {
  await apiClient.get('/feed');

  expect(api.requests[0]!.headers.Authorization).toBe('Bearer token-1');
});

it('sends no Authorization header while signed out', async () => {
  token = undefined;

  await apiClient.get('/feed');

  expect(api.requests[0]!.headers).not.toHaveProperty('Authorization');
});

it('sets a timeout of 10 s', async () => {
  const { config } = await apiClient.get('/feed');

  expect(config.timeout).toBe(10_000);
});

it('rejects an elapsed timeout as timeout', async () => {
  api.routes['GET /feed'] = 'timeout';

  const error = getError();
  await jest.runAllTimersAsync();

  expect((await error).kind).toBe('timeout');
});

it.each([
  ['a refused connection', 'network_error' as const, 'network'],
  ['a 401', createProblem(401), 'unauthorized'],
  ['a 404', createProblem(404), 'client'],
  ['a 500', createProblem(500), 'server'],
  ["a proxy's 502 page", { status: 502, body: '<h1>Bad Gateway</h1>' }, 'server'],
  ["a captive portal's page with status 200", { body: PORTAL_PAGE }, 'invalid_response'],
  ['an empty 200', { body: '' }, 'invalid_response'],
  ['truncated JSON', { body: '{"lines":[{"id":' }, 'invalid_response'],
])('classifies %s', async (_, outcome, expectedKind) => {
  api.routes['GET /feed'] = outcome;

  expect((await getError()).kind).toBe(expectedKind);
});

it('exposes the problem code and Retry-After', async () => {
  api.routes['GET /feed'] = {
    ...createProblem(429, 'rate_limited'),
    headers: { 'retry-after': '90' },
  };

  expect(await getError()).toMatchObject({ code: 'rate_limited', retryAfterSeconds: 90 });
});

it('keeps the token out of the error', async () => {
  api.routes['GET /feed'] = 'network_error';

  expect(JSON.stringify(await getError())).not.toContain('token-1');
});

it('reports a 401 to the current token', async () => {
  api.routes['GET /feed'] = createProblem(401);

  await getError();

  expect(onTokenRejected).toHaveBeenCalledTimes(1);
});

it("does not report a late 401 to the previous rider's token", async () => {
  api.routes['GET /feed'] = () => {
    token = 'token-2';
    return createProblem(401);
  };

  await getError();

  expect(onTokenRejected).not.toHaveBeenCalled();
});

it("does not report a captive portal's 401", async () => {
  api.routes['GET /feed'] = { status: 401, body: PORTAL_PAGE };

  await getError();

  expect(onTokenRejected).not.toHaveBeenCalled();
});

it("does not take the time from a captive portal's page", async () => {
  api.routes['GET /feed'] = {
    body: PORTAL_PAGE,
    headers: { date: 'Thu, 01 Jan 2015 00:00:00 GMT' },
  };

  await getError();

  expect(serverClock.getState().offsetMs).toBeNull();
});
