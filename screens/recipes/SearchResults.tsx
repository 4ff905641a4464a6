import CloudOff from 'lucide-react-native/icons/cloud-off';
import pluralize from 'pluralize';
import { ActivityIndicator, View } from 'react-native';
import { AlertCard } from '../../components/AlertCard';
import { LoadErrorPlaceholder } from '../../components/LoadErrorPlaceholder';
import { ToggleSwitch } from '../../components/ToggleSwitch';
import { Typography } from '../../components/Typography';
import { useRecipeSearch, useStoredRecipes } from '../../hooks/useRecipes';
import { describeError } from '../../services/api';
import { useIsOnline } from '../../services/device';
import { useTheme } from '../../theme/ThemeScope';
import { matchesFilters, type RecipeFilters } from '../../utils/recipeFilters';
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
  const isOnline = useIsOnline();
  const search = useRecipeSearch(filters);
  const storedRecipes = useStoredRecipes();

  const recipes = isOnline
    ? search.data?.recipes
    : storedRecipes.filter(recipe => matchesFilters(recipe, filters));
  const totalCount = isOnline ? search.data?.totalCount : recipes?.length;

  function loadNextPage() {
    if (isOnline && search.hasNextPage && !search.isFetching) {
      search.fetchNextPage();
    }
  }

  function renderEmptyState() {
    if (recipes) {
      return <NoResultsPlaceholder filters={filters} onReset={onReset} />;
    }
    return search.error ? (
      <LoadErrorPlaceholder
        title="Couldn’t load recipes"
        error={search.error}
        onRetry={search.refetch}
      />
    ) : (
      <RecipeGridSkeleton />
    );
  }

  return (
    <>
      <View className="flex-row flex-wrap items-center justify-between gap-x-3 px-5">
        <Typography role="heading" aria-live="polite" variant="heading">
          {totalCount === undefined
            ? 'Recipes'
            : pluralize('recipe', totalCount, true)}
        </Typography>
        <ToggleSwitch
          label="Only what I have"
          isOn={filters.pantryOnly ?? false}
          onChange={pantryOnly => onChangeFilters({ pantryOnly })}
        />
      </View>
      <RecipeGrid
        recipes={recipes ?? []}
        scrollResetKey={JSON.stringify(filters)}
        header={!isOnline && <OfflineNotice />}
        emptyState={renderEmptyState()}
        footer={isOnline && <NextPageStatus search={search} />}
        onEndReached={loadNextPage}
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

function NextPageStatus({
  search,
}: {
  search: ReturnType<typeof useRecipeSearch>;
}) {
  const { colors } = useTheme();
  if (search.isFetchingNextPage) {
    return (
      <ActivityIndicator
        aria-label="Loading more recipes"
        color={colors.accent}
      />
    );
  }
  return (
    search.isFetchNextPageError && (
      <AlertCard
        tone="info"
        icon={CloudOff}
        title="Couldn’t load more recipes"
        message={describeError(search.error)}
        actions={[{ label: 'Try again', onPress: search.fetchNextPage }]}
      />
    )
  );
}
