import type { LucideIcon } from 'lucide-react-native';
import { FoodRow } from '../../components/FoodRow';
import { LineIcon } from '../../components/LineIcon';
import { DishImage } from '../../components/recipes/DishImage';
import type { RecipeSummary } from '../../services/api';

interface RecipeRowProps {
  recipe: RecipeSummary;
  details: string;
  /** Shows what a press does. */
  icon?: LucideIcon;
  onPress?(): void;
}

export function RecipeRow({ recipe, details, icon, onPress }: RecipeRowProps) {
  return (
    <FoodRow
      name={recipe.title}
      details={details}
      conflicts={recipe.conflicts}
      leading={
        <DishImage
          imageUrl={recipe.imageUrl}
          className="h-12 w-12 rounded-medium"
        />
      }
      trailing={icon && <LineIcon icon={icon} color="accent" />}
      onPress={onPress}
    />
  );
}
