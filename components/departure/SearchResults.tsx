import { formatClockTime, getDayOffset, type Journey, type Timetable } from '@tukki/transit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { NoticeStrip } from '@/components/transit/NoticeStrip';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { useJourneyLabel } from '@/hooks/departure/useJourneyLabel';
import type { JourneyResults } from '@/hooks/departure/useJourneyResults';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useFormatter } from '@/hooks/useFormatter';
import type { TripSearch } from '@/models/tripSearch';

import { JourneyCard } from './JourneyCard';

interface JourneyListProps {
  timetable: Timetable;
  search: TripSearch;
  nowMs: number;
  title: string;
  journeys: Journey[];
}

function JourneyList({
  timetable,
  search,
  nowMs,
  title,
  journeys,
}: JourneyListProps): ReactElement {
  const { t } = useTranslation();
  const isFromVenue = search.from?.type === 'venue';
  const labels = journeys.map(useJourneyLabel(timetable, { nowMs, isFromVenue }));
  useAnnouncement(t('departure.resultCount', { title, resultCount: labels.length }));
  return (
    <>
      <SectionTitle title={title} />
      <NoticeStrip lineIds={labels.flatMap(({ lines }) => lines.map(({ id }) => id))} />
      {labels.map((label) => (
        <JourneyCard key={JSON.stringify(label.reference)} label={label} />
      ))}
    </>
  );
}

interface SearchResultsProps extends Pick<JourneyListProps, 'timetable' | 'search' | 'nowMs'> {
  results: JourneyResults;
  onShowMore: () => void;
  onChooseDestination: () => void;
}

export function SearchResults({
  results,
  onShowMore,
  onChooseDestination,
  ...listProps
}: SearchResultsProps): ReactElement {
  const { t } = useTranslation();
  const { formatDayTime } = useFormatter();
  const { search, nowMs } = listProps;
  const timeMs = search.timeMs ?? nowMs;
  const changeAction = { label: t('departure.changeDestination'), onPress: onChooseDestination };

  if (results.kind === 'same_endpoint') {
    return <EmptyState icon="flag" title={t('departure.sameEndpoint')} action={changeAction} />;
  }

  if (results.kind === 'matches') {
    const title = t(`departure.resultsTitle.${search.mode}`, { time: formatClockTime(timeMs) });
    return (
      <>
        <JourneyList {...listProps} title={title} journeys={results.journeys} />
        {results.hasMore && (
          <Button
            label={t(`departure.showMore.${search.mode}`)}
            variant="tinted"
            isCompact
            onPress={onShowMore}
          />
        )}
      </>
    );
  }

  const { alternative } = results;
  const getNoMatchTitle = (): string => {
    const time = formatDayTime(timeMs, nowMs);
    if (alternative && search.mode === 'arrive_by') return t('departure.noMatchInTime', { time });
    return t(getDayOffset(timeMs, nowMs) === 0 ? 'departure.noMatchToday' : 'departure.noMatch');
  };
  return alternative ? (
    <>
      <View>
        <EmptyState
          icon={search.mode === 'arrive_by' ? 'time' : 'moon'}
          title={getNoMatchTitle()}
        />
      </View>
      <JourneyList {...listProps} title={t('departure.nextTrip')} journeys={[alternative]} />
    </>
  ) : (
    <EmptyState
      title={getNoMatchTitle()}
      message={t('departure.noConnection')}
      action={changeAction}
    />
  );
}
