import Leaf from 'lucide-react-native/icons/leaf';
import { View } from 'react-native';
import { LineIcon } from '../../components/LineIcon';
import { DishImage } from '../../components/recipes/DishImage';
import { Typography } from '../../components/Typography';
import type { Recipe } from '../../services/api';

interface CookSummaryProps {
  recipe: Recipe;
  /** Formatted; null when the cook rescues nothing. */
  rescuedAmount: string | null;
}

export function CookSummary({ recipe, rescuedAmount }: CookSummaryProps) {
  return (
    <View className="gap-3.5 pb-1">
      <View className="flex-row items-center gap-4">
        <DishImage
          imageUrl={recipe.imageUrl}
          className="aspect-square w-[32%] rounded-large"
        />
        <View className="flex-1 gap-0.5">
          <Typography role="heading" variant="title">
            Nicely done
          </Typography>
          <Typography variant="caption" color="textSecondary">
            Here’s what went into {recipe.title}. Change anything that’s off.
          </Typography>
        </View>
      </View>
      {rescuedAmount && (
        <View
          accessible
          className="min-h-[52px] flex-row items-center gap-2.5 rounded-large bg-highlight px-4 py-2"
        >
          <LineIcon icon={Leaf} color="onHighlight" />
          <Typography
            variant="bodyStrong"
            color="onHighlight"
            className="flex-1"
          >
            Food rescued
          </Typography>
          <Typography variant="heading" color="onHighlight">
            {rescuedAmount}
          </Typography>
        </View>
      )}
    </View>
  );
}
