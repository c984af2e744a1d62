import type { Coordinates, Stop } from '@tukki/transit';
import { useCallback, useState } from 'react';

import type { MapBounds, MapViewport } from '@/services/map';
import { fitBounds } from '@/services/mapBounds';

import type { MapNetwork } from './useMapNetwork';

const RIDER_MIN_SPAN_METERS = 1300;
const BUTTON_MARGIN_RATIO = 0.2;
const CLUSTER_MIN_SPAN_METERS = 120;

/** What the camera keeps in view: the rider or else the venues, the filtered line, or nothing. */
type CameraSubject = 'rider' | 'line' | null;

interface MapCamera {
  bounds: MapBounds;
  /** The visible area at the camera's last rest. */
  viewport: MapBounds;
  followSubject: (subject: CameraSubject) => void;
  zoomToStops: (stops: Stop[]) => void;
  onViewportChange: (viewport: MapViewport) => void;
}

/** Leaves room below `stops` for the buttons that float over the map. */
function fitStops(stops: Stop[]): MapBounds {
  const bounds = fitBounds(stops);
  return { ...bounds, south: bounds.south - (bounds.north - bounds.south) * BUTTON_MARGIN_RATIO };
}

function getSubjectBounds(
  subject: CameraSubject,
  { timetable, stops, walk }: MapNetwork,
  position: Coordinates | null,
): MapBounds {
  if (subject === 'line') return fitStops(stops);
  if (position && walk && walk.walkingMinutes !== null) {
    return fitBounds([position, walk.stop], RIDER_MIN_SPAN_METERS);
  }
  const venueStops = timetable.stops.filter(({ venueId }) => venueId !== null);
  return fitStops(venueStops.length > 0 ? venueStops : timetable.stops);
}

/**
 * Frames the subject again when the nearest stop or the covered height changes, but not on every
 * position fix, and never after the rider has moved the map.
 */
export function useMapCamera(
  network: MapNetwork,
  position: Coordinates | null,
  coveredHeight: number,
): MapCamera {
  const { walk } = network;
  const [subject, setSubject] = useState<CameraSubject>('rider');
  const frameKey = [walk?.stop.id, walk?.walkingMinutes === null, coveredHeight].join();
  const [frame, setFrame] = useState<{ key: string | null; bounds: MapBounds }>(() => ({
    key: frameKey,
    bounds: getSubjectBounds(subject, network, position),
  }));
  const [viewport, setViewport] = useState(frame.bounds);

  if (subject !== null && frame.key !== frameKey) {
    setFrame({ key: frameKey, bounds: getSubjectBounds(subject, network, position) });
  }

  const zoomToStops = useCallback((stops: Stop[]) => {
    setSubject(null);
    setFrame({ key: null, bounds: fitBounds(stops, CLUSTER_MIN_SPAN_METERS) });
  }, []);

  return {
    bounds: frame.bounds,
    viewport,
    zoomToStops,
    followSubject(nextSubject) {
      setSubject(nextSubject);
      setFrame({ ...frame, key: null });
    },
    onViewportChange({ bounds, isGesture }) {
      setViewport(bounds);
      if (isGesture) setSubject(null);
    },
  };
}
