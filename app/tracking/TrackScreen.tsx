import type { Timetable } from '@tukki/transit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LeaveBanner } from '@/components/departure/LeaveBanner';
import { AlertStatusCard } from '@/components/tracking/AlertStatusCard';
import { EndedTracking } from '@/components/tracking/EndedTracking';
import { LocalTrackingBanner } from '@/components/tracking/LocalTrackingBanner';
import { NotificationsOffBanner } from '@/components/tracking/NotificationsOffBanner';
import { OfflineAlertBanner } from '@/components/tracking/OfflineAlertBanner';
import { TrackedStopCard } from '@/components/tracking/TrackedStopCard';
import { TrackHero } from '@/components/tracking/TrackHero';
import { FeedGate } from '@/components/transit/FeedGate';
import { LineBadge } from '@/components/transit/LineBadge';
import { LiveFailureBanner } from '@/components/transit/LiveFailureBanner';
import { NoticeStrip } from '@/components/transit/NoticeStrip';
import { StaleFeedBanner } from '@/components/transit/StaleFeedBanner';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { NavigationBar } from '@/components/ui/NavigationBar';
import { Screen } from '@/components/ui/Screen';
import { SPACING } from '@/constants/theme';
import { getNextShuttleParams } from '@/hooks/tracking/trackSetupParams';
import { useTrackingView } from '@/hooks/tracking/useTrackingView';
import { useFormatter } from '@/hooks/useFormatter';
import { useServices } from '@/hooks/useServices';
import { useTheme } from '@/hooks/useTheme';
import type { RootScreenProps } from '@/models/navigation';
import { showToast } from '@/stores/toastStore';
import { stopTracking } from '@/stores/tracking/actions';
import { isRunningLocally } from '@/stores/tracking/evaluation';
import { isRunning, useTrackingStore, type TrackingRecord } from '@/stores/tracking/trackingStore';

interface RunningTrackingProps extends Pick<RootScreenProps<'Track'>, 'navigation'> {
  record: TrackingRecord;
  timetable: Timetable;
}

function RunningTracking({ record, timetable, navigation }: RunningTrackingProps): ReactElement {
  const { t } = useTranslation();
  const { colours } = useTheme();
  const { formatHeadsign } = useFormatter();
  const services = useServices();
  const view = useTrackingView(record, timetable);
  if (!view) return <EndedTracking record={record} isStopRemoved />;

  const { tracking } = record;
  const { call, departure, nowMs } = view;
  const { line, direction } = call;

  function stopAndClose(): void {
    navigation.goBack();
    void stopTracking(services, tracking.id);
    showToast({ message: t('tracking.stopped') });
  }

  function trackNextShuttle(): void {
    navigation.replace('TrackSetup', getNextShuttleParams(tracking));
    void stopTracking(services, tracking.id);
  }

  const title = (
    <View style={styles.title}>
      <LineBadge line={line} />
      <AppText
        role="heading"
        variant="button"
        maxScale={1.2}
        colour="onHero"
        style={styles.headsign}
      >
        {formatHeadsign(direction)}
      </AppText>
    </View>
  );

  return (
    <Screen
      headerColour={colours.hero}
      header={
        <NavigationBar
          backButton={{ icon: 'chevron-down', variant: 'hero', label: t('common.close') }}
          trailing={title}
        />
      }
      hero={<TrackHero tracking={tracking} view={view} />}
      action={
        <Button
          variant="outline"
          icon="stop-circle-outline"
          label={t('tracking.stop')}
          onPress={stopAndClose}
        />
      }
    >
      {!departure && (
        <Button variant="tinted" label={t('tracking.trackNext')} onPress={trackNextShuttle} />
      )}
      <NotificationsOffBanner />
      <OfflineAlertBanner record={record} />
      {isRunningLocally(record) ? (
        <LocalTrackingBanner trackingId={tracking.id} />
      ) : (
        <>
          <StaleFeedBanner />
          <LiveFailureBanner lineIds={[line.id]} />
        </>
      )}
      <NoticeStrip lineIds={[line.id]} />
      {departure && <LeaveBanner timetable={timetable} departure={departure} nowMs={nowMs} />}
      <TrackedStopCard timetable={timetable} view={view} />
      <AlertStatusCard record={record} />
    </Screen>
  );
}

export function TrackScreen({ route, navigation }: RootScreenProps<'Track'>): ReactElement {
  const record = useTrackingStore(({ records }) =>
    records.find(({ tracking }) => tracking.id === route.params.trackingId),
  );
  if (!record || !isRunning(record)) return <EndedTracking record={record} />;
  return (
    <FeedGate header={<NavigationBar />}>
      {({ timetable }) => (
        <RunningTracking record={record} timetable={timetable} navigation={navigation} />
      )}
    </FeedGate>
  );
}

const styles = StyleSheet.create({
  title: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  headsign: { flexShrink: 1 },
});
