import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';

import type { RowPosition } from './Card';
import { ScreenList } from './ScreenList';
import { SectionTitle } from './SectionTitle';

type ListItem<TRow> =
  | { type: 'title'; key: string; title: string }
  | { type: string; key: string; row: TRow; position: RowPosition };

interface SectionedListProps<TRow> {
  /** A section without rows is omitted. */
  sections: readonly { title: string; rows: readonly TRow[] }[];
  /** Usually a `CardSegment`, so that each section reads as one card. */
  renderRow: (row: TRow, position: RowPosition) => ReactElement;
  header?: ReactElement;
  empty?: ReactElement;
  /** The row that is scrolled to on mount. */
  initialRowId?: string;
}

export function SectionedList<TRow extends { id: string }>({
  sections,
  renderRow,
  header,
  empty,
  initialRowId,
}: SectionedListProps<TRow>): ReactElement {
  const items = sections
    .filter(({ rows }) => rows.length > 0)
    .flatMap(({ title, rows }): ListItem<TRow>[] => [
      { type: 'title', key: title, title },
      ...rows.map((row, index) => ({
        type: title,
        key: `${title}:${row.id}`,
        row,
        position: { isFirst: index === 0, isLast: index === rows.length - 1 },
      })),
    ]);
  const initialIndex = items.findIndex((item) => 'row' in item && item.row.id === initialRowId);

  return (
    <ScreenList
      data={items}
      keyExtractor={({ key }) => key}
      getItemType={({ type }) => type}
      initialScrollIndex={initialIndex > 0 ? initialIndex - 1 : undefined}
      ListHeaderComponent={header}
      ListEmptyComponent={empty}
      renderItem={({ item, index }) =>
        'row' in item ? (
          renderRow(item.row, item.position)
        ) : (
          <View style={[styles.title, index > 0 && styles.laterTitle]}>
            <SectionTitle title={item.title} />
          </View>
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  title: { paddingBottom: SPACING.md },
  laterTitle: { paddingTop: SPACING.lg },
});
