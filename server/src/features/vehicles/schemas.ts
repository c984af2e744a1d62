import type { SegmentTimes, VehiclePosition } from '@tukki/transit';
import { z } from 'zod';

import { defineEndpoint } from '../../http/endpoint';
import {
  coordinatesShape,
  dateTimeSchema,
  idSchema,
  stopIndexSchema,
} from '../../http/fieldSchemas';

const MAX_POSITION_COUNT = 5000;

export const positionReportSchema = z.object({
  vehicleId: idSchema,
  lineId: idSchema,
  directionId: idSchema,
  ...coordinatesShape,
  timestamp: dateTimeSchema,
  nextStopId: idSchema.nullish(),
});

const vehiclePositionSchema = positionReportSchema
  .extend({
    nextStopId: idSchema,
    nextStopIndex: stopIndexSchema,
    distanceMeters: z.number(),
    tripStartAt: dateTimeSchema.nullable(),
    offRouteSince: dateTimeSchema.optional(),
    completedTrip: z.object({ directionId: idSchema, tripStartAt: dateTimeSchema }).optional(),
  })
  .meta({ id: 'VehiclePosition' }) satisfies z.ZodType<VehiclePosition>;

const segmentTimesSchema = z.record(z.string(), z.array(z.number().nullable())).meta({
  id: 'SegmentTimes',
  description: 'By direction id, the seconds from each stop to the next; null where unmeasured',
}) satisfies z.ZodType<SegmentTimes>;

const rejectionSchema = z.object({
  index: z.int(),
  code: z.enum(['invalid_position', 'unknown_line', 'unknown_direction', 'future_timestamp']),
  detail: z.string(),
});
export type Rejection = z.infer<typeof rejectionSchema>;

const ingestResultSchema = z
  .object({ acceptedCount: z.int(), rejected: z.array(rejectionSchema) })
  .meta({ id: 'PositionReportResult' });
export type IngestResult = z.infer<typeof ingestResultSchema>;

const lineQuerySchema = z.object({ lineId: idSchema.optional() });

export const VEHICLE_ENDPOINTS = {
  getVehicles: defineEndpoint({
    operationId: 'getVehicles',
    summary: "Get each vehicle's newest position",
    method: 'get',
    path: '/vehicles',
    credential: 'session',
    query: lineQuerySchema,
    response: z.array(vehiclePositionSchema),
  }),
  getSegmentTimes: defineEndpoint({
    operationId: 'getSegmentTimes',
    summary: 'Get the measured travel times between stops',
    method: 'get',
    path: '/segment-times',
    credential: 'session',
    query: lineQuerySchema,
    response: segmentTimesSchema,
    isConditional: true,
  }),
  reportPositions: defineEndpoint({
    operationId: 'reportPositions',
    summary: 'Report positions; valid rows are kept and the others are listed by index',
    method: 'post',
    path: '/operations/vehicle-positions',
    credential: 'operations',
    body: z.object({
      // The handler validates each row, so that an invalid one does not fail the request.
      positions: z
        .array(z.unknown().meta(z.toJSONSchema(positionReportSchema, { target: 'openapi-3.0' })))
        .max(MAX_POSITION_COUNT),
    }),
    maxBodyBytes: 2 * 1024 * 1024,
    response: ingestResultSchema,
  }),
};
