import type { Timetable } from '@tukki/transit';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, CardSegment } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconCircle } from '@/components/ui/IconCircle';
import { ListRow } from '@/components/ui/ListRow';
import { ScreenList } from '@/components/ui/ScreenList';
import { SearchField } from '@/components/ui/SearchField';
import { Sheet } from '@/components/ui/Sheet';
import { SPACING } from '@/constants/theme';
import {
  getStopEndpoints,
  getVenueEndpoints,
  type ResolvedEndpoint,
  sortEndpoints,
} from '@/hooks/departure/endpoints';
import { useFormatter } from '@/hooks/useFormatter';
import { useSearch } from '@/hooks/useSearch';
import type { Endpoint } from '@/models/tripSearch';

import type { EndpointField } from './EndpointCard';
import { EndpointRow } from './EndpointRow';

/** Signs and volunteers use either language, so both names match. */
function getSearchText({ record }: ResolvedEndpoint): string {
  return `${record.name_fr} ${record.name_en}`;
}

interface EndpointPickerProps {
  timetable: Timetable;
  field: EndpointField;
  nearest: ResolvedEndpoint | null;
  /** Null is the nearest stop. */
  onSelect: (endpoint: Endpoint | null) => void;
  onClose: () => void;
}

export function EndpointPicker({
  timetable,
  field,
  nearest,
  onSelect,
  onClose,
}: EndpointPickerProps): ReactElement {
  const { t } = useTranslation();
  const { getName, locale } = useFormatter();
  const [query, setQuery] = useState('');
  const options = useMemo(() => {
    const stops = sortEndpoints(getStopEndpoints(timetable), locale);
    const venues = sortEndpoints(getVenueEndpoints(timetable), locale);
    return field === 'from' ? [...stops, ...venues] : [...venues, ...stops];
  }, [timetable, field, locale]);
  const matches = useSearch(options, query, getSearchText);

  const nearestOption = field === 'from' && nearest && query === '' && (
    <Card style={styles.nearest}>
      <ListRow
        title={t('map.nearestStop')}
        subtitle={getName(nearest.record)}
        leading={<IconCircle name="navigate" tone="accent" />}
        onPress={() => onSelect(null)}
      />
    </Card>
  );

  return (
    <Sheet isVisible isScrollable={false} title={t(`departure.prompts.${field}`)} onClose={onClose}>
      <View style={styles.search}>
        <SearchField label={t('departure.picker.search')} value={query} onChangeText={setQuery} />
      </View>
      <ScreenList
        // A new query starts at the top of its matches.
        key={query}
        data={matches}
        keyExtractor={({ endpoint }) => `${endpoint.type}:${endpoint.id}`}
        ListHeaderComponent={nearestOption || null}
        ListEmptyComponent={
          <EmptyState
            icon="search"
            title={t('departure.picker.noMatch')}
            message={t('departure.picker.noMatchMessage')}
          />
        }
        renderItem={({ item, index }) => (
          <CardSegment isFirst={index === 0} isLast={index === matches.length - 1}>
            <EndpointRow
              timetable={timetable}
              option={item}
              onPress={() => onSelect(item.endpoint)}
            />
          </CardSegment>
        )}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.xs },
  nearest: { marginBottom: SPACING.md },
});
