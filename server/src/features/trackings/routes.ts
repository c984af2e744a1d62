import type { AppContext } from '../../context';
import type { Route } from '../../http/endpoint';

export function createTrackingRoutes(_context: AppContext): Route[] {
  return [];
}
