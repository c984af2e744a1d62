import type { Feed } from '@/models/feed';
import { createTestTimetable } from '@/packages/transit/src/testing/fixtures';

/** Takes the arguments of `createTestTimetable`. The default is L1, 07:00 to 22:00 every 20 min. */
export function createTestFeed(...fixtures: Parameters<typeof createTestTimetable>): Feed {
  const { lines, stops, venues, serviceDays } = createTestTimetable(...fixtures);
  return { lines, stops, venues, serviceDays, faqEntries: [], notices: [] };
}
