import { useNavigation } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { View } from 'react-native';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { IconButton } from '../../components/IconButton';
import { PressableScale } from '../../components/PressableScale';
import { DishImage } from '../../components/recipes/DishImage';
import { SurfaceCard } from '../../components/SurfaceCard';
import { Typography } from '../../components/Typography';
import {
  useCookActions,
  useCookProgress,
  useUnfinishedCooks,
} from '../../hooks/useCookSessions';
import { useRecipe } from '../../hooks/useRecipes';
import type { CookSession } from '../../services/api';
import { TimerChips } from './TimerChips';

/** The user's unfinished cooks. Renders nothing when there are none. */
export function ResumeCookingCard() {
  const sessions = useUnfinishedCooks();
  if (sessions.length === 0) {
    return null;
  }
  return (
    <View className="gap-2">
      {sessions.map(session => (
        <UnfinishedCook key={session.id} session={session} />
      ))}
    </View>
  );
}

function UnfinishedCook({ session }: { session: CookSession }) {
  const navigation = useNavigation();
  const { data: recipe } = useRecipe(session.recipeId);
  const [{ stepIndex, timers }, updateProgress] = useCookProgress(session.id);
  const { abandonCook } = useCookActions();
  const [isAbandoning, setIsAbandoning] = useState(false);
  const isDeducting = session.state === 'deducting';
  const action = isDeducting ? 'Update your pantry' : 'Continue cooking';
  const title = recipe?.title ?? 'Your recipe';
  const status = isDeducting
    ? 'Confirm what you used'
    : `Step ${stepIndex + 1}${recipe ? ` of ${recipe.steps.length}` : ''}`;

  function resume() {
    navigation.navigate(isDeducting ? 'DeductReview' : 'CookingMode', {
      cookSessionId: session.id,
    });
  }

  return (
    <SurfaceCard className="gap-2.5 p-2.5">
      <View className="flex-row items-center">
        <PressableScale
          role="button"
          aria-label={`${action}: ${title}, ${status}`}
          onPress={resume}
          className="flex-1 flex-row items-center gap-3"
        >
          <DishImage
            imageUrl={recipe?.imageUrl}
            className="h-16 w-16 rounded-medium"
          />
          <View className="flex-1 gap-0.5">
            <Typography variant="overline" color="accent">
              {action}
            </Typography>
            <Typography variant="cardTitle" numberOfLines={2}>
              {title}
            </Typography>
            <Typography variant="caption" color="textSecondary">
              {status}
            </Typography>
          </View>
        </PressableScale>
        <IconButton
          variant="plain"
          icon={X}
          label={`Stop cooking ${title}`}
          onPress={() => setIsAbandoning(true)}
        />
      </View>
      <TimerChips
        timers={timers}
        onSelect={index => {
          updateProgress({ stepIndex: index });
          resume();
        }}
      />
      <ConfirmSheet
        isVisible={isAbandoning}
        isDestructive
        emoji="🍳"
        title="Stop cooking this?"
        message="Timers stop and the pantry stays as it is."
        confirmLabel="Stop cooking"
        cancelLabel="Keep it"
        onConfirm={() => abandonCook(session.id)}
        onCancel={() => setIsAbandoning(false)}
      />
    </SurfaceCard>
  );
}
