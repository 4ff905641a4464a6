import Heart from 'lucide-react-native/icons/heart';
import { View } from 'react-native';
import { PressableScale } from '../../components/PressableScale';
import { useShowToast } from '../../components/ToastProvider';
import { useSetFavourite } from '../../hooks/useRecipes';
import { describeError, type RecipeSummary } from '../../services/api';
import { useTheme } from '../../theme/ThemeScope';

export function FavouriteButton({ recipe }: { recipe: RecipeSummary }) {
  const { colors, shadows } = useTheme();
  const showToast = useShowToast();
  const mutation = useSetFavourite(recipe.id);
  const isFavourite = mutation.isPending
    ? mutation.variables
    : recipe.isFavourite;

  function toggleFavourite() {
    mutation.mutate(!isFavourite, {
      onError: error =>
        showToast({
          title: 'Couldn’t update your favourites',
          message: describeError(error),
        }),
    });
  }

  return (
    <PressableScale
      role="checkbox"
      aria-label="Favourite"
      aria-checked={isFavourite}
      onPress={toggleFavourite}
      className="h-11 w-11 items-center justify-center rounded-full bg-surface"
      style={{ boxShadow: shadows.low }}
    >
      <View aria-hidden>
        <Heart
          size={20}
          color={isFavourite ? colors.accent : colors.textPrimary}
          fill={isFavourite ? colors.accent : 'none'}
        />
      </View>
    </PressableScale>
  );
}
