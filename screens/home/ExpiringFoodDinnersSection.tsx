import { View } from 'react-native';
import { SectionTitle } from '../../components/SectionTitle';
import { useCatalogue } from '../../hooks/useCatalogue';
import { useSuggestions } from '../../hooks/useRecipes';
import type { CalendarDate } from '../../services/api';
import { describeReason } from './describeReason';
import { RecipeCarousel } from './RecipeCarousel';

/** Lists dinners for the expiring food that Cook tonight does not use. Renders nothing when there are none. */
export function ExpiringFoodDinnersSection({ today }: { today: CalendarDate }) {
  const recipes = useSuggestions().data?.forExpiringFood ?? [];
  const catalogue = useCatalogue();
  if (recipes.length === 0) {
    return null;
  }
  return (
    <View>
      <SectionTitle title="Before it spoils" />
      <RecipeCarousel
        variant="carousel"
        recipes={recipes}
        getReason={recipe => describeReason(recipe, catalogue, today)}
      />
    </View>
  );
}
