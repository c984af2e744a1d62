import { describe, expect, it } from 'vitest';

import { ENDPOINTS } from './endpoints';
import { getSamplePath } from './testing/sampleRequests';
import { startTestApp } from './testing/testApp';
import { useTestDatabase } from './testing/testDatabase';

const testDatabase = useTestDatabase();

function sendRequest(client, endpoint) {
  return client[endpoint.method](getSamplePath(endpoint));
}

describe('credentials', () => {
  const protectedEndpoints = ENDPOINTS.filter(({ credential }) => credential !== 'none');

  it('leaves only sign-in and the health checks open', () => {
    const openEndpoints = ENDPOINTS.filter(({ credential }) => credential === 'none');

    expect(openEndpoints.map(({ path }) => path)).toEqual([
      '/auth/accreditation',
      '/health/live',
      '/health/ready',
    ]);
  });

  it('reserves positions and metrics for operations', () => {
    const endpoints = ENDPOINTS.filter(({ credential }) => credential === 'operations');

    expect(endpoints.map(({ path }) => path)).toEqual([
      '/operations/vehicle-positions',
      '/metrics',
    ]);
  });

  it.each(protectedEndpoints)(
    '$method $path refuses no token, an unknown one and the other credential',
    async (endpoint) => {
      const app = await startTestApp(testDatabase);
      const otherClient = endpoint.credential === 'session' ? app.operations : await app.signIn();
      const clients = [app.anonymous, app.createClient('unknown'), otherClient];

      const responses = await Promise.all(clients.map((client) => sendRequest(client, endpoint)));

      expect(responses.map(({ status }) => status)).toEqual([401, 401, 401]);
    },
  );
});

describe('flood limits', () => {
  const limitedEndpoints = ENDPOINTS.filter(({ path, method }) => {
    return method !== 'get' && /^\/(trackings|assistant)/.test(path);
  });

  async function exhaustRateLimit(rider, endpoint) {
    for (let count = 0; count < endpoint.rateLimit.requestCount; count++) {
      expect((await sendRequest(rider, endpoint)).status).not.toBe(429);
    }
  }

  it.each(limitedEndpoints)('limits $method $path across sign-ins', async (endpoint) => {
    const app = await startTestApp(testDatabase);
    await exhaustRateLimit(await app.signIn('RIDER001'), endpoint);

    const response = await sendRequest(await app.signIn('RIDER001'), endpoint);

    expect(response).toMatchObject({ status: 429, body: { code: 'rate_limited' } });
  });

  it("does not limit a rider for another's requests", async () => {
    const app = await startTestApp(testDatabase);
    const endpoint = ENDPOINTS.find(({ operationId }) => operationId === 'stopTracking');
    await exhaustRateLimit(await app.signIn('RIDER001'), endpoint);

    expect((await sendRequest(await app.signIn('RIDER002'), endpoint)).status).toBe(204);
  });
});

describe('responses', () => {
  it("carries few headers, with the clock's time in Date", async () => {
    const { anonymous } = await startTestApp(testDatabase);

    const { headers } = await anonymous.get('/health/ready');

    expect(headers).toEqual({
      date: 'Mon, 02 Nov 2026 10:00:00 GMT',
      'cache-control': 'no-store',
      'content-type': 'application/json',
      'content-length': '15',
      'x-content-type-options': 'nosniff',
    });
  });

  it('describes an unknown path as a problem', async () => {
    const { anonymous } = await startTestApp(testDatabase);

    expect(await anonymous.get('/unknown')).toMatchObject({
      type: 'application/problem+json',
      body: { status: 404, code: 'not_found', title: 'The resource does not exist' },
    });
  });

  it('names the invalid field', async () => {
    const { anonymous } = await startTestApp(testDatabase);

    const response = await anonymous.post('/auth/accreditation').send({ accreditationNumber: 1 });

    expect(response.body.detail).toBe(
      'body.accreditationNumber: Invalid input: expected string, received number',
    );
  });

  it('keeps the cause of an unexpected failure from the client', async () => {
    const app = await startTestApp(testDatabase);
    app.context.metricsRegistry.metrics = () => Promise.reject(new Error('internal cause'));

    expect((await app.operations.get('/metrics')).body).toEqual({
      status: 500,
      code: 'internal_error',
      title: 'The server failed',
    });
  });

  it('counts requests by operation and status', async () => {
    const { anonymous, operations } = await startTestApp(testDatabase);

    await anonymous.get('/feed');

    expect((await operations.get('/metrics')).text).toContain(
      'tukki_http_request_duration_seconds_count{operation="getFeed",status="401"} 1',
    );
  });
});
