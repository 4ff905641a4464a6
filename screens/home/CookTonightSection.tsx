import ChefHat from 'lucide-react-native/icons/chef-hat';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { View } from 'react-native';
import { AlertCard } from '../../components/AlertCard';
import { useCatalogue } from '../../hooks/useCatalogue';
import { useSuggestions } from '../../hooks/useRecipes';
import { type CalendarDate, describeError } from '../../services/api';
import { BrowseTitle } from './BrowseTitle';
import { describeReason } from './describeReason';
import { CarouselSkeleton } from './HomeSkeleton';
import { RecipeCarousel } from './RecipeCarousel';

export function CookTonightSection({ today }: { today: CalendarDate }) {
  return (
    <View>
      <BrowseTitle title="Cook tonight" />
      <Dinners today={today} />
    </View>
  );
}

function Dinners({ today }: { today: CalendarDate }) {
  const { data, error, refetch, isFetching } = useSuggestions();
  const catalogue = useCatalogue();

  if (!data) {
    return error ? (
      <AlertCard
        tone="info"
        icon={CloudOff}
        title="Couldn’t load dinner ideas"
        message={describeError(error)}
        actions={[{ label: 'Try again', isBusy: isFetching, onPress: refetch }]}
      />
    ) : (
      <CarouselSkeleton />
    );
  }
  if (data.cookTonight.length === 0) {
    return (
      <AlertCard
        tone="accent"
        icon={ChefHat}
        title="Not quite a dinner yet"
        message="Pick a recipe below and add what’s missing to your shopping list."
      />
    );
  }
  return (
    <RecipeCarousel
      variant="carousel"
      recipes={data.cookTonight}
      getReason={recipe => describeReason(recipe, catalogue, today)}
    />
  );
}
