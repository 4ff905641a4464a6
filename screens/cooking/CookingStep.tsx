import { useEffect, useRef } from 'react';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { DishImage } from '../../components/recipes/DishImage';
import { useCookProgress } from '../../hooks/useCookSessions';
import type { CookProps } from './CookLoader';
import { StepInstructions } from './StepInstructions';
import { StepTimer } from './StepTimer';

const SHORT_WINDOW_HEIGHT = 700;

/** The scrolling body of Cooking Mode. The image takes the height that the step leaves free. */
export function CookingStep({
  session,
  recipe,
  stepIndex,
}: CookProps & { stepIndex: number }) {
  const isShortWindow = useWindowDimensions().height < SHORT_WINDOW_HEIGHT;
  const scrollView = useRef<ScrollView>(null);
  const [{ timers }] = useCookProgress(session.id);
  const step = recipe.steps[stepIndex];
  const hasCountdown = timers.some(timer => timer.stepIndex === stepIndex);

  useEffect(() => {
    scrollView.current?.scrollTo({ y: 0, animated: false });
  }, [stepIndex]);

  if (!step) {
    return null;
  }
  return (
    <ScrollView
      ref={scrollView}
      contentContainerStyle={styles.content}
      onContentSizeChange={() => {
        if (hasCountdown) {
          scrollView.current?.scrollToEnd();
        }
      }}
    >
      <View className="grow gap-4 px-5 pb-2 pt-2">
        {!isShortWindow && (
          <DishImage
            imageUrl={recipe.imageUrl}
            className="max-h-64 min-h-20 grow rounded-large"
          />
        )}
        <StepInstructions
          recipe={recipe}
          step={step}
          scale={session.servings / recipe.servings}
        />
        {step.timerSeconds !== null && (
          <StepTimer
            cookSessionId={session.id}
            recipeTitle={recipe.title}
            stepIndex={stepIndex}
            durationSeconds={step.timerSeconds}
          />
        )}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
