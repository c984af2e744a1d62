import type { TimetableExtract } from '@/models/chat';
import { parseEventTime } from '@/packages/transit/src/testing/fixtures';
import { createTestFeed } from '@/testing/feed';

import { askWithinLimit, createExtract } from './assistantExtract';

const getDates = (extract: TimetableExtract) => extract.serviceDays.map(({ date }) => date);

describe('createExtract', () => {
  const dates = ['2026-11-02', '2026-11-03', '2026-11-04', '2026-11-05'];
  const feed = createTestFeed([
    { shape: '_p~iF~ps|U', services: dates.map((date) => ({ date, lastDeparture: '24:30' })) },
  ]);

  it('covers today and tomorrow', () => {
    expect(getDates(createExtract(feed, parseEventTime('10:00')))).toEqual([
      '2026-11-03',
      '2026-11-04',
    ]);
  });

  it("keeps yesterday's service until its last trip has arrived", () => {
    expect(getDates(createExtract(feed, parseEventTime('00:45')))).toEqual([
      '2026-11-02',
      '2026-11-03',
      '2026-11-04',
    ]);
  });

  it('holds no coordinates, shapes, FAQ entries or notices', () => {
    const json = JSON.stringify(createExtract(feed, parseEventTime('10:00')));

    expect(json).not.toMatch(/"(lat|lon|shape|faqEntries|notices)"/);
  });
});

describe('askWithinLimit', () => {
  const createLargeExtract = (lineCount: number, bandCount: number) => {
    const services = Array.from({ length: bandCount }, () => ({}));
    const lines = Array.from({ length: lineCount }, (_, index) => ({
      lineId: `L${index}`,
      services,
    }));
    return createExtract(createTestFeed(lines), parseEventTime('10:00'));
  };
  const createServer = () =>
    jest.fn(async ({ serviceDays }: TimetableExtract) =>
      serviceDays.length === 0 ? { answer: null, requiredLineIds: ['L0'] } : { answer: 'Take L0.' },
    );
  const getSentSizes = (server: ReturnType<typeof createServer>) =>
    server.mock.calls.map(([{ lines, serviceDays }]) => [lines.length, serviceDays.length]);

  it('sends an extract that fits in one request', async () => {
    const server = createServer();

    await askWithinLimit(createLargeExtract(40, 10), server);

    expect(getSentSizes(server)).toEqual([[40, 400]]);
  });

  it('sends a larger one as its names, then the lines that the server requires', async () => {
    const server = createServer();

    await askWithinLimit(createLargeExtract(400, 10), server);

    expect(getSentSizes(server)).toEqual([
      [400, 0],
      [1, 10],
    ]);
  });

  it('gives null rather than an answer from part of a required line', async () => {
    expect(await askWithinLimit(createLargeExtract(1, 4000), createServer())).toEqual({
      answer: null,
    });
  });
});
