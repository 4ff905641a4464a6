import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { RecipeTile } from '../../components/recipes/RecipeTile';
import { Typography } from '../../components/Typography';
import type { ChatMessage } from '../../services/api';
import { AssistantBubble } from './MessageBubbles';

export function Answer({ message }: { message: ChatMessage }) {
  const navigation = useNavigation();
  return (
    <>
      <AssistantBubble>
        <Typography>{message.text}</Typography>
      </AssistantBubble>
      {message.recipes.length > 0 && (
        <View className="gap-2">
          {message.recipes.map(recipe => (
            <RecipeTile
              key={recipe.id}
              variant="horizontal"
              recipe={recipe}
              reason={message.reasons[message.recipeIds.indexOf(recipe.id)]}
              onPress={() =>
                navigation.navigate('RecipeDetail', { recipeId: recipe.id })
              }
            />
          ))}
        </View>
      )}
    </>
  );
}
