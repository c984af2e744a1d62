import { getCallStopId, getStop, type Timetable } from '@tukki/transit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BoardingCard } from '@/components/tracking/BoardingCard';
import { DirectionList } from '@/components/tracking/DirectionList';
import { DirectionPicker } from '@/components/tracking/DirectionPicker';
import { LaterShuttleBanner } from '@/components/tracking/LaterShuttleBanner';
import { LeadTimePicker } from '@/components/tracking/LeadTimePicker';
import { TrackingLimitSheet } from '@/components/tracking/TrackingLimitSheet';
import { UntrackableBanner } from '@/components/tracking/UntrackableBanner';
import { FeedGate } from '@/components/transit/FeedGate';
import { LiveFailureBanner } from '@/components/transit/LiveFailureBanner';
import { RemovedScreen } from '@/components/transit/RemovedScreen';
import { StaleFeedBanner } from '@/components/transit/StaleFeedBanner';
import { Button } from '@/components/ui/Button';
import { IconLabel } from '@/components/ui/IconLabel';
import { NavigationBar } from '@/components/ui/NavigationBar';
import { Screen } from '@/components/ui/Screen';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { createTarget, isShuttleChosen } from '@/hooks/tracking/trackOptions';
import { useStartTracking } from '@/hooks/tracking/useStartTracking';
import { useTrackSelection } from '@/hooks/tracking/useTrackSelection';
import type { RootScreenProps } from '@/models/navigation';

interface TrackSetupProps extends RootScreenProps<'TrackSetup'> {
  timetable: Timetable;
  header: ReactElement;
}

function TrackSetup({ timetable, header, route, navigation }: TrackSetupProps): ReactElement {
  const { t } = useTranslation();
  const { params } = route;
  const selection = useTrackSelection(timetable, params);
  const { requestStart, isLimitReached, replaceTracking, cancelStart } = useStartTracking(
    (trackingId) => {
      // The second tap of a double tap finds this screen already replaced.
      if (navigation.isFocused()) navigation.replace('Track', { trackingId });
    },
  );
  if (!selection) return <RemovedScreen subject={params.stopId ? 'stop' : 'line'} />;
  if (selection.hasDirectionStep && !selection.isDirectionChosen) {
    return (
      <Screen key="directions" header={header}>
        <SectionTitle title={t('tracking.setup.chooseDirection')} />
        <DirectionList selection={selection} />
      </Screen>
    );
  }

  const { stopOption, reachableAlternative, nowMs } = selection;
  const { call, status, departure } = stopOption;
  const stop = getStop(timetable, getCallStopId(call));
  const shuttleKey = isShuttleChosen(params) ? 'chosenShuttle' : 'nextShuttle';
  const action =
    status === 'departed' ? (
      <Button
        label={t('tracking.trackNext')}
        onPress={() => {
          selection.selectStop(call.stopIndex);
          navigation.setParams({ vehicleId: undefined, plannedDepartureAt: undefined });
        }}
      />
    ) : (
      <Button
        icon="notifications"
        label={t('tracking.setup.start')}
        isDisabled={status !== 'trackable'}
        onPress={() => departure && requestStart(createTarget(departure, params))}
      />
    );

  return (
    <Screen header={header} action={action}>
      <StaleFeedBanner />
      <LiveFailureBanner lineIds={params.lineId ? [params.lineId] : undefined} />
      <SectionTitle title={t('tracking.setup.direction')} />
      <DirectionPicker selection={selection} />
      <SectionTitle title={t('tracking.yourStop')} />
      <BoardingCard
        timetable={timetable}
        selection={selection}
        stop={stop}
        shuttleTitle={t(`tracking.setup.${shuttleKey}`)}
      />
      {reachableAlternative && <LaterShuttleBanner departure={reachableAlternative} />}
      {status === 'trackable' ? (
        <>
          <LeadTimePicker stop={stop} />
          <IconLabel icon="lock-closed">{t('tracking.setup.privacy')}</IconLabel>
        </>
      ) : (
        <UntrackableBanner option={stopOption} nowMs={nowMs} />
      )}
      <TrackingLimitSheet
        timetable={timetable}
        isVisible={isLimitReached}
        onStop={replaceTracking}
        onClose={cancelStart}
      />
    </Screen>
  );
}

/** Has the rider confirm the direction and the stop before anything is sent. */
export function TrackSetupScreen(props: RootScreenProps<'TrackSetup'>): ReactElement {
  const { t } = useTranslation();
  const header = <NavigationBar title={t('tracking.setup.title')} />;
  return (
    <FeedGate header={header}>
      {({ timetable }) => <TrackSetup {...props} timetable={timetable} header={header} />}
    </FeedGate>
  );
}
