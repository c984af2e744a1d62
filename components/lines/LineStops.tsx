import type { Direction, Line, Timetable } from '@tukki/transit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { SPACING } from '@/constants/theme';
import { useLineRail } from '@/hooks/useLineRail';

import { RailBusRow, RailPlannedBusRow } from './RailBusRow';
import { RailStopRow } from './RailStopRow';

interface LineStopsProps {
  timetable: Timetable;
  line: Line;
  direction: Direction;
}

export function LineStops({ timetable, line, direction }: LineStopsProps): ReactElement {
  const { t } = useTranslation();
  const { rows, endOfServiceText } = useLineRail(timetable, line, direction);
  const hasLiveBus = rows.some(({ kind }) => kind === 'bus');

  function renderRow(row: (typeof rows)[number], index: number): ReactElement {
    const railProps = { lineColour: line.colour, isFirst: index === 0 };
    switch (row.kind) {
      case 'bus':
        return <RailBusRow key={row.key} bus={row} direction={direction} {...railProps} />;
      case 'plannedBus':
        return <RailPlannedBusRow key={row.key} lineColour={line.colour} />;
      case 'stop':
        return (
          <RailStopRow key={row.key} stop={row} isLast={index === rows.length - 1} {...railProps} />
        );
    }
  }

  return (
    <>
      {endOfServiceText !== null && (
        <Banner tone="warning" icon="moon" message={endOfServiceText} />
      )}
      <SectionTitle
        title={t('lines.stops')}
        trailing={
          <AppText variant="caption" colour="textSecondary">
            {t(hasLiveBus ? 'lines.nextTimes' : 'lines.scheduledTimes')}
          </AppText>
        }
      />
      <Card style={styles.card}>{rows.map(renderRow)}</Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACING.sm },
});
