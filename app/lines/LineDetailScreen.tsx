import type { Timetable } from '@tukki/transit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DayTimetable } from '@/components/lines/DayTimetable';
import { DirectionToggle } from '@/components/lines/DirectionToggle';
import { LineHeading } from '@/components/lines/LineHeading';
import { LineNavigationBar } from '@/components/lines/LineNavigationBar';
import { LineStops } from '@/components/lines/LineStops';
import { LineVenues } from '@/components/lines/LineVenues';
import { ServiceSummaryCard } from '@/components/lines/ServiceSummaryCard';
import { FeedGate } from '@/components/transit/FeedGate';
import { LiveFailureBanner } from '@/components/transit/LiveFailureBanner';
import { NoticeStrip } from '@/components/transit/NoticeStrip';
import { RemovedScreen } from '@/components/transit/RemovedScreen';
import { StaleFeedBanner } from '@/components/transit/StaleFeedBanner';
import { Button } from '@/components/ui/Button';
import { NavigationBar } from '@/components/ui/NavigationBar';
import { Screen } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { sortDirections } from '@/hooks/lineService';
import { useFormatter } from '@/hooks/useFormatter';
import { joinDetails } from '@/locales/text';
import type { RootScreenProps } from '@/models/navigation';

type LineDetailProps = RootScreenProps<'LineDetail'>;

function LineDetail({
  timetable,
  route,
  navigation,
}: LineDetailProps & { timetable: Timetable }): ReactElement {
  const { t } = useTranslation();
  const { formatHeadsign } = useFormatter();
  const { lineId, directionId } = route.params;
  const line = timetable.linesById.get(lineId);
  const directions = line ? sortDirections(timetable, line) : [];
  const direction = directions.find(({ id }) => id === directionId) ?? directions[0];
  if (!line || !direction) return <RemovedScreen subject="line" />;

  return (
    <Screen
      headerColour={line.colour}
      header={<LineNavigationBar line={line} />}
      collapsedHeader={
        <LineNavigationBar
          line={line}
          title={joinDetails(line.shortName, formatHeadsign(direction))}
        />
      }
      hero={
        <>
          <LineHeading timetable={timetable} line={line} />
          <DirectionToggle
            timetable={timetable}
            line={line}
            direction={direction}
            onChange={(id) => navigation.setParams({ directionId: id })}
          />
        </>
      }
      action={
        <Button
          icon="notifications"
          label={t('lines.trackLine')}
          onPress={() => navigation.navigate('TrackSetup', { lineId, directionId: direction.id })}
        />
      }
    >
      <StaleFeedBanner />
      <LiveFailureBanner lineIds={[lineId]} />
      <NoticeStrip lineIds={[lineId]} />
      <ServiceSummaryCard timetable={timetable} directionId={direction.id} />
      <LineStops timetable={timetable} line={line} direction={direction} />
      <LineVenues timetable={timetable} line={line} />
      <DayTimetable timetable={timetable} direction={direction} />
    </Screen>
  );
}

export function LineDetailScreen(props: LineDetailProps): ReactElement {
  return (
    <FeedGate header={<NavigationBar />} skeleton={<Skeleton rowCounts={[1, 5]} />}>
      {({ timetable }) => <LineDetail {...props} timetable={timetable} />}
    </FeedGate>
  );
}
