import { getWalk, type Stop, type Timetable } from '@tukki/transit';
import type { ReactElement } from 'react';

import { IconLabel } from '@/components/ui/IconLabel';
import { ScreenTitle } from '@/components/ui/ScreenTitle';
import { useFormatter } from '@/hooks/useFormatter';
import { usePosition } from '@/hooks/usePosition';
import { joinDetails } from '@/locales/text';

interface StopHeadingProps {
  timetable: Timetable;
  stop: Stop;
}

export function StopHeading({ timetable, stop }: StopHeadingProps): ReactElement {
  const { formatWalk, getName } = useFormatter();
  const { position } = usePosition();
  const walk = position && getWalk(position, stop);
  const venue = stop.venueId === null ? undefined : timetable.venuesById.get(stop.venueId);
  const details = joinDetails(walk && formatWalk(walk), venue && getName(venue));
  const isWalkable = walk !== null && walk.walkingMinutes !== null;
  return (
    <ScreenTitle
      title={getName(stop)}
      subtitle={
        details !== '' && <IconLabel icon={isWalkable ? 'walk' : 'location'}>{details}</IconLabel>
      }
    />
  );
}
