import { z } from 'zod';

import { defineEndpoint } from '../../http/endpoint';
import { localeSchema } from '../../http/fieldSchemas';
import {
  directionSchema,
  lineSchema,
  serviceDaySchema,
  stopSchema,
  venueSchema,
} from '../feed/schemas';

const MAX_QUESTION_LENGTH = 500;

const extractSchema = z
  .object({
    lines: z.array(
      z.object({ ...lineSchema.shape, directions: z.array(directionSchema.omit({ shape: true })) }),
    ),
    stops: z.array(stopSchema.omit({ lat: true, lon: true })),
    venues: z.array(venueSchema),
    serviceDays: z.array(serviceDaySchema),
  })
  .meta({ id: 'TimetableExtract' });

export const ASSISTANT_ENDPOINTS = {
  askAssistant: defineEndpoint({
    operationId: 'askAssistant',
    summary: 'Answer a question from a timetable extract',
    method: 'post',
    path: '/assistant',
    credential: 'session',
    body: z
      .object({
        question: z.string().min(1).max(MAX_QUESTION_LENGTH),
        locale: localeSchema,
        extract: extractSchema,
      })
      .meta({ id: 'AssistantRequest' }),
    maxBodyBytes: 512 * 1024,
    rateLimit: { requestCount: 60, windowSeconds: 60 },
    response: z
      .object({ answer: z.string().nullable(), choices: z.array(z.string()).optional() })
      .meta({ id: 'AssistantReply' }),
  }),
};
