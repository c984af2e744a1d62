import { Fragment, type ReactElement } from 'react';

import type { TrackSelection } from '@/hooks/tracking/useTrackSelection';
import { useFormatter } from '@/hooks/useFormatter';

import { Countdown } from '../transit/Countdown';
import { LineBadge } from '../transit/LineBadge';
import { Card, Divider } from '../ui/Card';
import { ListRow } from '../ui/ListRow';

/** The many directions of a busy stop or a branching line, each with its next departure. */
export function DirectionList({ selection }: { selection: TrackSelection }): ReactElement {
  const { formatHeadsign, formatSpokenDirection, getDepartureLabel } = useFormatter();
  const { directionOptions, nowMs, selectDirection } = selection;

  return (
    <Card>
      {directionOptions.map(({ direction, defaultOption: { call, departure } }, index) => {
        const label = departure && getDepartureLabel(departure, nowMs);
        return (
          <Fragment key={direction.id}>
            {index > 0 && <Divider isInset />}
            <ListRow
              leading={<LineBadge line={call.line} />}
              title={formatHeadsign(direction)}
              spokenLabel={label?.spokenText ?? formatSpokenDirection(call)}
              trailing={label && <Countdown label={label} />}
              hasChevron
              onPress={() => selectDirection(direction.id)}
            />
          </Fragment>
        );
      })}
    </Card>
  );
}
