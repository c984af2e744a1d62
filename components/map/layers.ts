/** Stacking order of the map's polylines and markers. */
export const MAP_LAYERS = {
  routeOutline: 1,
  route: 2,
  raisedRoute: 3,
  walk: 4,
  // On Android every marker takes the taps on it, so the passive one is lowest.
  riderPosition: 5,
  loweredBus: 6,
  stop: 7,
  highlightedStop: 8,
  bus: 9,
} as const;

/** Text over the map grows less than other text, or it would hide the map. */
export const MAP_MAX_FONT_SCALE = 1.2;
