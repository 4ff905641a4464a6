import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useEffect, useMemo, useState } from 'react';
import { IconButton } from '../../components/IconButton';
import { ScreenContainer } from '../../components/ScreenContainer';
import { SearchField } from '../../components/SearchField';
import { TitleBar } from '../../components/TitleBar';
import { usePantryItems } from '../../hooks/usePantry';
import { useSyncPolling } from '../../hooks/useSync';
import { useToday } from '../../hooks/useToday';
import type { TabScreenProps } from '../../navigation/types';
import { listExpiringItems } from '../../utils/expiry';
import { ItemSheet } from './ItemSheet';
import { PantryFilters } from './PantryFilters';
import { PantryList } from './PantryList';
import { EmptyPantry, NoMatches } from './PantryPlaceholder';
import { filterItems, type PantryFilter } from './pantrySections';

export function PantryScreen({ navigation, route }: TabScreenProps<'Pantry'>) {
  useSyncPolling();
  const items = usePantryItems();
  const today = useToday();
  const [filter, setFilter] = useState<PantryFilter>('all');
  // Null while the search field is closed.
  const [searchText, setSearchText] = useState<string | null>(null);
  const [selectedItemId, setSelectedItemId] = useState<string>();

  function showOnly(newFilter: PantryFilter) {
    setFilter(newFilter);
    setSearchText(null);
  }

  const requestedFilter = route.params?.filter;
  useEffect(() => {
    if (requestedFilter) {
      showOnly(requestedFilter);
      navigation.setParams({ filter: undefined });
    }
  }, [navigation, requestedFilter]);

  const query = searchText?.trim() ?? '';
  const visibleItems = useMemo(
    () => filterItems(items, filter, query, today),
    [items, filter, query, today],
  );
  const selectedItem = items.find(item => item.id === selectedItemId);
  // Otherwise the sheet of an item that another phone removed would reopen when that is undone.
  if (selectedItemId && !selectedItem) {
    setSelectedItemId(undefined);
  }
  const hasItems = items.length > 0;
  const isSearching = searchText !== null;

  const header = (
    <>
      <TitleBar title="Pantry">
        {hasItems && (
          <IconButton
            icon={isSearching ? X : Search}
            label={isSearching ? 'Close search' : 'Search the pantry'}
            onPress={() => {
              setFilter('all');
              setSearchText(isSearching ? null : '');
            }}
          />
        )}
        <IconButton
          variant="accent"
          icon={Plus}
          label="Add item"
          onPress={() => navigation.navigate('ItemEditor')}
        />
      </TitleBar>
      {hasItems && isSearching && (
        <SearchField
          autoFocus
          label="Search your food"
          className="mx-5 mb-2"
          value={searchText}
          onChangeText={setSearchText}
        />
      )}
      {hasItems && (
        <PantryFilters
          value={filter}
          itemCount={items.length}
          expiringCount={listExpiringItems(items, today).length}
          onChange={setFilter}
        />
      )}
    </>
  );

  if (visibleItems.length === 0) {
    return (
      <ScreenContainer header={header}>
        {hasItems ? (
          <NoMatches
            filter={filter}
            query={query}
            onShowAll={() => showOnly('all')}
          />
        ) : (
          <EmptyPantry />
        )}
      </ScreenContainer>
    );
  }
  return (
    <ScreenContainer header={header} isScrollable={false}>
      <PantryList
        selectionKey={`${filter}/${query}`}
        items={visibleItems}
        onSelect={setSelectedItemId}
      />
      {selectedItem && (
        <ItemSheet
          item={selectedItem}
          onClose={() => setSelectedItemId(undefined)}
        />
      )}
    </ScreenContainer>
  );
}
