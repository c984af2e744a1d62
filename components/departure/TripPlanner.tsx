import type { Timetable } from '@tukki/transit';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { StaleFeedBanner } from '@/components/transit/StaleFeedBanner';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { ScreenTitle } from '@/components/ui/ScreenTitle';
import { INITIAL_SEARCH, useTripSearch } from '@/hooks/departure/useTripSearch';

import { EndpointCard, type EndpointField } from './EndpointCard';
import { EndpointPicker } from './EndpointPicker';
import { RevalidationBanner } from './RevalidationBanner';
import { SearchResults } from './SearchResults';
import { SearchSuggestions } from './SearchSuggestions';
import { TimeControls } from './TimeControls';

/** The search form, and below it the results or what is needed to get them. */
export function TripPlanner({ timetable }: { timetable: Timetable }): ReactElement {
  const { t } = useTranslation();
  const state = useTripSearch(timetable);
  const { search, from, to, results, nowMs, updateSearch } = state;
  const [pickerField, setPickerField] = useState<EndpointField | null>(null);

  const clearButton = (search.from ?? search.to) && (
    <IconButton
      icon="close"
      label={t('departure.newSearch')}
      onPress={() => updateSearch(INITIAL_SEARCH)}
    />
  );

  return (
    <Screen
      // The results and the suggestions each start scrolled to the top.
      key={to ? 'results' : 'suggestions'}
      header={<ScreenTitle title={t('common.tabs.Departure')} trailing={clearButton} />}
    >
      <EndpointCard
        from={from}
        to={to}
        isFromNearest={search.from === null}
        onFieldPress={setPickerField}
        onSwap={() => updateSearch({ from: to?.endpoint ?? null, to: from?.endpoint ?? null })}
      />
      <TimeControls search={search} nowMs={nowMs} onChange={updateSearch} />
      {results && state.hasRevalidationFailed ? (
        <RevalidationBanner
          nowMs={nowMs}
          isRetrying={state.isRevalidating}
          onRetry={state.revalidate}
        />
      ) : (
        <StaleFeedBanner />
      )}
      {results && (
        <SearchResults
          timetable={timetable}
          search={search}
          nowMs={nowMs}
          results={results}
          onShowMore={state.showMoreResults}
          onChooseDestination={() => setPickerField('to')}
        />
      )}
      {!to && <SearchSuggestions timetable={timetable} onSelect={updateSearch} />}
      {to && !from && (
        <EmptyState
          icon="navigate"
          title={t('departure.originNeeded')}
          action={{ label: t('departure.chooseOrigin'), onPress: () => setPickerField('from') }}
        />
      )}
      {pickerField && (
        <EndpointPicker
          timetable={timetable}
          field={pickerField}
          nearest={state.nearest}
          onSelect={(endpoint) => {
            setPickerField(null);
            updateSearch({ [pickerField]: endpoint });
          }}
          onClose={() => setPickerField(null)}
        />
      )}
    </Screen>
  );
}
