import { type Direction, getRouteGeometry, type Timetable } from '@tukki/transit';
import { memo, type ReactNode } from 'react';

import { useServices } from '@/hooks/useServices';

import { MAP_LAYERS } from './layers';

interface RouteLinesProps {
  timetable: Timetable;
  colour: string;
  directions: readonly Direction[];
}

export const RouteLines = memo(function RouteLines({
  timetable,
  colour,
  directions,
}: RouteLinesProps): ReactNode {
  const { Polyline } = useServices().map;
  return directions.map((direction) => (
    <Polyline
      key={direction.id}
      points={getRouteGeometry(timetable, direction).points}
      colour={colour}
      width={4}
      zIndex={MAP_LAYERS.route}
    />
  ));
});
