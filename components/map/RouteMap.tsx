import {
  type Coordinates,
  getCallStopId,
  getStop,
  getWalk,
  type StopCall,
  type Timetable,
  type VehiclePosition,
} from '@tukki/transit';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { createMapBus } from '@/hooks/map/mapBuses';
import { useFormatter } from '@/hooks/useFormatter';
import { useNow } from '@/hooks/useNow';
import { fitBounds } from '@/services/mapBounds';

import { BusMarker } from './BusMarker';
import { HighlightedStopMarker } from './HighlightedStopMarker';
import { RiderPosition } from './RiderPosition';
import { RouteLines } from './RouteLines';
import { StopMarker } from './StopMarker';
import { ThemedMap } from './ThemedMap';

interface RouteMapProps extends StopCall {
  timetable: Timetable;
  vehicle: VehiclePosition | null;
  position: Coordinates | null;
}

/** A fixed map of one direction, framed on the stop, the bus and the rider. It fills its parent. */
export function RouteMap({ timetable, vehicle, position, ...call }: RouteMapProps): ReactElement {
  const { t } = useTranslation();
  const { getName } = useFormatter();
  const nowMs = useNow();
  const { line, direction } = call;
  const stop = getStop(timetable, getCallStopId(call));
  const bus = vehicle && createMapBus(timetable, vehicle, nowMs);
  const framedVehicle = bus && vehicle;
  const riderPosition =
    position && getWalk(position, stop).walkingMinutes !== null ? position : null;
  const bounds = useMemo(
    () => fitBounds([stop, framedVehicle, riderPosition].filter((point) => point !== null)),
    [stop, framedVehicle, riderPosition],
  );
  const directions = useMemo(() => [direction], [direction]);
  const otherStops = [...new Set(direction.stopIds)]
    .filter((stopId) => stopId !== stop.id)
    .map((stopId) => getStop(timetable, stopId));

  return (
    <ThemedMap bounds={bounds} isInteractive={false}>
      <RouteLines timetable={timetable} colour={line.colour} directions={directions} />
      {otherStops.map((other) => (
        <StopMarker key={other.id} anchor={other} stops={[other]} hasRoomForLabel={false} />
      ))}
      {riderPosition && <RiderPosition position={riderPosition} destination={stop} />}
      {bus && <BusMarker key={bus.vehicleId} bus={bus} />}
      <HighlightedStopMarker stop={stop} spokenLabel={t('map.stop', { name: getName(stop) })} />
    </ThemedMap>
  );
}
