import { LEAD_MINUTES_OPTIONS, type Tracking } from '@tukki/transit';
import { z } from 'zod';

import { defineEndpoint } from '../../http/endpoint';
import {
  dateTimeSchema,
  idSchema,
  localeSchema,
  stopIndexSchema,
  uuidParamsSchema,
} from '../../http/fieldSchemas';
import { defineProblem, NOT_FOUND } from '../../http/problems';
import { PLATFORMS } from '../push/messages';

export const TRACKING_LIMIT_REACHED = defineProblem(
  409,
  'tracking_limit_reached',
  'The session already has the maximum number of trackings',
);
export const PUSH_UNAVAILABLE = defineProblem(
  422,
  'push_unavailable',
  'The server has no push credentials for the platform',
);

export const NOTHING_TO_TRACK = defineProblem(
  422,
  'nothing_to_track',
  'The stop or trip is not in the timetable, the bus has left, or none is due soon enough',
);
export const TRACKING_ID_TAKEN = defineProblem(
  409,
  'tracking_id_taken',
  'The id belongs to a tracking of another session',
);

const WRITE_RATE_LIMIT = { requestCount: 60, windowSeconds: 60 };

const pushTokenSchema = z.string().regex(/^[\w:.-]{1,1024}$/);

const targetShape = {
  id: z.guid(),
  type: z.enum(['bus', 'line']),
  lineId: idSchema,
  directionId: idSchema,
  vehicleId: idSchema.nullable(),
  stopId: idSchema,
  stopIndex: stopIndexSchema,
  leadMin: z
    .int()
    .min(1)
    .max(Math.max(...LEAD_MINUTES_OPTIONS)),
};

const trackingSchema = z
  .object({
    ...targetShape,
    state: z.enum(['active', 'alerted', 'ended']),
    startedAt: dateTimeSchema,
    plannedDepartureAt: dateTimeSchema.nullable(),
    alertedAt: dateTimeSchema.nullable(),
  })
  .meta({ id: 'Tracking' }) satisfies z.ZodType<Tracking>;

const trackingRequestSchema = z
  .object({
    ...targetShape,
    locale: localeSchema,
    platform: z.enum(PLATFORMS),
    pushToken: pushTokenSchema,
    liveActivityToken: pushTokenSchema.nullish(),
    plannedDepartureAt: dateTimeSchema.nullish(),
    alertedAt: dateTimeSchema.nullish(),
  })
  .meta({ id: 'TrackingRequest' });
export type TrackingRequest = z.infer<typeof trackingRequestSchema>;

export const TRACKING_ENDPOINTS = {
  startTracking: defineEndpoint({
    operationId: 'startTracking',
    summary: 'Start a tracking; idempotent on `id`',
    method: 'post',
    path: '/trackings',
    credential: 'session',
    body: trackingRequestSchema,
    rateLimit: WRITE_RATE_LIMIT,
    response: trackingSchema,
    problems: [TRACKING_LIMIT_REACHED, TRACKING_ID_TAKEN, PUSH_UNAVAILABLE, NOTHING_TO_TRACK],
  }),
  getTrackings: defineEndpoint({
    operationId: 'getTrackings',
    summary: "Get the session's trackings",
    method: 'get',
    path: '/trackings',
    credential: 'session',
    response: z.array(trackingSchema),
  }),
  updateTracking: defineEndpoint({
    operationId: 'updateTracking',
    summary: 'Replace the push tokens of a tracking',
    method: 'patch',
    path: '/trackings/{id}',
    credential: 'session',
    params: uuidParamsSchema,
    body: z
      .object({ pushToken: pushTokenSchema, liveActivityToken: pushTokenSchema })
      .partial()
      .meta({ id: 'TrackingTokens' }),
    rateLimit: WRITE_RATE_LIMIT,
    problems: [NOT_FOUND],
  }),
  stopTracking: defineEndpoint({
    operationId: 'stopTracking',
    summary: 'End a tracking; idempotent',
    method: 'delete',
    path: '/trackings/{id}',
    credential: 'session',
    params: uuidParamsSchema,
    rateLimit: WRITE_RATE_LIMIT,
  }),
};
