import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';
import type { TrackSelection } from '@/hooks/tracking/useTrackSelection';
import { useFormatter } from '@/hooks/useFormatter';
import { joinSpoken } from '@/locales/text';

import { LineBadge } from '../transit/LineBadge';
import { Card } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { RadioCard } from '../ui/RadioCard';

interface DirectionPickerProps {
  selection: TrackSelection;
  /** Adds each direction's next departure, which helps to choose among the lines of one stop. */
  hasTimes: boolean;
}

export function DirectionPicker({ selection, hasTimes }: DirectionPickerProps): ReactElement {
  const { t } = useTranslation();
  const { formatHeadsign, formatSpokenDirection, formatDayTime } = useFormatter();
  const { directionOptions, directionOption, stopOption, nowMs, selectDirection } = selection;

  if (directionOptions.length === 1) {
    const { call } = stopOption;
    return (
      <Card>
        <ListRow
          leading={<LineBadge line={call.line} />}
          title={formatHeadsign(call.direction)}
          subtitle={call.line.name}
          spokenLabel={formatSpokenDirection(call)}
        />
      </Card>
    );
  }
  return (
    <View role="radiogroup" aria-label={t('tracking.setup.direction')} style={styles.list}>
      {directionOptions.map(({ direction, defaultOption: { call, departure } }) => {
        const time = hasTimes && departure ? formatDayTime(departure.timeMs, nowMs) : null;
        return (
          <RadioCard
            key={direction.id}
            leading={<LineBadge line={call.line} />}
            title={formatHeadsign(direction)}
            subtitle={time}
            spokenLabel={joinSpoken(formatSpokenDirection(call), time)}
            isSelected={direction === directionOption.direction}
            onPress={() => selectDirection(direction.id)}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.sm },
});
