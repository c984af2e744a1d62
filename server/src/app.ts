import express, { type Express, type RequestHandler } from 'express';
import { xContentTypeOptions } from 'helmet';

import type { AppContext } from './context';
import { createAirportRoutes } from './features/airport/routes';
import { createAssistantRoutes } from './features/assistant/routes';
import { createAuthRoutes } from './features/auth/routes';
import { createFeedRoutes } from './features/feed/routes';
import { createHealthRoutes } from './features/health/routes';
import { createTrackingRoutes } from './features/trackings/routes';
import { createVehicleRoutes } from './features/vehicles/routes';
import { createErrorHandler } from './http/errorHandler';
import { NOT_FOUND, ProblemError } from './http/problems';
import { createRequestObserver } from './http/requestObserver';
import { registerRoutes } from './http/router';

/** `middleware` runs before the routes. */
export function createApp(context: AppContext, middleware: RequestHandler[] = []): Express {
  const app = express();
  app.set('trust proxy', context.config.TRUST_PROXY);
  app.disable('x-powered-by');
  app.disable('etag');

  // Riders poll on metered connections, so headers that only protect HTML pages are left out.
  app.use(xContentTypeOptions(), createRequestObserver(context), ...middleware);
  app.use((_request, response, next) => {
    // The app derives "now" from this header.
    response.setHeader('Date', new Date(context.clock.getNowMs()).toUTCString());
    // Keeps responses out of the phone's HTTP cache, which sign-out does not wipe.
    response.setHeader('Cache-Control', 'no-store');
    next();
  });

  registerRoutes(app, context, [
    ...createVehicleRoutes(context),
    ...createFeedRoutes(context),
    ...createAuthRoutes(context),
    ...createTrackingRoutes(context),
    ...createAssistantRoutes(context),
    ...createAirportRoutes(context),
    ...createHealthRoutes(context),
  ]);
  app.use((_request, _response, next) => next(new ProblemError(NOT_FOUND)));
  app.use(createErrorHandler(context.logger));
  return app;
}
