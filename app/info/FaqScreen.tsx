import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FaqRow } from '@/components/faq/FaqRow';
import { FeedGate } from '@/components/transit/FeedGate';
import { StaleFeedBanner } from '@/components/transit/StaleFeedBanner';
import { EmptyState } from '@/components/ui/EmptyState';
import { NavigationBar } from '@/components/ui/NavigationBar';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { SectionedList } from '@/components/ui/SectionedList';
import { Skeleton } from '@/components/ui/Skeleton';
import { useFormatter } from '@/hooks/useFormatter';
import { useSearch } from '@/hooks/useSearch';
import type { FaqEntry } from '@/models/feed';
import type { RootScreenProps } from '@/models/navigation';

const CATEGORIES = ['shuttles', 'alerts', 'delays', 'lost_property'] as const;

interface FaqProps {
  entries: readonly FaqEntry[];
  initialEntryId: string | undefined;
}

function Faq({ entries, initialEntryId }: FaqProps): ReactElement {
  const { t } = useTranslation();
  const { locale } = useFormatter();
  const [query, setQuery] = useState('');
  const [expandedIds, setExpandedIds] = useState(initialEntryId ? [initialEntryId] : []);
  const getText = useCallback(
    (entry: FaqEntry) => `${entry[`question_${locale}`]} ${entry[`answer_${locale}`]}`,
    [locale],
  );
  const matches = useSearch(entries, query, getText);

  const toggleEntry = (entryId: string): void =>
    setExpandedIds((ids) =>
      ids.includes(entryId) ? ids.filter((id) => id !== entryId) : [...ids, entryId],
    );

  return (
    <Screen
      isScrollable={false}
      header={
        <>
          <NavigationBar title={t('faq.title')} />
          <SearchField label={t('faq.search')} value={query} onChangeText={setQuery} />
        </>
      }
    >
      <SectionedList
        sections={CATEGORIES.map((category) => ({
          title: t(`faq.categories.${category}`),
          rows: matches.filter((entry) => entry.category === category),
        }))}
        initialRowId={initialEntryId}
        renderRow={(entry, position) => (
          <FaqRow
            entry={entry}
            isExpanded={expandedIds.includes(entry.id)}
            onToggle={() => toggleEntry(entry.id)}
            {...position}
          />
        )}
        header={<StaleFeedBanner />}
        empty={
          entries.length === 0 ? (
            <EmptyState title={t('faq.emptyTitle')} message={t('faq.emptyMessage')} />
          ) : (
            <EmptyState
              icon="search"
              title={t('faq.noMatchTitle')}
              message={t('faq.noMatchMessage')}
              action={{ label: t('faq.showAll'), variant: 'tinted', onPress: () => setQuery('') }}
            />
          )
        }
      />
    </Screen>
  );
}

export function FaqScreen({ route }: RootScreenProps<'Faq'>): ReactElement {
  const { t } = useTranslation();
  return (
    <FeedGate
      header={<NavigationBar title={t('faq.title')} />}
      skeleton={<Skeleton rowCounts={[4, 3]} />}
    >
      {({ feed }) => <Faq entries={feed.faqEntries} initialEntryId={route.params?.entryId} />}
    </FeedGate>
  );
}
