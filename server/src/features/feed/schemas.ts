import type { Direction, Line, Notice, ServiceDay, Stop, Venue } from '@tukki/transit';
import { z } from 'zod';

import { defineEndpoint } from '../../http/endpoint';
import {
  coordinatesShape,
  dateSchema,
  dateTimeSchema,
  idSchema,
  serviceTimeSchema,
  stopIndexSchema,
} from '../../http/fieldSchemas';

const minutesSchema = z.number().min(0);

export const venueSchema = z
  .object({ id: idSchema, name_fr: z.string(), name_en: z.string() })
  .meta({ id: 'Venue' }) satisfies z.ZodType<Venue>;

export const stopSchema = z
  .object({ ...venueSchema.shape, ...coordinatesShape, venueId: idSchema.nullable() })
  .meta({ id: 'Stop' }) satisfies z.ZodType<Stop>;

export const directionSchema = z
  .object({
    id: idSchema,
    lineId: idSchema,
    headsign: z.string(),
    stopIds: z.array(idSchema).min(2),
    shape: z.string().optional().meta({ description: 'Encoded polyline, precision 5' }),
    noPickupStopIndexes: z.array(stopIndexSchema).optional(),
    noDropOffStopIndexes: z.array(stopIndexSchema).optional(),
  })
  .meta({ id: 'Direction' }) satisfies z.ZodType<Direction>;

export const lineSchema = z
  .object({
    id: idSchema,
    name: z.string(),
    shortName: z.string(),
    colour: z.string().regex(/^#[0-9A-Fa-f]{6}$/),
    directions: z.array(directionSchema),
    venueIds: z.array(idSchema),
    isGeolocated: z.boolean(),
  })
  .meta({ id: 'Line' }) satisfies z.ZodType<Line>;

export const serviceDaySchema = z
  .object({
    lineId: idSchema,
    directionId: idSchema,
    date: dateSchema,
    firstDeparture: serviceTimeSchema,
    lastDeparture: serviceTimeSchema,
    headwayMin: minutesSchema,
    tripDurationMin: minutesSchema,
    stopOffsetsMin: z.array(minutesSchema).min(2),
  })
  .meta({ id: 'ServiceDay' }) satisfies z.ZodType<ServiceDay>;

export const FAQ_CATEGORIES = ['shuttles', 'alerts', 'delays', 'lost_property'] as const;

const faqEntrySchema = z
  .object({
    id: idSchema,
    category: z.enum(FAQ_CATEGORIES),
    question_fr: z.string(),
    question_en: z.string(),
    answer_fr: z.string(),
    answer_en: z.string(),
  })
  .meta({ id: 'FaqEntry', description: 'Answers are Markdown' });

const noticeSchema = z
  .object({
    id: idSchema,
    text_fr: z.string(),
    text_en: z.string(),
    validUntil: dateTimeSchema,
    lineIds: z.array(idSchema).meta({ description: 'Empty for the whole network' }),
  })
  .meta({ id: 'Notice' }) satisfies z.ZodType<Notice>;

const feedSchema = z
  .object({
    lines: z.array(lineSchema),
    stops: z.array(stopSchema),
    venues: z.array(venueSchema),
    serviceDays: z.array(serviceDaySchema),
    faqEntries: z.array(faqEntrySchema),
    notices: z.array(noticeSchema),
  })
  .meta({ id: 'Feed' });

export type FaqEntry = z.infer<typeof faqEntrySchema>;
export type Feed = z.infer<typeof feedSchema>;

export const FEED_ENDPOINTS = {
  getFeed: defineEndpoint({
    operationId: 'getFeed',
    summary: 'Get the timetable from yesterday to 7 days ahead, the FAQ and the valid notices',
    method: 'get',
    path: '/feed',
    credential: 'session',
    response: feedSchema,
    isConditional: true,
  }),
};
