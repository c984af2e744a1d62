import fc from 'fast-check';
import { gzipSync } from 'node:zlib';
import { beforeEach, describe, expect, it } from 'vitest';

import { ENDPOINTS } from './endpoints';
import { getProblemTypes } from './http/openApi';
import { problemSchema } from './http/problems';
import { createTestTimetable, replaceTimetable } from './testing/fixtures';
import {
  ACCEPTING_PUSH_SENDERS,
  getSamplePath,
  SAMPLE_BODIES,
  SAMPLE_SECRETS,
} from './testing/sampleRequests';
import { startTestApp } from './testing/testApp';
import { useTestDatabase } from './testing/testDatabase';

fc.configureGlobal({ seed: 20261031, numRuns: 50 });

const OVERSIZED_BYTES = 3 * 1024 * 1024;

const boundaryValue = fc.constantFrom(
  ...[undefined, null, true, -1, 0, 1e-9, 0.5, 2 ** 31, 1e308, [], {}, [[]], [null]],
  ...['', ' ', '\0', '\ud800', '__proto__', 'constructor', "'; --", 'x'.repeat(3000)],
  ...['0000-01-01', '9999-12-31', '99:59', '0000-01-01T00:00:00Z', '9999-12-31T23:59:59-23:59'],
);
const anyValue = fc.oneof({ arbitrary: boundaryValue, weight: 4 }, fc.jsonValue({ maxDepth: 2 }));
const percentEncodedBytes = fc
  .uint8Array({ minLength: 1, max: 255 })
  .map((bytes) => Buffer.from(bytes).toString('hex').replace(/../g, '%$&'));

const testDatabase = useTestDatabase();
let clientsByCredential;

beforeEach(async () => {
  await replaceTimetable(testDatabase.database, createTestTimetable());
  const app = await startTestApp(testDatabase, { pushSenders: ACCEPTING_PUSH_SENDERS });
  const session = await app.signIn(SAMPLE_SECRETS.accreditationNumber);
  clientsByCredential = { none: app.anonymous, session, operations: app.operations };
});

function createRequest(endpoint, path = getSamplePath(endpoint)) {
  return clientsByCredential[endpoint.credential][endpoint.method](path).type('json');
}

function sendBytes(endpoint, bytes: Uint8Array) {
  return createRequest(endpoint)
    .serialize((body) => body)
    .send(Buffer.from(bytes));
}

function getFieldPaths(value: unknown): string[][] {
  if (typeof value !== 'object' || value === null) return [];
  return Object.entries(value).flatMap(([key, child]) => [
    [key],
    ...getFieldPaths(child).map((path) => [key, ...path]),
  ]);
}

function replaceField(body: object, path: string[], value: unknown) {
  const copy = structuredClone(body);
  path.slice(0, -1).reduce((parent, key) => parent[key], copy)[path.at(-1)] = value;
  return copy;
}

/** Accepts a success that fits the response schema, or a 4xx problem that the endpoint declares. */
function expectDocumentedResponse(endpoint, { status, type, body }) {
  if (status === 204) return;
  if (status === 200) return expect(endpoint.response.safeParse(body).error).toBeUndefined();
  expect(status).toBeLessThan(500);
  expect(type).toBe('application/problem+json');
  const { detail, ...problemType } = problemSchema.strict().parse(body);
  expect(getProblemTypes(endpoint)).toContainEqual({ ...problemType, status });
}

describe.each(ENDPOINTS.filter(({ body }) => body))('$method $path', (endpoint) => {
  const sampleBody = SAMPLE_BODIES[endpoint.operationId];
  const sampleJson = JSON.stringify(sampleBody);

  it('accepts the sample body', async () => {
    await clientsByCredential.session.post('/trackings').send(SAMPLE_BODIES.startTracking);

    expect((await createRequest(endpoint).send(sampleBody)).ok).toBe(true);
  });

  it('gives a documented response whatever one field holds', () =>
    fc.assert(
      fc.asyncProperty(
        fc.constantFrom(...getFieldPaths(sampleBody)),
        anyValue,
        async (path, value) => {
          // Rate limits, idempotence and newer positions would stop a request short of the handler.
          await testDatabase.pool.query(
            'DELETE FROM rate_limits; DELETE FROM trackings; DELETE FROM vehicles',
          );
          const body = replaceField(sampleBody, path, value);
          expectDocumentedResponse(endpoint, await createRequest(endpoint).send(body));
        },
      ),
      { numRuns: 300 },
    ));

  it('refuses random bytes and truncated JSON with 400', () => {
    const truncatedJson = fc
      .integer({ min: 1, max: sampleJson.length - 1 })
      .map((length) => Buffer.from(sampleJson.slice(0, length)));
    const bytes = fc.oneof(fc.uint8Array({ minLength: 1 }), truncatedJson);

    return fc.assert(
      fc.asyncProperty(bytes, async (body) => {
        expect((await sendBytes(endpoint, body)).body.code).toBe('invalid_request');
      }),
    );
  });

  it.each([
    ['Content-Type', 'text/plain'],
    ['Content-Type', 'application/json; charset=unknown'],
    ['Content-Encoding', 'gzip'],
    ['Content-Encoding', 'unknown'],
  ])('refuses plain JSON sent with %s: %s', async (name, value) => {
    const response = await createRequest(endpoint).set(name, value).send(sampleJson);

    expect(response).toMatchObject({ status: 400, body: { code: 'invalid_request' } });
  });

  it('refuses deeply nested JSON with 400', async () => {
    const response = await createRequest(endpoint).send('['.repeat(4000) + ']'.repeat(4000));

    expect(response.status).toBe(400);
  });

  it.each([
    ['identity', (bytes) => bytes],
    ['gzip', gzipSync],
  ])('refuses an oversized body in %s encoding with 413', async (encoding, encode) => {
    const bytes = encode(Buffer.from(sampleJson.padEnd(OVERSIZED_BYTES)));

    const response = await sendBytes(endpoint, bytes).set('Content-Encoding', encoding);

    expect(response).toMatchObject({ status: 413, body: { code: 'body_too_large' } });
  });
});

it.each(ENDPOINTS.filter(({ body, responseContentType }) => !body && !responseContentType))(
  '$method $path, which takes no body, ignores a malformed one',
  async (endpoint) => {
    const response = await createRequest(endpoint).send('{"a":');

    expect(response.status).not.toBe(400);
    expectDocumentedResponse(endpoint, response);
  },
);

it.each(ENDPOINTS.filter(({ params, query }) => params || query))(
  '$method $path gives a documented response whatever its URL holds',
  (endpoint) =>
    fc.assert(
      fc.asyncProperty(percentEncodedBytes, fc.boolean(), async (text, isRepeated) => {
        const query = `lineId=${text}${isRepeated ? `&lineId=${text}` : ''}`;
        const path = `${endpoint.path.replace('{id}', `x${text}`)}?${query}`;
        expectDocumentedResponse(endpoint, await createRequest(endpoint, path));
      }),
    ),
);
