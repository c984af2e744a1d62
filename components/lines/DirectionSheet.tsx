import { getElement, getStop, type Direction, type Line, type Timetable } from '@tukki/transit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RadioCard } from '@/components/ui/RadioCard';
import { Sheet } from '@/components/ui/Sheet';
import { SPACING } from '@/constants/theme';
import { getTodayTrips, sortDirections } from '@/hooks/lineService';
import { useFormatter } from '@/hooks/useFormatter';
import { useNow } from '@/hooks/useNow';
import { joinDetails } from '@/locales/text';

interface DirectionSheetProps {
  isVisible: boolean;
  timetable: Timetable;
  line: Line;
  selectedId: string;
  onSelect: (directionId: string) => void;
  onClose: () => void;
}

export function DirectionSheet({
  isVisible,
  timetable,
  line,
  selectedId,
  onSelect,
  onClose,
}: DirectionSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatHeadsign, getName } = useFormatter();
  const nowMs = useNow();

  function describeDirection({ id, stopIds }: Direction): string {
    const [firstStop, lastStop] = [0, -1].map((index) =>
      getName(getStop(timetable, getElement(stopIds, index))),
    );
    const counts = joinDetails(
      t('lines.stopCount', { stopCount: stopIds.length }),
      t('lines.tripCount', { tripCount: getTodayTrips(timetable, id, nowMs).length }),
    );
    return `${firstStop} – ${lastStop}\n${counts}`;
  }

  return (
    <Sheet isVisible={isVisible} title={t('lines.direction')} onClose={onClose}>
      <View role="radiogroup" aria-label={t('lines.direction')} style={styles.options}>
        {sortDirections(timetable, line).map((direction) => (
          <RadioCard
            key={direction.id}
            title={formatHeadsign(direction)}
            subtitle={describeDirection(direction)}
            isSelected={direction.id === selectedId}
            onPress={() => onSelect(direction.id)}
          />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  options: { gap: SPACING.sm },
});
