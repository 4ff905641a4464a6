import CloudOff from 'lucide-react-native/icons/cloud-off';
import pluralize from 'pluralize';
import { View } from 'react-native';
import { AlertCard } from '../../components/AlertCard';
import { LoadErrorPlaceholder } from '../../components/LoadErrorPlaceholder';
import { PageStatus } from '../../components/recipes/PageStatus';
import { ToggleSwitch } from '../../components/ToggleSwitch';
import { Typography } from '../../components/Typography';
import { useRecipeSearch } from '../../hooks/useRecipeSearch';
import type { RecipeFilters } from '../../utils/recipeFilters';
import { NoResultsPlaceholder } from './NoResultsPlaceholder';
import { RecipeGrid, RecipeGridSkeleton } from './RecipeGrid';

interface SearchResultsProps {
  filters: RecipeFilters;
  onChangeFilters(changes: RecipeFilters): void;
  onReset(): void;
}

/** Offline, it searches the recipes that are stored on the device. */
export function SearchResults({
  filters,
  onChangeFilters,
  onReset,
}: SearchResultsProps) {
  const search = useRecipeSearch(filters);
  const { results } = search;

  function renderEmptyState() {
    if (results) {
      return <NoResultsPlaceholder filters={filters} onReset={onReset} />;
    }
    return search.error ? (
      <LoadErrorPlaceholder
        title="Couldn’t load recipes"
        error={search.error}
        onRetry={search.retry}
      />
    ) : (
      <RecipeGridSkeleton />
    );
  }

  return (
    <>
      <View className="flex-row flex-wrap items-center justify-between gap-x-3 px-5">
        <Typography role="heading" aria-live="polite" variant="heading">
          {results ? pluralize('recipe', results.totalCount, true) : 'Recipes'}
        </Typography>
        <ToggleSwitch
          label="Only what I have"
          isOn={filters.pantryOnly ?? false}
          onChange={pantryOnly => onChangeFilters({ pantryOnly })}
        />
      </View>
      <RecipeGrid
        recipes={results?.recipes ?? []}
        scrollResetKey={JSON.stringify(filters)}
        header={!search.isOnline && <OfflineNotice />}
        emptyState={renderEmptyState()}
        footer={results && <PageStatus search={search} />}
        onEndReached={search.loadNextPage}
      />
    </>
  );
}

function OfflineNotice() {
  return (
    <AlertCard
      tone="info"
      icon={CloudOff}
      title="You’re offline"
      message="These recipes are saved on your phone."
      className="mb-3"
    />
  );
}
