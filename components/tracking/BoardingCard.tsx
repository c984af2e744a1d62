import type { Stop, Timetable } from '@tukki/transit';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useStopWalk } from '@/hooks/tracking/useStopWalk';
import type { TrackSelection } from '@/hooks/tracking/useTrackSelection';
import { useFormatter } from '@/hooks/useFormatter';
import { joinDetails, joinSpoken } from '@/locales/text';

import { BoardingStopSheet } from './BoardingStopSheet';
import { Countdown } from '../transit/Countdown';
import { AppText } from '../ui/AppText';
import { Card, Divider } from '../ui/Card';
import { IconCircle } from '../ui/IconCircle';
import { ListRow } from '../ui/ListRow';

interface BoardingCardProps {
  timetable: Timetable;
  selection: TrackSelection;
  stop: Stop;
  shuttleTitle: string;
}

/** The selected stop, which opens the stop picker, and the shuttle that would be followed there. */
export function BoardingCard({
  timetable,
  selection,
  stop,
  shuttleTitle,
}: BoardingCardProps): ReactElement {
  const { t } = useTranslation();
  const { getName, formatWalk, getDepartureLabel } = useFormatter();
  const walk = useStopWalk(stop);
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const { departure } = selection.stopOption;
  const label = departure && getDepartureLabel(departure, selection.nowMs);
  const walkText = walk && formatWalk(walk);

  return (
    <Card>
      <ListRow
        leading={<IconCircle name="location" tone="accent" />}
        title={getName(stop)}
        subtitle={walkText}
        spokenLabel={joinSpoken(t('tracking.setup.changeStopSpoken'), getName(stop), walkText)}
        trailing={
          <AppText variant="label" colour="primary">
            {t('tracking.setup.change')}
          </AppText>
        }
        onPress={() => setIsPickerVisible(true)}
      />
      {label && (
        <>
          <Divider isInset />
          <ListRow
            leading={<IconCircle name="bus" />}
            title={shuttleTitle}
            subtitle={joinDetails(
              label.value !== label.clockTime && label.clockTime,
              label.plannedText,
            )}
            spokenLabel={joinSpoken(shuttleTitle, label.spokenTime)}
            trailing={<Countdown label={label} />}
          />
        </>
      )}
      <BoardingStopSheet
        timetable={timetable}
        selection={selection}
        isVisible={isPickerVisible}
        onClose={() => setIsPickerVisible(false)}
      />
    </Card>
  );
}
