import { useNavigation } from '@react-navigation/native';
import { getElement, type JourneyReference, resolveJourney, type Timetable } from '@tukki/transit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChangeBanner } from '@/components/departure/ChangeBanner';
import { LeaveBanner } from '@/components/departure/LeaveBanner';
import { LegCard } from '@/components/departure/LegCard';
import { TripSummary } from '@/components/departure/TripSummary';
import { FeedGate } from '@/components/transit/FeedGate';
import { LiveFailureBanner } from '@/components/transit/LiveFailureBanner';
import { NoticeStrip } from '@/components/transit/NoticeStrip';
import { StaleFeedBanner } from '@/components/transit/StaleFeedBanner';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { NavigationBar } from '@/components/ui/NavigationBar';
import { Screen } from '@/components/ui/Screen';
import { getDepartureParams } from '@/hooks/tracking/trackSetupParams';
import { useLiveState } from '@/hooks/useLiveState';
import { useTheme } from '@/hooks/useTheme';
import type { RootScreenProps } from '@/models/navigation';

interface TripDetailProps {
  timetable: Timetable;
  reference: JourneyReference;
}

function TripDetail({ timetable, reference }: TripDetailProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { colours } = useTheme();
  // The trip may start from the nearest stop, so polling only its lines would hint at the position.
  const { live, nowMs } = useLiveState();
  const journey = resolveJourney(timetable, reference, { nowMs, live });
  const backAction = { label: t('departure.trip.findAnother'), onPress: () => navigation.goBack() };

  if (!journey) {
    return (
      <Screen header={<NavigationBar />}>
        <EmptyState
          title={t('departure.trip.removed')}
          message={t('departure.trip.removedMessage')}
          action={backAction}
        />
      </Screen>
    );
  }

  const firstLeg = getElement(journey.legs, 0);
  const secondLeg = journey.legs[1];
  const nextDeparture = firstLeg.departure ?? secondLeg?.departure;
  const action = nextDeparture ? (
    <Button
      icon="notifications"
      label={t('departure.trip.track', { name: nextDeparture.line.shortName })}
      onPress={() => navigation.navigate('TrackSetup', getDepartureParams(nextDeparture))}
    />
  ) : (
    <Button variant="outline" {...backAction} />
  );

  return (
    <Screen
      headerColour={colours.hero}
      header={<NavigationBar backButton={{ variant: 'hero' }} />}
      hero={<TripSummary timetable={timetable} journey={journey} nowMs={nowMs} />}
      action={action}
    >
      <StaleFeedBanner />
      <LiveFailureBanner />
      {firstLeg.departure && (
        <LeaveBanner timetable={timetable} departure={firstLeg.departure} nowMs={nowMs} />
      )}
      <NoticeStrip lineIds={journey.legs.map(({ call }) => call.line.id)} />
      <LegCard timetable={timetable} leg={firstLeg} nowMs={nowMs} />
      <ChangeBanner timetable={timetable} journey={journey} />
      {secondLeg && <LegCard timetable={timetable} leg={secondLeg} nowMs={nowMs} />}
    </Screen>
  );
}

export function TripDetailScreen({ route }: RootScreenProps<'TripDetail'>): ReactElement {
  return (
    <FeedGate header={<NavigationBar />}>
      {({ timetable }) => <TripDetail timetable={timetable} reference={route.params.journey} />}
    </FeedGate>
  );
}
