import { beforeEach, expect, it, vi } from 'vitest';

import { answerQuestion } from '../features/assistant/answerQuestion';
import { SAMPLE_BODIES } from '../testing/sampleRequests';
import { startTestApp } from '../testing/testApp';
import { useTestDatabase } from '../testing/testDatabase';

vi.mock('../features/assistant/answerQuestion');

const testDatabase = useTestDatabase();
let app;
let rider;

beforeEach(async () => {
  app = await startTestApp(testDatabase);
  rider = await app.signIn('RIDER001');
});

/** Asks in parallel, with answers that take `durationMs` on the test clock. Returns the statuses. */
async function askQuestions(client, { count, durationMs, isFailing = false }) {
  vi.mocked(answerQuestion).mockImplementation(() => {
    app.clock.advance(durationMs);
    if (isFailing) throw new Error('failed');
    return { answer: null };
  });
  const responses = await Promise.all(
    Array.from({ length: count }, () => client.post('/assistant').send(SAMPLE_BODIES.askAssistant)),
  );
  return responses.map(({ status }) => status).sort();
}

it('refuses parallel questions once 6 s are used', async () => {
  const statuses = await askQuestions(rider, { count: 5, durationMs: 2000 });

  expect(statuses).toEqual([200, 200, 200, 429, 429]);
});

it('answers parallel questions that are quick', async () => {
  const statuses = await askQuestions(rider, { count: 5, durationMs: 50 });

  expect(statuses).toEqual([200, 200, 200, 200, 200]);
});

it('charges a question that fails', async () => {
  await askQuestions(rider, { count: 3, durationMs: 2000, isFailing: true });

  expect(await askQuestions(rider, { count: 1, durationMs: 0 })).toEqual([429]);
});

it('answers another rider', async () => {
  await askQuestions(rider, { count: 3, durationMs: 2000 });

  expect(await askQuestions(await app.signIn('RIDER002'), { count: 1, durationMs: 0 })).toEqual([
    200,
  ]);
});

it('answers again a minute after the first question', async () => {
  await askQuestions(rider, { count: 3, durationMs: 2000 });

  app.clock.set('2026-11-02T10:01:00Z');

  expect(await askQuestions(rider, { count: 1, durationMs: 0 })).toEqual([200]);
});
