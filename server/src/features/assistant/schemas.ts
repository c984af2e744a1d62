import { z } from 'zod';

import { findExtractError } from './extractLimits';
import { defineEndpoint } from '../../http/endpoint';
import { idSchema, localeSchema } from '../../http/fieldSchemas';
import { defineProblem } from '../../http/problems';
import {
  directionSchema,
  lineSchema,
  serviceDaySchema,
  stopSchema,
  venueSchema,
} from '../feed/schemas';

const MAX_QUESTION_LENGTH = 500;

export const EXTRACT_TOO_COMPLEX = defineProblem(
  422,
  'extract_too_complex',
  'Searching the extract took too long',
);

const extractSchema = z
  .object({
    lines: z.array(
      z.object({ ...lineSchema.shape, directions: z.array(directionSchema.omit({ shape: true })) }),
    ),
    stops: z.array(stopSchema.omit({ lat: true, lon: true })),
    venues: z.array(venueSchema),
    serviceDays: z.array(serviceDaySchema),
  })
  .superRefine((extract, context) => {
    const message = findExtractError(extract);
    if (message) context.addIssue({ code: 'custom', message });
  })
  .meta({ id: 'TimetableExtract' });

const requestSchema = z
  .object({
    question: z.string().min(1).max(MAX_QUESTION_LENGTH),
    locale: localeSchema,
    extract: extractSchema,
  })
  .meta({ id: 'AssistantRequest' });

const linkSchema = z
  .discriminatedUnion('type', [
    z.object({ type: z.literal('line'), lineId: idSchema, directionId: idSchema }),
    z.object({ type: z.literal('stop'), stopId: idSchema }),
  ])
  .meta({ id: 'AssistantLink' });

const replySchema = z
  .object({
    answer: z
      .string()
      .nullable()
      .meta({ description: 'Plain text; null when the extract cannot answer' }),
    links: z.array(linkSchema).optional(),
    choices: z
      .array(z.string())
      .optional()
      .meta({ description: 'Complete questions to send next' }),
    choiceLabels: z
      .array(z.string())
      .optional()
      .meta({ description: 'A short label for each of `choices`' }),
    followUpTemplate: z.string().optional().meta({
      description:
        'The question to send when the rider replies with a name, which replaces `{name}`',
    }),
    requiredLineIds: z.array(idSchema).optional().meta({
      description:
        'Given when `serviceDays` is empty: the lines whose service days the answer needs',
    }),
  })
  .meta({ id: 'AssistantReply' });

export type AssistantRequest = z.infer<typeof requestSchema>;
export type AssistantLink = z.infer<typeof linkSchema>;
export type AssistantReply = z.infer<typeof replySchema>;

export const ASSISTANT_ENDPOINTS = {
  askAssistant: defineEndpoint({
    operationId: 'askAssistant',
    summary: 'Answer a question from a timetable extract',
    method: 'post',
    path: '/assistant',
    credential: 'session',
    body: requestSchema,
    maxBodyBytes: 512 * 1024,
    rateLimit: { requestCount: 60, windowSeconds: 60 },
    computeMsPerMinute: 6000,
    response: replySchema,
    problems: [EXTRACT_TOO_COMPLEX],
  }),
};
