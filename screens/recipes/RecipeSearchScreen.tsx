import { useState } from 'react';
import { useDebounce } from 'use-debounce';
import { BackBar } from '../../components/BackBar';
import { ScreenContainer } from '../../components/ScreenContainer';
import { SearchField } from '../../components/SearchField';
import type { StackScreenProps } from '../../navigation/types';
import {
  MAX_QUERY_LENGTH,
  type RecipeFilters,
  SEARCH_DEBOUNCE_MS,
} from '../../utils/recipeFilters';
import { SearchFilters } from './SearchFilters';
import { SearchResults } from './SearchResults';

export function RecipeSearchScreen({
  navigation,
  route: { params },
}: StackScreenProps<'RecipeSearch'>) {
  const [text, setText] = useState('');
  const [query] = useDebounce(text.trim(), SEARCH_DEBOUNCE_MS);
  const [filters, setFilters] = useState<RecipeFilters>({
    ingredient: params?.ingredient,
  });

  function changeFilters(changes: RecipeFilters) {
    setFilters(previousFilters => ({ ...previousFilters, ...changes }));
  }

  return (
    <ScreenContainer
      isScrollable={false}
      header={
        <>
          <BackBar onBack={navigation.goBack}>
            <SearchField
              label="Search recipes"
              placeholder="Dish, food or cuisine"
              maxLength={MAX_QUERY_LENGTH}
              className="-ml-2 flex-1"
              value={text}
              onChangeText={setText}
            />
          </BackBar>
          <SearchFilters filters={filters} onChange={changeFilters} />
        </>
      }
    >
      <SearchResults
        filters={{ ...filters, query: query || undefined }}
        onChangeFilters={changeFilters}
        onReset={() => {
          setText('');
          setFilters({});
        }}
      />
    </ScreenContainer>
  );
}
