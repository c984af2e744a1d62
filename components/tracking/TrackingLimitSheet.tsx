import type { Timetable } from '@tukki/transit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/theme';
import { useRunningRecords } from '@/hooks/tracking/useRunningRecords';
import { useTrackingView } from '@/hooks/tracking/useTrackingView';
import { useIsLargeText } from '@/hooks/useFontScale';
import { useFormatter } from '@/hooks/useFormatter';
import { joinDetails, joinSpoken } from '@/locales/text';
import type { TrackingRecord } from '@/stores/tracking/trackingStore';

import { LineBadge } from '../transit/LineBadge';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { Sheet } from '../ui/Sheet';

interface StoppableRowProps {
  timetable: Timetable;
  record: TrackingRecord;
  onStop: (id: string) => void;
}

function StoppableRow({ timetable, record, onStop }: StoppableRowProps): ReactElement | null {
  const { t } = useTranslation();
  const { getName, formatHeadsign, formatSpokenDirection, formatDayTime } = useFormatter();
  const isLargeText = useIsLargeText();
  const view = useTrackingView(record, timetable);
  if (!view) return null;

  const { call, stop, departure, nowMs } = view;
  const time = departure ? formatDayTime(departure.timeMs, nowMs) : t('tracking.hero.departed');
  const direction = formatSpokenDirection(call);
  return (
    <Card style={!isLargeText && styles.row}>
      <ListRow
        leading={<LineBadge line={call.line} />}
        title={formatHeadsign(call.direction)}
        subtitle={joinDetails(time, getName(stop))}
        spokenLabel={joinSpoken(direction, getName(stop), time)}
        style={!isLargeText && styles.summary}
      />
      <Button
        variant="tinted"
        isCompact
        label={t('tracking.stop')}
        spokenLabel={t('tracking.stopSpoken', { direction })}
        onPress={() => onStop(record.tracking.id)}
        style={styles.button}
      />
    </Card>
  );
}

interface TrackingLimitSheetProps extends Omit<StoppableRowProps, 'record'> {
  isVisible: boolean;
  onClose: () => void;
}

export function TrackingLimitSheet({
  isVisible,
  onClose,
  ...rowProps
}: TrackingLimitSheetProps): ReactElement {
  const { t } = useTranslation();
  const records = useRunningRecords();
  return (
    <Sheet isVisible={isVisible} title={t('tracking.limit.title')} onClose={onClose}>
      <AppText colour="textSecondary">{t('tracking.limit.message')}</AppText>
      {records.map((record) => (
        <StoppableRow key={record.tracking.id} record={record} {...rowProps} />
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  summary: { flex: 1, paddingRight: 0 },
  button: { margin: SPACING.md },
});
