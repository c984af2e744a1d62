import { formatClockTime, getCallStopId, getStop, getWalk, type Timetable } from '@tukki/transit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/theme';
import type { TrackSelection } from '@/hooks/tracking/useTrackSelection';
import { useFormatter } from '@/hooks/useFormatter';
import { usePosition } from '@/hooks/usePosition';
import { joinDetails, joinSpoken } from '@/locales/text';

import { StopRailRow } from '../transit/StopRail';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Sheet } from '../ui/Sheet';

interface BoardingStopSheetProps {
  timetable: Timetable;
  selection: TrackSelection;
  isVisible: boolean;
  onClose: () => void;
}

export function BoardingStopSheet({
  timetable,
  selection,
  isVisible,
  onClose,
}: BoardingStopSheetProps): ReactElement {
  const { t } = useTranslation();
  const { getName, formatWalk } = useFormatter();
  const { position } = usePosition();
  const { stopOptions } = selection.directionOption;

  return (
    <Sheet isVisible={isVisible} title={t('tracking.setup.chooseStop')} onClose={onClose}>
      <Card style={styles.card}>
        {stopOptions.map((option, index) => {
          const { call, status, departure } = option;
          const stop = getStop(timetable, getCallStopId(call));
          const isSelected = option === selection.stopOption;
          const subtitle = joinDetails(
            isSelected && t('tracking.yourStop'),
            position && formatWalk(getWalk(position, stop)),
          );
          const departedText = status === 'departed' ? t('tracking.hero.departed') : null;
          const time = status === 'trackable' ? formatClockTime(departure.timeMs) : departedText;
          return (
            <StopRailRow
              key={call.stopIndex}
              title={getName(stop)}
              subtitle={subtitle}
              spokenLabel={joinSpoken(getName(stop), subtitle, time)}
              lineColour={call.line.colour}
              marker={isSelected ? 'highlight' : 'stop'}
              isFirst={index === 0}
              isLast={index === stopOptions.length - 1}
              trailing={
                <AppText variant="label" colour="textSecondary">
                  {time}
                </AppText>
              }
              onPress={() => {
                selection.selectStop(call.stopIndex);
                onClose();
              }}
            />
          );
        })}
      </Card>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACING.sm },
});
