import { FEED_ENDPOINTS } from './schemas';
import type { AppContext } from '../../context';
import { createRoute, type Route } from '../../http/endpoint';

export function createFeedRoutes({ feedStore }: AppContext): Route[] {
  return [createRoute(FEED_ENDPOINTS.getFeed, feedStore.getBody)];
}
