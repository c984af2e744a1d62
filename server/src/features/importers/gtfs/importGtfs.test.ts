import { describe, expect, it } from 'vitest';

import { useTestDatabase } from '../../../testing/testDatabase';
import { createGtfsTripFiles, writeGtfs, writeInputFile } from '../testing/files';
import { createTestCli } from '../testing/testCli';

const cli = createTestCli(useTestDatabase());

async function importFeed(files: Record<string, string>, ...options: string[]) {
  await cli.apply('import-gtfs', writeGtfs(files), ...options);
  const feed = await cli.getFeed();
  return { ...feed, directions: feed.lines.flatMap((line) => line.directions) };
}

function importTrips(callsByTripId: Record<string, string>) {
  return importFeed(createGtfsTripFiles(callsByTripId));
}

describe('times', () => {
  it('turns evenly spaced trips into one service day and keeps the odd trip', async () => {
    const { serviceDays } = await importTrips({
      T3: 'A 07:40, C 07:55',
      T1: 'A 07:00, C 07:15',
      T2: 'A 07:20, C 07:35',
      T4: 'A 08:07, C 08:22',
    });

    expect(serviceDays).toMatchObject([
      { firstDeparture: '07:00', lastDeparture: '07:40', headwayMin: 20 },
      { firstDeparture: '08:07', lastDeparture: '08:07' },
    ]);
  });

  it('keeps the ride times of each trip', async () => {
    const { serviceDays } = await importTrips({ T1: 'A 07:00, C 07:15', T2: 'A 07:20, C 07:45' });

    expect(serviceDays).toMatchObject([{ stopOffsetsMin: [0, 15] }, { stopOffsetsMin: [0, 25] }]);
  });

  it('keeps seconds and times past 24:00', async () => {
    const { serviceDays } = await importTrips({ T1: 'A 24:10:15, C 24:20:45' });

    expect(serviceDays).toMatchObject([
      { date: '2026-11-02', firstDeparture: '24:10:15', stopOffsetsMin: [0, 10.5] },
    ]);
  });

  it('takes departure times, and the arrival time at the last stop, in stop_sequence order', async () => {
    const { serviceDays } = await importFeed({
      'stop_times.txt': `trip_id,stop_id,stop_sequence,arrival_time,departure_time
T1,C,100,7:15:00,7:20:00\nT1,A,5,6:55:00,7:00:00\nT1,B,20,7:04:00,7:06:00`,
    });

    expect(serviceDays).toMatchObject([{ firstDeparture: '07:00', stopOffsetsMin: [0, 6, 15] }]);
  });

  it('interpolates a blank time by distance', async () => {
    const { serviceDays } = await importTrips({ T1: 'A 07:00, B, C 07:20' });

    expect(serviceDays).toMatchObject([{ stopOffsetsMin: [0, 5, 20] }]);
  });

  it('expands frequencies without their end time', async () => {
    const { serviceDays } = await importFeed({
      'frequencies.txt': `trip_id,start_time,end_time,headway_secs
T1,06:00:00,07:00:00,1200\nT1,07:00:00,08:00:00,1200\nT1,09:00:00,09:30:00,624`,
    });

    expect(serviceDays).toMatchObject([
      { firstDeparture: '06:00', lastDeparture: '07:40', headwayMin: 20 },
      { firstDeparture: '09:00', lastDeparture: '09:20:48', headwayMin: 10.4 },
    ]);
  });
});

describe('calendars', () => {
  it('applies weekdays, the inclusive end date and exceptions', async () => {
    const { serviceDays } = await importFeed({
      'calendar.txt': `service_id,monday,tuesday,wednesday,thursday,friday,saturday,sunday,start_date,end_date
MONDAY,1,1,0,0,0,0,0,20261101,20261109`,
      'calendar_dates.txt': 'service_id,date,exception_type\nMONDAY,20261103,2\nMONDAY,20261107,1',
    });

    expect(serviceDays.map(({ date }) => date)).toEqual(['2026-11-02', '2026-11-07', '2026-11-09']);
  });

  it('merges the trips of two services on the dates that they share', async () => {
    const { serviceDays } = await importFeed({
      ...createGtfsTripFiles({ T1: 'A 07:00, C 07:15', T2: 'A 07:30, C 07:45' }),
      'trips.txt': 'trip_id,route_id,service_id\nT1,R1,BASE\nT2,R1,EXTRA',
      'calendar_dates.txt':
        'service_id,date,exception_type\nBASE,20261102,1\nBASE,20261103,1\nEXTRA,20261103,1',
    });

    expect(serviceDays).toMatchObject([
      { date: '2026-11-02', firstDeparture: '07:00', lastDeparture: '07:00' },
      { date: '2026-11-03', firstDeparture: '07:00', lastDeparture: '07:30' },
    ]);
  });
});

describe('directions', () => {
  it('keeps both calls of a loop at its terminus', async () => {
    const { directions } = await importTrips({ T1: 'A 07:00, C 07:15, A 07:30' });

    expect(directions).toMatchObject([{ stopIds: ['A', 'C', 'A'] }]);
  });

  it.each([
    ['B 08:00, C 08:10', 'Arène (dep. Gare)'],
    ['A 08:00, B 08:10', 'Arène (terminus Gare)'],
    ['A 08:00, D 08:10, C 08:20', 'Arène (via Plage)'],
    ['A 08:00, C 08:10', 'Arène (express)'],
  ])('distinguishes the less frequent pattern %s as "%s"', async (calls, expectedHeadsign) => {
    const { directions } = await importTrips({
      T1: calls,
      T2: 'A 07:00, B 07:04, C 07:15',
      T3: 'A 07:20, B 07:24, C 07:35',
    });

    expect(directions.map(({ headsign }) => headsign)).toEqual(['Arène', expectedHeadsign]);
  });

  it("keeps a direction's id when trips are renamed, retimed and added", async () => {
    const before = await importTrips({ T1: 'A 07:00, C 07:15' });

    const after = await importTrips({
      U1: 'C 06:00, A 06:15',
      U2: 'C 06:30, A 06:45',
      U3: 'A 09:00, C 09:25',
    });

    expect(after.directions[1]).toMatchObject({
      id: before.directions[0]!.id,
      stopIds: ['A', 'C'],
    });
  });

  it('marks the stops without pickup or drop-off', async () => {
    const { directions } = await importFeed({
      'stop_times.txt': `trip_id,stop_id,stop_sequence,departure_time,pickup_type,drop_off_type
T1,A,1,7:00:00,0,1\nT1,B,2,7:04:00,0,1\nT1,C,3,7:15:00,1,0\nT1,D,4,7:20:00,1,0`,
    });

    expect(directions).toMatchObject([{ noPickupStopIndexes: [2], noDropOffStopIndexes: [1] }]);
  });

  function importShape(lon: number) {
    return importFeed({
      'trips.txt': 'trip_id,route_id,service_id,shape_id\nT1,R1,MONDAY,P1',
      'shapes.txt': `shape_id,shape_pt_lat,shape_pt_lon,shape_pt_sequence
P1,14.74,${lon},10\nP1,14.70,${lon},9`,
    });
  }

  it('encodes the shape in sequence order', async () => {
    const { directions } = await importShape(-17.2);

    expect(directions[0]!.shape).toBe('_bvxA~j~gB_yF?');
  });

  it('leaves out a shape that misses the stops', async () => {
    const { directions } = await importShape(-17.3);

    expect(directions[0]).not.toHaveProperty('shape');
  });
});

describe('stops and lines', () => {
  it('translates stop names by record id before field value', async () => {
    const { stops } = await importFeed({
      'translations.txt': `table_name,field_name,language,translation,record_id,field_value
stops,stop_name,en-GB,Station,,Gare\nstops,stop_name,en,Arena,C,\nstops,stop_name,en,Ring,,Arène`,
    });

    expect(stops).toMatchObject([
      { name_fr: 'Village', name_en: 'Village' },
      { name_fr: 'Gare', name_en: 'Station' },
      { name_fr: 'Arène', name_en: 'Arena' },
    ]);
  });

  it("links a station's stops to a venue", async () => {
    const venuesFile = writeInputFile('stop_id;venue_id;name_fr;name_en\nHUB;V1;Arène;Arena');

    const { stops } = await importFeed(
      {
        'stops.txt': `stop_id,stop_name,stop_lat,stop_lon,parent_station
A,Village,14.70,-17.2,\nB,Gare,14.71,-17.2,HUB\nC,Arène,14.74,-17.2,HUB\nHUB,Pôle,14.72,-17.2,`,
      },
      '--venues-file',
      venuesFile,
    );

    expect(stops.map(({ venueId }) => venueId)).toEqual([null, 'V1', 'V1']);
  });

  it('takes a line from its route', async () => {
    const { lines } = await importFeed({});

    expect(lines).toMatchObject([
      { id: 'R1', shortName: '1', name: 'Village – Arène', colour: '#C8402B', isGeolocated: false },
    ]);
  });

  it.each(['R1', 'all'])('marks lines with --geolocated-line-ids %s', async (ids) => {
    const { lines } = await importFeed({}, '--geolocated-line-ids', ids);

    expect(lines).toMatchObject([{ isGeolocated: true }]);
  });
});
