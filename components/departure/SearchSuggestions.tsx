import type { Timetable } from '@tukki/transit';
import { Fragment, type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card, Divider } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconCircle } from '@/components/ui/IconCircle';
import { ListRow } from '@/components/ui/ListRow';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Touchable } from '@/components/ui/Touchable';
import { MIN_TOUCH_SIZE, SPACING } from '@/constants/theme';
import { getVenueEndpoints, resolveEndpoint, sortEndpoints } from '@/hooks/departure/endpoints';
import { useFormatter } from '@/hooks/useFormatter';
import type { TripSearch } from '@/models/tripSearch';
import {
  clearRecentSearches,
  getSearchKey,
  useRecentSearchesStore,
} from '@/stores/recentSearchesStore';

interface SuggestionProps {
  timetable: Timetable;
  onSelect: (changes: Partial<TripSearch>) => void;
}

function RecentSearches({ timetable, onSelect }: SuggestionProps): ReactElement | null {
  const { t } = useTranslation();
  const { getName } = useFormatter();
  const rows = useRecentSearchesStore(({ searches }) => searches).flatMap((search) => {
    const from = resolveEndpoint(timetable, search.from);
    const to = resolveEndpoint(timetable, search.to);
    return to && (from || !search.from) ? [{ search, from, to }] : [];
  });
  if (rows.length === 0) return null;

  const clearButton = (
    <Touchable
      label={t('departure.recent.clearSpoken')}
      onPress={clearRecentSearches}
      style={styles.clear}
    >
      <AppText variant="label" colour="primary">
        {t('departure.recent.clear')}
      </AppText>
    </Touchable>
  );
  return (
    <View>
      <SectionTitle title={t('departure.recent.title')} trailing={clearButton} />
      <Card>
        {rows.map(({ search, from, to }, index) => (
          <Fragment key={getSearchKey(search)}>
            {index > 0 && <Divider isInset />}
            <ListRow
              title={getName(to.record)}
              subtitle={
                from
                  ? t('departure.fromStop', { name: getName(from.record) })
                  : t('departure.recent.fromNearest')
              }
              leading={<IconCircle name="time-outline" />}
              hasChevron
              onPress={() => onSelect(search)}
            />
          </Fragment>
        ))}
      </Card>
    </View>
  );
}

/** One-tap searches, shown until there is a destination. */
export function SearchSuggestions({ timetable, onSelect }: SuggestionProps): ReactElement {
  const { t } = useTranslation();
  const { getName, locale } = useFormatter();
  const venues = useMemo(
    () => sortEndpoints(getVenueEndpoints(timetable), locale),
    [timetable, locale],
  );
  return (
    <>
      <RecentSearches timetable={timetable} onSelect={onSelect} />
      {venues.length === 0 ? (
        <EmptyState title={t('departure.introTitle')} message={t('departure.introMessage')} />
      ) : (
        <>
          <SectionTitle title={t('departure.venues')} />
          <View style={styles.chips}>
            {venues.map(({ endpoint, record }) => (
              <Chip
                key={endpoint.id}
                label={getName(record)}
                onPress={() => onSelect({ to: endpoint })}
              />
            ))}
          </View>
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  clear: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
