import CloudOff from 'lucide-react-native/icons/cloud-off';
import { ActivityIndicator } from 'react-native';
import type { RecipeSearch } from '../../hooks/useRecipeSearch';
import { describeError } from '../../services/api';
import { useTheme } from '../../theme/ThemeScope';
import { AlertCard } from '../AlertCard';

/** The footer of a list of recipes: the progress of the search, or its error with a retry. */
export function PageStatus({ search }: { search: RecipeSearch }) {
  const { colors } = useTheme();
  switch (search.pageStatus) {
    case 'idle':
      return null;
    case 'loading':
      return (
        <ActivityIndicator
          aria-label="Loading more recipes"
          color={colors.accent}
        />
      );
    case 'error':
      return (
        <AlertCard
          tone="info"
          icon={CloudOff}
          title="Couldn’t load more recipes"
          message={describeError(search.error)}
          actions={[{ label: 'Try again', onPress: search.retry }]}
        />
      );
  }
}
