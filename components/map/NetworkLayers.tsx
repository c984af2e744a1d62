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
  network: { timetable, lines, stops, buses, walk },
  position,
  viewport,
  onStopsPress,
  onBusPress,
}: NetworkLayersProps): ReactElement {
  const { t } = useTranslation();
  const { formatWalk, getName } = useFormatter();
  const metersPerPoint = getMetersPerPoint(viewport, useWindowDimensions().width);
  const mountedArea = useMemo(() => scaleBounds(viewport, OVERSCAN_FACTOR), [viewport]);
  const nearestStop = walk?.stop ?? null;
  const clusters = useMemo(() => {
    const mountedStops = stops.filter(
      (stop) => stop !== nearestStop && isInBounds(stop, mountedArea),
    );
    return clusterStops(mountedStops, metersPerPoint, nearestStop);
  }, [stops, nearestStop, mountedArea, metersPerPoint]);
  const isWalkable = walk !== null && walk.walkingMinutes !== null;

  return (
    <>
      {lines.map(({ id, colour, directions }) => (
        <RouteLines key={id} timetable={timetable} colour={colour} directions={directions} />
      ))}
      {clusters.map((cluster) => (
        <StopMarker key={cluster.anchor.id} {...cluster} onPress={onStopsPress} />
      ))}
      {buses
        .filter((bus) => isInBounds(bus.position, mountedArea))
        .map((bus) => (
          <BusMarker
            key={bus.vehicleId}
            bus={bus}
            isCompact={lines.length > 1 && metersPerPoint > COMPACT_BUS_METERS_PER_POINT}
            onPress={onBusPress}
          />
        ))}
      {position && (
        <RiderPosition position={position} destination={isWalkable ? nearestStop : null} />
      )}
      {walk && (
        <HighlightedStopMarker
          key={walk.stop.id}
          stop={walk.stop}
          spokenLabel={joinSpoken(t('map.nearestStop'), getName(walk.stop), formatWalk(walk))}
          walkText={isWalkable ? formatWalk(walk) : undefined}
          onPress={onStopsPress}
        />
      )}
    </>
  );
}
