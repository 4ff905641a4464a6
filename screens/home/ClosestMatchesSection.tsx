import { View } from 'react-native';
import { SectionTitle } from '../../components/SectionTitle';
import { useSuggestions } from '../../hooks/useRecipes';
import { RecipeCarousel } from './RecipeCarousel';
import { SampleSection } from './SampleSection';

/** Shows sample recipes instead when the pantry matches no recipe at all. */
export function ClosestMatchesSection() {
  const { data } = useSuggestions();
  if (!data) {
    return null;
  }
  if (data.closestMatches.length === 0) {
    const hasDinners =
      data.cookTonight.length + data.forExpiringFood.length > 0;
    return !hasDinners && <SampleSection />;
  }
  return (
    <View>
      <SectionTitle title="Closest matches" />
      <RecipeCarousel variant="grid" recipes={data.closestMatches} />
    </View>
  );
}
