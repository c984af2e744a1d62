import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { answerQuestion } from './answerQuestion';
import { COAST_NETWORK } from './testing/coast/network';
import coastSet from './testing/coast/questionSet';
import { askQuestion } from './testing/evaluation';
import { createExtract, type LineFixture, type NetworkFixture } from './testing/network';

const NOW_MS = Date.parse('2026-11-02T10:02:00Z');

type TestLine = Partial<Omit<LineFixture, 'stops'>> & { stops: Record<string, number> };

/** Each stop's id is its name, up to a "#" that tells platforms apart. */
function createNetwork(...lines: TestLine[]): NetworkFixture {
  const stopIds = new Set(lines.flatMap(({ stops }) => Object.keys(stops)));
  return {
    today: '2026-11-02',
    venues: [],
    stops: [...stopIds].map((id) => [id, id.replace(/#.*/, ''), id.replace(/#.*/, '')]),
    lines: lines.map((line, index) => ({
      id: `L${index + 1}`,
      name: `L${index + 1}`,
      bands: [['07:00', '22:00', 60]],
      ...line,
      stops: Object.entries(line.stops),
    })),
  };
}

const getAnswer = (network: NetworkFixture, question: string) =>
  askQuestion(network, 'en', question).answer;

describe('names', () => {
  it('treats the platforms of one name as one stop', () => {
    const network = createNetwork(
      { stops: { 'Zoo#A': 0, 'Quay#A': 10 }, isOneWay: true },
      { stops: { 'Quay#B': 0, 'Zoo#B': 12 }, isOneWay: true },
    );

    expect(getAnswer(network, 'quay to zoo')).toBe(
      'Take L2 at 11:00 from Quay. Get off at Zoo at 11:12.',
    );
  });

  it('reads a keyword inside a name as part of the name', () => {
    const network = createNetwork({ stops: { 'Last Chance': 0, 'Gardens to Mall': 10 } });

    expect(getAnswer(network, 'next bus from last chance to gardens to mall')).toBe(
      'Take L1 at 11:00 from Last Chance. Get off at Gardens to Mall at 11:10.',
    );
  });

  it('does not join "bus de" to a name that contains "bus"', () => {
    const network = createNetwork({ stops: { Moulin: 0, 'Moulin Parc-O-Bus': 5, Quai: 10 } });

    expect(getAnswer(network, 'prochain bus de moulin au quai')).toBe(
      'Take L1 at 11:00 from Moulin. Get off at Quai at 11:10.',
    );
  });

  it('prefers a whole name to a longer one that contains it', () => {
    const network = createNetwork({ stops: { Zoo: 0, 'Old Quay': 10, Quay: 20 } });

    expect(getAnswer(network, 'zoo to quay')).toBe(
      'Take L1 at 11:00 from Zoo. Get off at Quay at 11:20.',
    );
  });

  it('tells line A from the article', () => {
    const network = createNetwork(
      { id: 'A', stops: { Zoo: 0, Quay: 10 } },
      { id: 'B', stops: { Zoo: 0, Mill: 10 } },
    );

    expect(getAnswer(network, 'is there a bus from the zoo')).toContain('B to Mill');
    expect(getAnswer(network, 'next A from the zoo')).not.toContain('B to Mill');
  });

  it('reads a headsign after "to" as the destination, not as the line named after it', () => {
    const extract = createExtract(
      createNetwork({ name: 'Mill – Downtown', stops: { Mill: 0, Quay: 10 } }),
    );
    extract.lines[0]!.directions[0]!.headsign = 'Downtown';

    const { answer } = answerQuestion(
      { question: 'next bus from the mill to downtown', locale: 'en', extract },
      NOW_MS,
    );

    expect(answer).toBe('Take L1 at 11:00 from Mill. Get off at Quay at 11:10.');
  });

  it('asks which line when a number fits two', () => {
    const network = createNetwork(
      { id: 'B2', stops: { Zoo: 0, Quay: 10 } },
      { id: 'N2', stops: { Zoo: 0, Mill: 10 } },
    );

    expect(askQuestion(network, 'en', 'line 2 timetable').choiceLabels).toEqual(['B2', 'N2']);
  });
});

describe('journeys', () => {
  it('adds the direct trip when a change arrives sooner', () => {
    const network = createNetwork(
      { stops: { Zoo: 0, Quay: 90 } },
      { stops: { Zoo: 0, Mill: 10 } },
      { stops: { Mill: 0, Quay: 10 }, bands: [['07:15', '22:15', 60]] },
    );

    expect(getAnswer(network, 'zoo to quay')).toBe(
      'Take L2 at 11:00 from Zoo.\nChange at Mill (11:10) to L3 at 11:15.\nGet off at Quay at 11:25.\n\n' +
        'Or take L1 at 11:00 from Zoo. Get off at Quay at 12:30.',
    );
  });

  it('offers no departure where the direction allows no pickup', () => {
    const extract = createExtract(
      createNetwork({ stops: { Zoo: 0, Mill: 5, Quay: 10 }, isOneWay: true }),
    );
    extract.lines[0]!.directions[0]!.noPickupStopIndexes = [1];

    const { answer } = answerQuestion(
      { question: 'next bus from the mill', locale: 'en', extract },
      NOW_MS,
    );

    expect(answer).toBe('I found no shuttle from Mill for the rest of today or tomorrow.');
  });

  it('does not recommend a line on a day without its service', () => {
    const extract = createExtract(createNetwork({ stops: { Zoo: 0, Quay: 10 } }));
    extract.serviceDays = extract.serviceDays.filter(({ date }) => date === '2026-11-02');

    const { answer } = answerQuestion(
      { question: 'which line to the quay tomorrow', locale: 'en', extract },
      NOW_MS,
    );

    expect(answer).toBe('I found no shuttle to Quay tomorrow.');
  });
});

describe('the reply', () => {
  it('names a word that it skipped', () => {
    expect(getAnswer(COAST_NETWORK, 'blorp, next bus from the airport')).toMatch(
      /^I didn’t understand “blorp”/,
    );
  });

  it('keeps the day, the time and the other stop in each choice', () => {
    expect(askQuestion(COAST_NETWORK, 'en', 'market to the beach tomorrow by 3pm').choices).toEqual(
      [
        'Next shuttle from Central Market to West Beach tomorrow arriving by 15:00?',
        'Next shuttle from Central Market to East Beach tomorrow arriving by 15:00?',
      ],
    );
  });

  it('does not offer a line that has no trip', () => {
    const extract = createExtract(COAST_NETWORK);
    extract.serviceDays = extract.serviceDays.filter(({ lineId }) => lineId !== 'L2');

    const reply = answerQuestion({ question: 'Line timetable', locale: 'en', extract }, NOW_MS);

    expect(reply.choiceLabels).toEqual(['L1', 'L3', 'L4']);
  });

  it('links to both lines of a journey with a change', () => {
    expect(askQuestion(COAST_NETWORK, 'en', 'main gate to the pool').links).toEqual([
      { type: 'line', lineId: 'L1', directionId: 'L1-out' },
      { type: 'line', lineId: 'L3', directionId: 'L3-out' },
    ]);
  });

  it('names the lines that it needs when the extract has no service days', () => {
    const extract = { ...createExtract(COAST_NETWORK), serviceDays: [] };

    const reply = answerQuestion({ question: 'arena to the pool', locale: 'en', extract }, NOW_MS);

    expect(reply).toEqual({ answer: null, requiredLineIds: ['L1', 'L3'] });
  });

  it('is a text or null for any mixture of known words', () => {
    const words = [...new Set(coastSet.cases.flatMap(([, question]) => question.split(' ')))];
    const wordArbitrary = fc.constantFrom(
      ...words,
      'constructor',
      '99999999999h',
      'in 99999999999999 min',
      '😀',
    );

    fc.assert(
      fc.property(fc.array(wordArbitrary, { maxLength: 8 }), (questionWords) => {
        expect(getAnswer(COAST_NETWORK, questionWords.join(' ')) ?? 'null').not.toMatch(
          /^$|undefined|NaN/,
        );
      }),
      { seed: 20261102, numRuns: 400 },
    );
  });
});
