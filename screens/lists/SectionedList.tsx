import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import {
  getGroupPosition,
  GroupedRow,
  type GroupPosition,
} from '../../components/GroupedRow';
import { SectionTitle } from '../../components/SectionTitle';
import { useBottomPadding } from '../../components/useBottomPadding';
import { SCREEN_GUTTER } from '../../theme/layout';

export interface ListSection<Row> {
  title: string;
  rows: Row[];
}

type ListEntry<Row> = { key: string } & (
  { type: 'title' } | { type: 'row'; row: Row; position: GroupPosition }
);

interface SectionedListProps<Row> extends Pick<
  FlashListProps<unknown>,
  | 'ListHeaderComponent'
  | 'ListEmptyComponent'
  | 'ListFooterComponent'
  | 'onEndReached'
> {
  sections: ListSection<Row>[];
  renderRow(row: Row): ReactElement;
}

/** A recycling list that draws each section as a titled card. */
export function SectionedList<Row extends { id: string }>({
  sections,
  renderRow,
  ...listProps
}: SectionedListProps<Row>) {
  const paddingBottom = useBottomPadding();
  const entries = sections.flatMap(({ title, rows }): ListEntry<Row>[] => [
    { type: 'title', key: title },
    ...rows.map((row, index) => ({
      type: 'row' as const,
      key: row.id,
      row,
      position: getGroupPosition(index, rows.length),
    })),
  ]);

  function renderEntry({ item: entry }: { item: ListEntry<Row> }) {
    return entry.type === 'title' ? (
      <SectionTitle variant="overline" title={entry.key} className="mt-1.5" />
    ) : (
      <GroupedRow {...entry.position}>{renderRow(entry.row)}</GroupedRow>
    );
  }

  return (
    <FlashList
      {...listProps}
      data={entries}
      keyExtractor={entry => entry.key}
      getItemType={entry => entry.type}
      renderItem={renderEntry}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{
        paddingHorizontal: SCREEN_GUTTER,
        paddingBottom,
      }}
    />
  );
}
