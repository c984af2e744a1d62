/** Stacking order of the map's polylines and markers. */
export const MAP_LAYERS = {
  route: 1,
  walk: 2,
  compactBus: 3,
  stop: 4,
  riderPosition: 5,
  bus: 6,
  highlightedStop: 7,
} as const;

/** Marker text grows less than other text, or markers would hide the map. */
export const MARKER_MAX_FONT_SCALE = 1.2;
