import pluralize from 'pluralize';
import { View } from 'react-native';
import { FoodTile } from '../../components/FoodTile';
import { LabelButton } from '../../components/LabelButton';
import { ListRow } from '../../components/ListRow';
import { ModalSheet } from '../../components/ModalSheet';
import { Typography } from '../../components/Typography';
import { useCatalogue } from '../../hooks/useCatalogue';
import type { Recipe } from '../../services/api';
import { capitalize } from '../../utils/foodName';
import { formatIngredientAmount } from '../../utils/recipeIngredient';

interface IngredientSheetProps {
  recipe: Recipe;
  servings: number;
  onClose(): void;
}

export function IngredientSheet({
  recipe,
  servings,
  onClose,
}: IngredientSheetProps) {
  const catalogue = useCatalogue();
  return (
    <ModalSheet
      title={`Ingredients for ${pluralize('serving', servings, true)}`}
      onClose={onClose}
      footer={
        <LabelButton
          variant="outlined"
          label="Back to cooking"
          onPress={onClose}
        />
      }
    >
      <View className="-mx-3.5">
        {recipe.ingredients.map(ingredient => (
          <ListRow
            key={ingredient.canonicalName}
            accessible
            leading={
              <FoodTile
                emoji={catalogue.get(ingredient.canonicalName)?.icon}
                size={36}
              />
            }
            title={capitalize(ingredient.name)}
            subtitle={capitalize(ingredient.note)}
            trailing={
              <Typography
                variant="bodyStrong"
                color="accent"
                className="shrink-0"
              >
                {formatIngredientAmount(ingredient, servings / recipe.servings)}
              </Typography>
            }
          />
        ))}
      </View>
    </ModalSheet>
  );
}
