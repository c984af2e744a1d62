import type { AppContext } from '../../context';
import type { Route } from '../../http/endpoint';

export function createVehicleRoutes(_context: AppContext): Route[] {
  return [];
}
