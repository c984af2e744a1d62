import { z } from 'zod';

import { defineEndpoint } from '../../http/endpoint';
import { dateSchema, dateTimeSchema, idSchema, serviceTimeSchema } from '../../http/fieldSchemas';
import { defineProblem } from '../../http/problems';

export const AIRPORT_TRIP_NOT_FOUND = defineProblem(
  404,
  'airport_trip_not_found',
  "The id is not that of the rider's current trip",
);

const airportTripSchema = z
  .object({
    id: idSchema.meta({ description: 'Changes whenever the date, time or stop does' }),
    date: dateSchema,
    time: serviceTimeSchema,
    pickupStopId: idSchema,
    confirmed: z.boolean(),
    confirmedAt: dateTimeSchema.nullable(),
  })
  .meta({ id: 'AirportTrip' });

export type AirportTrip = z.infer<typeof airportTripSchema>;

export const AIRPORT_ENDPOINTS = {
  getAirportTrip: defineEndpoint({
    operationId: 'getAirportTrip',
    summary: "Get the rider's airport trip, if there is one",
    method: 'get',
    path: '/airport-trip',
    credential: 'session',
    response: airportTripSchema.optional(),
  }),
  confirmAirportTrip: defineEndpoint({
    operationId: 'confirmAirportTrip',
    summary: 'Confirm the trip; a repeat keeps the first `confirmedAt`',
    method: 'post',
    path: '/airport-trip/{id}/confirm',
    credential: 'session',
    params: z.object({ id: idSchema }),
    rateLimit: { requestCount: 60, windowSeconds: 60 },
    response: airportTripSchema,
    problems: [AIRPORT_TRIP_NOT_FOUND],
  }),
};
