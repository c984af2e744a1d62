import { type Direction, getRouteGeometry, type Timetable } from '@tukki/transit';
import { Fragment, memo, type ReactNode } from 'react';

import { useMapColours } from '@/hooks/map/useMapColours';
import { useServices } from '@/hooks/useServices';

import { MAP_LAYERS } from './layers';

interface RouteLinesProps {
  timetable: Timetable;
  colour: string;
  directions: readonly Direction[];
  /** Draws the line over the others on the roads that they share. */
  isRaised?: boolean;
}

export const RouteLines = memo(function RouteLines({
  timetable,
  colour,
  directions,
  isRaised,
}: RouteLinesProps): ReactNode {
  const { Polyline } = useServices().map;
  const { routeOutline } = useMapColours();
  const zIndex = isRaised ? MAP_LAYERS.raisedRoute : MAP_LAYERS.route;
  return directions.map((direction) => {
    const { points } = getRouteGeometry(timetable, direction);
    return (
      <Fragment key={direction.id}>
        <Polyline
          points={points}
          colour={routeOutline}
          width={7}
          zIndex={MAP_LAYERS.routeOutline}
        />
        <Polyline points={points} colour={colour} width={5} zIndex={zIndex} />
      </Fragment>
    );
  });
});
