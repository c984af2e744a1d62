import { getTripList, getTripsBetween, MS_PER_SECOND, type Line } from '@tukki/transit';
import { Gauge } from 'prom-client';

import { selectNewestReportTimes } from './queries';
import type { AppContext } from '../../context';

/** A line that has no trip on the road is left out, so the gauge can be alerted on at any hour. */
export function registerPositionAgeMetric(context: AppContext): void {
  const { database, feedStore, clock, logger, metricsRegistry } = context;

  async function setPositionAges(gauge: Gauge<'line_id'>): Promise<void> {
    const timetable = await feedStore.getTimetable();
    const reportTimes = await selectNewestReportTimes(database);
    const nowMs = clock.getNowMs();
    const isInService = ({ directions }: Line): boolean =>
      directions.some(({ id }) => {
        const tripList = getTripList(timetable, id);
        return getTripsBetween(tripList, nowMs - tripList.maxDurationMs, nowMs).length > 0;
      });
    for (const { id } of timetable.lines.filter((line) => line.isGeolocated && isInService(line))) {
      const reportedAtMs = reportTimes.get(id)?.getTime() ?? -Infinity;
      gauge.set({ line_id: id }, (nowMs - reportedAtMs) / MS_PER_SECOND);
    }
  }

  new Gauge({
    name: 'tukki_position_age_seconds',
    help: 'Age of the newest position of each geolocated line in service',
    labelNames: ['line_id'],
    registers: [metricsRegistry],
    async collect() {
      this.reset();
      // The other metrics matter most during a database outage, so the scrape must not fail.
      await setPositionAges(this).catch((error) => logger.warn({ err: error }, 'metric failed'));
    },
  });
}
