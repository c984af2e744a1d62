import { describe, expect, it } from 'vitest';

import { COAST_NETWORK } from './testing/coast/network';
import { createExtract, type LineFixture } from './testing/network';
import { startTestApp } from '../../testing/testApp';
import { useTestDatabase } from '../../testing/testDatabase';

const testDatabase = useTestDatabase();
const extract = createExtract(COAST_NETWORK);

async function postQuestion(overrides: object = {}) {
  const app = await startTestApp(testDatabase);
  const rider = await app.signIn();
  const body = { question: 'main gate to the arena', locale: 'en', extract, ...overrides };
  return { app, response: await rider.post('/assistant').send(body) };
}

describe('POST /assistant', () => {
  it('answers from the extract, at the time of the server', async () => {
    const { response } = await postQuestion();

    expect(response.body.answer).toBe(
      'Take L1 at 10:05 from Main Gate. Get off at Baobab Arena at 10:24.',
    );
  });

  it('answers null to another subject', async () => {
    const { response } = await postQuestion({ question: 'tell me a joke' });

    expect(response.body).toEqual({ answer: null });
  });

  it('does not log the question', async () => {
    const { app } = await postQuestion();

    expect(app.logLines.join('\n')).not.toContain('arena');
  });

  it('refuses an extract over 512 kB', async () => {
    const venues = [{ id: 'V', name_fr: 'x'.repeat(512 * 1024), name_en: '' }];

    const { response } = await postQuestion({ extract: { ...extract, venues } });

    expect(response.status).toBe(413);
  });

  it('gives up on an extract that is too dense to search', async () => {
    const stopIds = Array.from({ length: 60 }, (_, index) => `Quay${index}`);
    const lines = Array.from({ length: 20 }, (_, lineIndex): LineFixture => ({
      id: `L${lineIndex}`,
      name: `L${lineIndex}`,
      bands: [['10:00', '11:00', 0.1]],
      stops: stopIds
        .slice(lineIndex % 2, 59 + (lineIndex % 2))
        .map((id, index) => [id, index * (1 + (lineIndex % 3))]),
    }));
    const stops = stopIds.map((id): [string, string, string] => [id, id, id]);
    const denseExtract = createExtract({ ...COAST_NETWORK, stops, lines });

    const { response } = await postQuestion({ question: 'quay0 to quay59', extract: denseExtract });

    expect(response.body.code).toBe('extract_too_complex');
  });

  const changeServiceDays = (changes: object) => ({
    extract: {
      ...extract,
      serviceDays: extract.serviceDays.map((day) => ({ ...day, ...changes })),
    },
  });

  it.each([
    ['a question of 501 characters', { question: 'x'.repeat(501) }],
    ['a direction with an unknown stop', { extract: { ...extract, stops: [] } }],
    ['offsets that do not match the stops', changeServiceDays({ stopOffsetsMin: [0, 1] })],
    ['a headway that expands to a million trips', changeServiceDays({ headwayMin: 0.02 })],
  ])('refuses %s', async (_, overrides) => {
    const { response } = await postQuestion(overrides);

    expect(response.status).toBe(400);
  });
});
