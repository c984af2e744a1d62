import type { Line, Stop, Timetable } from '@tukki/transit';
import { useDeferredValue, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LineRow } from '@/components/lines/LineRow';
import { StopRow } from '@/components/stops/StopRow';
import { FeedGate } from '@/components/transit/FeedGate';
import { StaleFeedBanner } from '@/components/transit/StaleFeedBanner';
import { UnpublishedTimetable } from '@/components/transit/UnpublishedTimetable';
import { EmptyState } from '@/components/ui/EmptyState';
import { NavigationBar } from '@/components/ui/NavigationBar';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { SectionedList } from '@/components/ui/SectionedList';
import { isLine, useNetworkSearch } from '@/hooks/useNetworkSearch';

function Lines({ timetable }: { timetable: Timetable }): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const { lines, stops } = useNetworkSearch(timetable, useDeferredValue(query));

  return (
    <Screen
      isScrollable={false}
      header={
        <>
          <NavigationBar title={t('lines.title')} />
          <SearchField label={t('lines.search')} value={query} onChangeText={setQuery} />
        </>
      }
    >
      <SectionedList<Line | Stop>
        sections={[
          { title: t('lines.lines'), rows: lines },
          { title: t('lines.stops'), rows: stops },
        ]}
        renderRow={(row, position) =>
          isLine(row) ? (
            <LineRow timetable={timetable} line={row} {...position} />
          ) : (
            <StopRow timetable={timetable} stop={row} {...position} />
          )
        }
        header={<StaleFeedBanner />}
        empty={
          query === '' ? (
            <UnpublishedTimetable />
          ) : (
            <EmptyState
              icon="search"
              title={t('lines.noMatchTitle')}
              message={t('lines.noMatchMessage')}
              action={{ label: t('lines.showAll'), variant: 'tinted', onPress: () => setQuery('') }}
            />
          )
        }
      />
    </Screen>
  );
}

export function LinesScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <FeedGate header={<NavigationBar title={t('lines.title')} />}>
      {({ timetable }) => <Lines timetable={timetable} />}
    </FeedGate>
  );
}
