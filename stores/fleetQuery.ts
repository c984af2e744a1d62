import type { QueryFunctionContext, UseQueryOptions } from '@tanstack/react-query';
import { MS_PER_MINUTE, MS_PER_SECOND, type SegmentTimes } from '@tukki/transit';

import type { TaggedBody } from '@/services/api/conditionalGet';
import { hasErrorKind } from '@/services/api/errors';
import { fetchSegmentTimes, fetchVehicles } from '@/services/api/vehicles';

import { applyFleetPoll } from './fleetStore';
import { queryClient } from './queryClient';

const POLL_INTERVAL_MS = 20 * MS_PER_SECOND;
/** A screen that gains focus polls at once unless the last poll is more recent than this. */
const POLL_STALE_TIME_MS = 10 * MS_PER_SECOND;
const SEGMENT_TIMES_MAX_AGE_MS = 5 * MS_PER_MINUTE;

/** When a refresh fails, the previous times stay in use and the next poll tries again. */
async function loadSegmentTimes(lineId: string | null): Promise<SegmentTimes> {
  const queryKey = ['segmentTimes', lineId];
  const cached = queryClient.getQueryData<TaggedBody<SegmentTimes>>(queryKey);
  try {
    const { body } = await queryClient.fetchQuery({
      queryKey,
      queryFn: () => fetchSegmentTimes(lineId, cached),
      staleTime: SEGMENT_TIMES_MAX_AGE_MS,
      gcTime: Infinity,
    });
    return body;
  } catch (error) {
    if (!cached) throw error;
    return cached.body;
  }
}

/** Polls `lineId`, or every line when it is null, into `useFleetStore`. The query holds no data. */
export function createFleetQuery(lineId: string | null): UseQueryOptions<null> {
  return {
    queryKey: ['fleet', lineId],
    async queryFn({ signal }: QueryFunctionContext) {
      // Applied together: without its segment times a motorway ETA would be three times too long.
      const [vehicles, segmentTimes] = await Promise.all([
        fetchVehicles(lineId, signal),
        loadSegmentTimes(lineId),
      ]);
      applyFleetPoll(lineId, { vehicles, segmentTimes });
      return null;
    },
    staleTime: POLL_STALE_TIME_MS,
    refetchInterval: ({ state }) => !hasErrorKind(state.error, 'client') && POLL_INTERVAL_MS,
  };
}
