/** Many feeds give each side of the road its own stop. Within this distance, two stops are a pair. */
export const MAX_PLATFORM_DISTANCE_METERS = 150;
