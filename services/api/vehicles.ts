import type { SegmentTimes, VehiclePosition } from '@tukki/transit';

import { apiClient } from './client';
import { fetchIfModified, type TaggedBody } from './conditionalGet';
import { ApiError } from './errors';

const VEHICLES_URL = '/vehicles';

/** Returns the vehicles of `lineId`, or of every line when it is null. */
export async function fetchVehicles(
  lineId: string | null,
  signal: AbortSignal,
): Promise<VehiclePosition[]> {
  const { data } = await apiClient.get<VehiclePosition[]>(VEHICLES_URL, {
    params: { lineId },
    signal,
  });
  if (!Array.isArray(data)) throw new ApiError('invalid_response', VEHICLES_URL);
  return data;
}

/** Returns the measured segment times of `lineId`, or of every line when it is null. */
export function fetchSegmentTimes(
  lineId: string | null,
  cached: TaggedBody<SegmentTimes> | undefined,
): Promise<TaggedBody<SegmentTimes>> {
  return fetchIfModified('/segment-times', cached, { params: { lineId } });
}
