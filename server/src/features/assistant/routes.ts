import type { AppContext } from '../../context';
import type { Route } from '../../http/endpoint';

export function createAssistantRoutes(_context: AppContext): Route[] {
  return [];
}
