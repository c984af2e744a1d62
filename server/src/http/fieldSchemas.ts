import { z } from 'zod';

export const MAX_ID_LENGTH = 200;

/** PostgreSQL rejects NUL, and in JSON also unpaired surrogates. */
const UNSTORABLE_CHARACTER_PATTERN = /[\p{Cc}\p{Cs}]/u;

export const idSchema = z
  .string()
  .min(1)
  .max(MAX_ID_LENGTH)
  .refine((id) => !UNSTORABLE_CHARACTER_PATTERN.test(id), 'Must not contain control characters');

/** PostgreSQL has no year 0, and an offset can carry year 9999 into five digits. */
export const dateTimeSchema = z.iso
  .datetime({ offset: true })
  .refine((dateTime) => /^(19|2)/.test(dateTime), 'The year must be from 1900 to 2999');

export const dateSchema = z.iso.date();

export const serviceTimeSchema = z
  .string()
  .regex(/^\d{2}:[0-5]\d(:[0-5]\d)?$/)
  .meta({ description: '`HH:MM` or `HH:MM:SS` in event time; may pass 24:00' });

export const localeSchema = z.enum(['fr', 'en']);

export const stopIndexSchema = z.int().min(0).max(9999);

export const coordinatesShape = {
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
};

export const uuidParamsSchema = z.object({ id: z.guid() });
