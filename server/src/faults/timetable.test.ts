import { addDays, getEventDate, type TimetableData } from '@tukki/transit';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { expect, it, onTestFinished } from 'vitest';

import { createClient, FAULT_TEST_OPTIONS, startCluster } from './testing/cluster';
import { runImport } from '../features/importers/runImport';
import { importTimetable } from '../features/importers/timetable/importTimetable';
import { useTestDatabase } from '../testing/testDatabase';

const testDatabase = useTestDatabase();

/** Replaces the timetable with one line, whose stops and direction are named after it. */
async function publishLine(lineId: string) {
  const directory = await mkdtemp(path.join(tmpdir(), 'tukki-timetable-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  const date = addDays(getEventDate(Date.now()), 1);
  const files = {
    'venues.csv': 'id,name_fr,name_en\nV1,Arène,Arena',
    'stops.csv': `id,name_fr,name_en,lat,lon,venue_id\n${lineId}A,A,A,14.7,-17.2,\n${lineId}B,B,B,14.73,-17.2,V1`,
    'lines.csv': `id,name,colour,is_geolocated\n${lineId},Line,#0E6B5A,yes`,
    'directions.csv': `id,line_id,headsign,stop_ids,stop_offsets_min\n${lineId}-out,${lineId},B,${lineId}A|${lineId}B,0|11`,
    'service_days.csv': `direction_id,start_date,end_date,first_departure,last_departure,headway_min\n${lineId}-out,${date},${date},07:00,22:00,20`,
  };
  for (const [name, text] of Object.entries(files))
    await writeFile(path.join(directory, name), text);
  const options = {
    database: testDatabase.database,
    accreditationHashKey: '',
    nowMs: Date.now(),
    reportProgress: () => {},
  };
  await runImport(options, (context) => importTimetable(directory, context));
}

function summarizeFeed({ lines, stops, serviceDays }: TimetableData) {
  return [
    ...lines.map(({ id }) => id),
    ...stops.map(({ id }) => id),
    ...serviceDays.map(({ directionId }) => directionId),
  ].join(' ');
}

/** Reads `/feed` and `/vehicles` without pause through each client, until `stop`. */
function startReaders(clients: ReturnType<typeof createClient>[]) {
  const summaries = new Set<string>();
  let isStopped = false;
  const completion = Promise.all(
    clients.map(async (client) => {
      while (!isStopped) {
        summaries.add(summarizeFeed((await client.get('/feed').expect(200)).body));
        await client.get('/vehicles').expect(200);
      }
    }),
  );
  function stop() {
    isStopped = true;
    return completion;
  }
  return { summaries, stop };
}

it(
  'publishes timetables under load and ends the trackings of the removed line',
  FAULT_TEST_OPTIONS,
  async () => {
    const cluster = await startCluster(testDatabase);
    const servers = await cluster.startTwoProcesses();
    const ids = await cluster.startTrackings(servers[0], 10);
    const token = await cluster.signIn(servers[0], 'READER01');
    const readers = startReaders(
      [...servers, ...servers].map((server) => createClient(server, token)),
    );
    await expect.poll(() => readers.summaries.size).toBe(1);

    for (const lineId of ['L2', 'L3', 'L4']) {
      await publishLine(lineId);
      await expect.poll(() => [...readers.summaries].join()).toContain(lineId);
    }
    await expect.poll(() => cluster.getDeliveredIds('end')).toEqual(ids);
    await cluster.waitUntilQueueEmpty();
    await readers.stop();

    expect([...readers.summaries]).toEqual([
      'L1 S1 S2 S3 L1-out',
      'L2 L2A L2B L2-out',
      'L3 L3A L3B L3-out',
      'L4 L4A L4B L4-out',
    ]);
    expect(cluster.getDeliveredIds('removed')).toEqual(ids);
  },
);
