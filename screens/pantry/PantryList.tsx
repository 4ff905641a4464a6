import { FlashList, type FlashListRef } from '@shopify/flash-list';
import pluralize from 'pluralize';
import { useEffect, useMemo, useRef } from 'react';
import { LOCATION_OPTIONS } from '../../components/locationOptions';
import { SectionTitle } from '../../components/SectionTitle';
import { useBottomPadding } from '../../components/useBottomPadding';
import { useCatalogue } from '../../hooks/useCatalogue';
import { useFoodConflicts } from '../../hooks/useFoodConflicts';
import { useHousehold } from '../../hooks/useHousehold';
import { useToday } from '../../hooks/useToday';
import type { PantryItem } from '../../services/api';
import { SCREEN_GUTTER } from '../../theme/layout';
import { ExpiredItemsCard } from './ExpiredItemsCard';
import { PantryRow } from './PantryRow';
import { buildListEntries, type PantryListEntry } from './pantrySections';
import { useItemRemoval } from './useItemRemoval';
import { useRowCollapse } from './useRowCollapse';

interface PantryListProps {
  items: PantryItem[];
  /** Identifies the filter and the search. The list returns to its top when it changes. */
  selectionKey: string;
  onSelect(itemId: string): void;
}

export function PantryList({ items, selectionKey, onSelect }: PantryListProps) {
  const today = useToday();
  const { currency } = useHousehold();
  const catalogue = useCatalogue();
  const getConflicts = useFoodConflicts();
  const listRef = useRef<FlashListRef<PantryListEntry>>(null);
  const removal = useItemRemoval(useRowCollapse(listRef));
  const paddingBottom = useBottomPadding();
  const rowContext = useMemo(
    () => ({ today, currency, catalogue, getConflicts, removal, onSelect }),
    [today, currency, catalogue, getConflicts, removal, onSelect],
  );
  const entries = useMemo(() => buildListEntries(items), [items]);
  const expiredItems = items.filter(item => item.expiryDate < today);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [selectionKey]);

  function renderEntry({ item: entry }: { item: PantryListEntry }) {
    if (entry.type === 'item') {
      const { item, isFirst, isLast } = entry;
      return (
        <PantryRow
          item={item}
          isFirst={isFirst}
          isLast={isLast}
          context={rowContext}
        />
      );
    }
    const { label, icon } = LOCATION_OPTIONS[entry.location];
    return (
      <SectionTitle
        variant="cardTitle"
        title={label}
        icon={icon}
        detail={pluralize('item', entry.itemCount, true)}
        className="pt-1.5"
      />
    );
  }

  return (
    <FlashList
      ref={listRef}
      data={entries}
      keyExtractor={entry => entry.key}
      getItemType={entry => entry.type}
      renderItem={renderEntry}
      ListHeaderComponent={
        <ExpiredItemsCard
          count={expiredItems.length}
          onClear={() => removal.discardAll(expiredItems)}
        />
      }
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
