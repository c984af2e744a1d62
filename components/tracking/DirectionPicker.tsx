import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';
import type { TrackSelection } from '@/hooks/tracking/useTrackSelection';
import { useFormatter } from '@/hooks/useFormatter';

import { LineBadge } from '../transit/LineBadge';
import { Card } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { RadioCard } from '../ui/RadioCard';

export function DirectionPicker({ selection }: { selection: TrackSelection }): ReactElement {
  const { t } = useTranslation();
  const { formatHeadsign, formatSpokenDirection } = useFormatter();
  const { directionOptions, directionOption, stopOption, selectDirection } = selection;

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
      {directionOptions.map(({ direction, defaultOption: { call } }) => (
        <RadioCard
          key={direction.id}
          leading={<LineBadge line={call.line} />}
          title={formatHeadsign(direction)}
          spokenLabel={formatSpokenDirection(call)}
          isSelected={direction === directionOption.direction}
          onPress={() => selectDirection(direction.id)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.sm },
});
