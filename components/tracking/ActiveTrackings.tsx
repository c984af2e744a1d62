import { useNavigation } from '@react-navigation/native';
import { getTrackingProgress, type Timetable } from '@tukki/transit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';
import { useRunningRecords } from '@/hooks/tracking/useRunningRecords';
import { useTrackingView } from '@/hooks/tracking/useTrackingView';
import { useFeed } from '@/hooks/useFeed';
import { useFormatter } from '@/hooks/useFormatter';
import { joinSpoken } from '@/locales/text';
import type { TrackingRecord } from '@/stores/tracking/trackingStore';

import { TrackingCard } from './TrackingCard';
import { SourceTag } from '../transit/SourceTag';
import { SectionTitle } from '../ui/SectionTitle';

interface ActiveTrackingProps {
  record: TrackingRecord;
  timetable: Timetable;
}

function ActiveTracking({ record, timetable }: ActiveTrackingProps): ReactElement | null {
  const { t } = useTranslation();
  const { getName, formatHeadsign, formatSpokenDirection, getDepartureLabel } = useFormatter();
  const navigation = useNavigation();
  const view = useTrackingView(record, timetable);
  if (!view) return null;

  const { tracking } = record;
  const { call, stop, departure, nowMs } = view;
  const label = departure && getDepartureLabel(departure, nowMs);
  const departedText = t('tracking.hero.departed');
  const isLive = departure?.source === 'live';

  return (
    <TrackingCard
      line={call.line}
      headsignLabel={formatHeadsign(call.direction)}
      stopName={getName(stop)}
      value={label?.value ?? departedText}
      unit={label?.unit ?? null}
      sourceTag={label && <SourceTag source={label.source} isOnHero />}
      progress={isLive ? getTrackingProgress(tracking, departure, nowMs) : null}
      spokenLabel={joinSpoken(
        t('tracking.active'),
        formatSpokenDirection(call),
        getName(stop),
        label?.spokenTime ?? departedText,
      )}
      onPress={() => navigation.navigate('Track', { trackingId: tracking.id })}
    />
  );
}

/** The running trackings, for Home. Renders nothing when there is none. */
export function ActiveTrackings(): ReactElement | null {
  const { t } = useTranslation();
  const { timetable } = useFeed();
  const records = useRunningRecords();
  if (!timetable || records.length === 0) return null;

  return (
    <View style={styles.list}>
      <SectionTitle title={t('tracking.active')} />
      {records.map((record) => (
        <ActiveTracking key={record.tracking.id} record={record} timetable={timetable} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.md },
});
