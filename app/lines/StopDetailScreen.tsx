import { useNavigation } from '@react-navigation/native';
import type { Stop, Timetable } from '@tukki/transit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DestinationCard } from '@/components/stops/DestinationCard';
import { StopHeading } from '@/components/stops/StopHeading';
import { FeedGate } from '@/components/transit/FeedGate';
import { LiveFailureBanner } from '@/components/transit/LiveFailureBanner';
import { NoticeStrip } from '@/components/transit/NoticeStrip';
import { RemovedScreen } from '@/components/transit/RemovedScreen';
import { StaleFeedBanner } from '@/components/transit/StaleFeedBanner';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { NavigationBar } from '@/components/ui/NavigationBar';
import { Screen } from '@/components/ui/Screen';
import { ScreenList } from '@/components/ui/ScreenList';
import { Skeleton } from '@/components/ui/Skeleton';
import { SPACING } from '@/constants/theme';
import { useStopDepartures } from '@/hooks/useStopDepartures';
import type { RootScreenProps } from '@/models/navigation';

function StopDetail({ timetable, stop }: { timetable: Timetable; stop: Stop }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const destinations = useStopDepartures(timetable, stop.id);
  const hasDepartures = destinations.some(({ departures }) => departures.length > 0);

  return (
    <Screen
      isScrollable={false}
      header={<NavigationBar />}
      action={
        hasDepartures && (
          <Button
            icon="notifications"
            label={t('lines.alertMe')}
            onPress={() => navigation.navigate('TrackSetup', { stopId: stop.id })}
          />
        )
      }
    >
      <ScreenList
        data={destinations}
        keyExtractor={({ key }) => key}
        renderItem={({ item }) => <DestinationCard destination={item} />}
        ListHeaderComponent={
          <View style={styles.header}>
            <StopHeading timetable={timetable} stop={stop} />
            <StaleFeedBanner />
            <LiveFailureBanner />
            <NoticeStrip lineIds={destinations.map(({ line }) => line.id)} />
          </View>
        }
        ListEmptyComponent={
          <EmptyState
            title={t('lines.noPickupTitle')}
            message={t('lines.noPickupMessage')}
            action={{
              label: t('lines.showAll'),
              variant: 'tinted',
              onPress: () => navigation.navigate('Lines'),
            }}
          />
        }
      />
    </Screen>
  );
}

export function StopDetailScreen({ route }: RootScreenProps<'StopDetail'>): ReactElement {
  return (
    <FeedGate header={<NavigationBar />} skeleton={<Skeleton rowCounts={[2, 2, 2]} />}>
      {({ timetable }) => {
        const stop = timetable.stopsById.get(route.params.stopId);
        return stop ? (
          <StopDetail timetable={timetable} stop={stop} />
        ) : (
          <RemovedScreen subject="stop" />
        );
      }}
    </FeedGate>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md, paddingBottom: SPACING.xs },
});
