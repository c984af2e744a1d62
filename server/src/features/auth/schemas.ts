import { ACCREDITATION_NUMBER_PATTERN } from '@tukki/transit';
import { z } from 'zod';

import { defineEndpoint } from '../../http/endpoint';
import { dateTimeSchema } from '../../http/fieldSchemas';
import { DATABASE_UNAVAILABLE, defineProblem, RATE_LIMITED } from '../../http/problems';

export const UNKNOWN_ACCREDITATION = defineProblem(
  401,
  'unknown_accreditation',
  'The accreditation number is unknown or revoked',
);

export const AUTH_ENDPOINTS = {
  signIn: defineEndpoint({
    operationId: 'signIn',
    summary: 'Exchange an accreditation number for a session token',
    method: 'post',
    path: '/auth/accreditation',
    credential: 'none',
    body: z
      .object({ accreditationNumber: z.string().regex(ACCREDITATION_NUMBER_PATTERN) })
      .meta({ id: 'SignInRequest' }),
    response: z
      .object({ token: z.string(), expiresAt: dateTimeSchema })
      .meta({ id: 'SignInResponse' }),
    problems: [UNKNOWN_ACCREDITATION, RATE_LIMITED, DATABASE_UNAVAILABLE],
  }),
  signOut: defineEndpoint({
    operationId: 'signOut',
    summary: 'Revoke the token and end its trackings',
    method: 'delete',
    path: '/auth/session',
    credential: 'session',
  }),
};
