import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';
import type { TrackSelection } from '@/hooks/tracking/useTrackSelection';
import { useFormatter } from '@/hooks/useFormatter';
import { joinSpoken } from '@/locales/text';

import { LineBadge } from '../transit/LineBadge';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { RadioCard } from '../ui/RadioCard';

export function DirectionPicker({ selection }: { selection: TrackSelection }): ReactElement {
  const { t } = useTranslation();
  const { formatHeadsign, formatSpokenDirection } = useFormatter();
  const { directionOptions, hasDirectionStep, stopOption, selectDirection } = selection;

  if (hasDirectionStep || directionOptions.length === 1) {
    const { call } = stopOption;
    const spokenDirection = formatSpokenDirection(call);
    const changeProps = hasDirectionStep && {
      spokenLabel: joinSpoken(t('tracking.setup.changeDirectionSpoken'), spokenDirection),
      trailing: (
        <AppText variant="label" colour="primary">
          {t('tracking.setup.change')}
        </AppText>
      ),
      onPress: () => selectDirection(undefined),
    };
    return (
      <Card>
        <ListRow
          leading={<LineBadge line={call.line} />}
          title={formatHeadsign(call.direction)}
          spokenLabel={spokenDirection}
          {...changeProps}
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
          isSelected={direction === stopOption.call.direction}
          onPress={() => selectDirection(direction.id)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.sm },
});
