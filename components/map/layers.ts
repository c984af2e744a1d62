/** Stacking order of the map's polylines and markers. */
export const MAP_LAYERS = {
  routeOutline: 1,
  route: 2,
  raisedRoute: 3,
  walk: 4,
  compactBus: 5,
  stop: 6,
  riderPosition: 7,
  bus: 8,
  highlightedStop: 9,
} as const;

/** Marker text grows less than other text, or markers would hide the map. */
export const MARKER_MAX_FONT_SCALE = 1.2;
