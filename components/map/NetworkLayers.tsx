import type { Coordinates, Stop } from '@tukki/transit';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { clusterStops } from '@/hooks/map/clusterStops';
import type { MapBus } from '@/hooks/map/mapBuses';
import type { MapNetwork } from '@/hooks/map/useMapNetwork';
import { useFormatter } from '@/hooks/useFormatter';
import { joinSpoken } from '@/locales/text';
import type { MapBounds } from '@/services/map';
import { getBoundsSize, isInBounds, scaleBounds } from '@/services/mapBounds';

import { BusMarker } from './BusMarker';
import { HighlightedStopMarker } from './HighlightedStopMarker';
import { RiderPosition } from './RiderPosition';
import { RouteLines } from './RouteLines';
import { StopMarker } from './StopMarker';

/** Markers are mounted over an area this much larger than the viewport, ready for a pan. */
const OVERSCAN_FACTOR = 1.6;
/** Beyond this scale the walk's callout would cover the stops around it. */
const MAX_CALLOUT_METERS_PER_POINT = 10;
const COMPACT_BUS_METERS_PER_POINT = 24;

interface NetworkLayersProps {
  network: MapNetwork;
  position: Coordinates | null;
  viewport: MapBounds;
  onStopsPress: (stops: Stop[]) => void;
  onBusPress: (bus: MapBus) => void;
}

/** Rounds the scale to half a zoom level, so that a pan leaves the clusters as they are. */
function getMetersPerPoint(viewport: MapBounds, width: number): number {
  const exactValue = getBoundsSize(viewport).widthMeters / width;
  return 2 ** (Math.round(2 * Math.log2(exactValue)) / 2);
}

/** The routes, and the markers in and around `viewport`. */
export function NetworkLayers({
  network: { timetable, lines, stops, buses, walk, featuredDepartures },
  position,
  viewport,
  onStopsPress,
  onBusPress,
}: NetworkLayersProps): ReactElement {
  const { t } = useTranslation();
  const { formatWalk, getName } = useFormatter();
  const metersPerPoint = getMetersPerPoint(viewport, useWindowDimensions().width);
  const mountedArea = useMemo(() => scaleBounds(viewport, OVERSCAN_FACTOR), [viewport]);
  const nearestStop = walk?.walkingMinutes == null ? null : walk.stop;
  const clusters = useMemo(() => {
    const mountedStops = stops.filter(
      (stop) => stop !== nearestStop && isInBounds(stop, mountedArea),
    );
    return clusterStops(mountedStops, metersPerPoint, nearestStop);
  }, [stops, nearestStop, mountedArea, metersPerPoint]);
  const isZoomedOut = lines.length > 1 && metersPerPoint > COMPACT_BUS_METERS_PER_POINT;

  return (
    <>
      {lines.map(({ id, colour, directions }) => (
        <RouteLines
          key={id}
          timetable={timetable}
          colour={colour}
          directions={directions}
          isRaised={featuredDepartures.some(({ line }) => line.id === id)}
        />
      ))}
      {clusters.map((cluster) => (
        <StopMarker key={cluster.anchor.id} {...cluster} onPress={onStopsPress} />
      ))}
      {buses
        .filter((bus) => isInBounds(bus.position, mountedArea))
        .map((bus) => (
          <BusMarker key={bus.vehicleId} bus={bus} isCompact={isZoomedOut} onPress={onBusPress} />
        ))}
      {position && <RiderPosition position={position} destination={nearestStop} />}
      {walk && nearestStop && (
        <HighlightedStopMarker
          key={nearestStop.id}
          stop={nearestStop}
          spokenLabel={joinSpoken(t('map.nearestStop'), getName(nearestStop), formatWalk(walk))}
          walkText={metersPerPoint < MAX_CALLOUT_METERS_PER_POINT ? formatWalk(walk) : undefined}
          onPress={onStopsPress}
        />
      )}
    </>
  );
}
