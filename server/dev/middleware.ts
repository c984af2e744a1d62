import cors from 'cors';
import express, { type RequestHandler } from 'express';

import { devTimeSchema, type DevClock } from './devClock';
import { INVALID_REQUEST, ProblemError } from '../src/http/problems';

const PREFLIGHT_MAX_AGE_SECONDS = 7200;

/** Returns CORS for the browser preview, and `PUT /dev/clock` with `{ now }` for tests. */
export function createDevMiddleware(clock: DevClock): RequestHandler[] {
  const clockRouter = express.Router();
  clockRouter.put('/dev/clock', express.json(), async (request, response) => {
    const { data: nowMs } = devTimeSchema.safeParse(request.body?.now);
    if (nowMs === undefined) {
      throw new ProblemError(INVALID_REQUEST, { detail: 'body.now must be an ISO 8601 datetime' });
    }
    await clock.set(nowMs);
    response.status(204).end();
  });

  return [
    cors({ exposedHeaders: ['Date', 'ETag', 'Retry-After'], maxAge: PREFLIGHT_MAX_AGE_SECONDS }),
    clockRouter,
  ];
}
