import { useEffect, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { DishImage } from '../../components/recipes/DishImage';
import { Typography } from '../../components/Typography';
import { useWindowSize } from '../../components/useWindowSize';
import { useCookProgress } from '../../hooks/useCookSessions';
import type { CookProps } from './CookLoader';
import { StepInstructions } from './StepInstructions';
import { StepTimer } from './StepTimer';

/** The scrolling body of Cooking Mode. The image takes the height that the step leaves free. */
export function CookingStep({
  session,
  recipe,
  stepIndex,
}: CookProps & { stepIndex: number }) {
  const { isShort } = useWindowSize();
  const scrollView = useRef<ScrollView>(null);
  const [{ timers }] = useCookProgress(session.id);
  const step = recipe.steps[stepIndex];
  const nextStep = recipe.steps[stepIndex + 1];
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
      // Brings a countdown that has just started, and its warning, into view.
      onContentSizeChange={() => {
        if (hasCountdown) {
          scrollView.current?.scrollToEnd();
        }
      }}
    >
      <View className="grow gap-4 px-5 pb-2 pt-2">
        {!isShort && (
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
        {step.timerSeconds === null && nextStep && (
          <View accessible className="gap-1 rounded-large bg-surface-muted p-4">
            <Typography variant="overline" color="textSecondary">
              Up next
            </Typography>
            <Typography color="textSecondary" numberOfLines={2}>
              {nextStep.text}
            </Typography>
          </View>
        )}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
