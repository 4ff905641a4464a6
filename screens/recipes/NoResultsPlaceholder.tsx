import Heart from 'lucide-react-native/icons/heart';
import SearchX from 'lucide-react-native/icons/search-x';
import { StatusPlaceholder } from '../../components/StatusPlaceholder';
import type { RecipeFilters } from '../../utils/recipeFilters';

interface NoResultsPlaceholderProps {
  filters: RecipeFilters;
  onReset(): void;
}

export function NoResultsPlaceholder({
  filters,
  onReset,
}: NoResultsPlaceholderProps) {
  const activeFilterCount = Object.values(filters).filter(Boolean).length;
  const resetAction = { label: 'Show all recipes', onPress: onReset };

  if (filters.favouritesOnly && activeFilterCount === 1) {
    return (
      <StatusPlaceholder
        icon={Heart}
        title="No favourites yet"
        message="Tap the heart on a recipe to keep it here."
        primaryAction={resetAction}
      />
    );
  }
  return (
    <StatusPlaceholder
      icon={SearchX}
      title="No recipes found"
      message={
        activeFilterCount > 0
          ? 'Try other words, or remove a filter.'
          : 'Reconnect to search the whole library.'
      }
      primaryAction={activeFilterCount > 0 ? resetAction : undefined}
    />
  );
}
