import { useFocusEffect, useNavigation } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Check from 'lucide-react-native/icons/check';
import List from 'lucide-react-native/icons/list';
import Timer from 'lucide-react-native/icons/timer';
import { useCallback, useState } from 'react';
import { View } from 'react-native';
import { ActionFooter } from '../../components/ActionFooter';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { IconButton } from '../../components/IconButton';
import { LabelButton } from '../../components/LabelButton';
import { ScreenContainer } from '../../components/ScreenContainer';
import { StepProgress } from '../../components/StepProgress';
import { TitleBar } from '../../components/TitleBar';
import { useCookActions, useCookProgress } from '../../hooks/useCookSessions';
import { useDeductionProposal } from '../../hooks/useDeductionProposal';
import type { StackScreenProps } from '../../navigation/types';
import { getRemainingMs } from '../../services/cooking/timer';
import { useDevice } from '../../services/device';
import { CookingStep } from './CookingStep';
import { CookLoader, type CookProps, RETURN_HOME_ACTION } from './CookLoader';
import { IngredientSheet } from './IngredientSheet';
import { LeaveCookingSheet } from './LeaveCookingSheet';
import { TimerChips } from './TimerChips';

type SheetName = 'ingredients' | 'leave' | 'runningTimer';

/** Progress is stored on each change, so leaving by the back button or a swipe loses nothing. */
export function CookingModeScreen({ route }: StackScreenProps<'CookingMode'>) {
  return (
    <CookLoader
      cookSessionId={route.params.cookSessionId}
      title="Cooking"
      content={CookingMode}
    />
  );
}

function CookingMode({ session, recipe }: CookProps) {
  const navigation = useNavigation();
  const { clock, keepAwake } = useDevice();
  const { setCookState, abandonCook } = useCookActions();
  const [progress, updateProgress] = useCookProgress(session.id);
  const [sheet, setSheet] = useState<SheetName>();
  const closeSheet = () => setSheet(undefined);
  const stepCount = recipe.steps.length;
  const stepIndex = Math.min(progress.stepIndex, stepCount - 1);
  const isLastStep = stepIndex === stepCount - 1;
  const openStep = (index: number) => updateProgress({ stepIndex: index });

  // Stores the proposal now, so that Deduct Review works if the connection drops.
  useDeductionProposal(session);

  useFocusEffect(
    useCallback(() => {
      setCookState(session.id, 'cooking');
      keepAwake.activate();
      return () => {
        keepAwake.deactivate();
        setSheet(undefined);
      };
    }, [keepAwake, session.id, setCookState]),
  );

  function openReview() {
    updateProgress({ timers: [] });
    setCookState(session.id, 'deducting');
    navigation.navigate('DeductReview', { cookSessionId: session.id });
  }

  function handleFinish() {
    const now = clock.getCurrentTime().getTime();
    const hasRunningTimer = progress.timers.some(
      timer => timer.state === 'running' && getRemainingMs(timer, now) > 0,
    );
    if (hasRunningTimer) {
      setSheet('runningTimer');
    } else {
      openReview();
    }
  }

  function handleAbandon() {
    abandonCook(session.id);
    navigation.goBack();
  }

  return (
    <ScreenContainer
      isScrollable={false}
      header={
        <>
          <TitleBar title={recipe.title} onClose={() => setSheet('leave')}>
            <IconButton
              icon={List}
              label="All ingredients"
              onPress={() => setSheet('ingredients')}
            />
          </TitleBar>
          <StepProgress
            stepNumber={stepIndex + 1}
            stepCount={stepCount}
            className="px-5 pb-2"
          />
        </>
      }
      footer={
        <ActionFooter hasSeparator={false}>
          <TimerChips
            timers={progress.timers.filter(
              timer => timer.stepIndex !== stepIndex,
            )}
            onSelect={openStep}
          />
          <View className="flex-row gap-2.5">
            {stepIndex > 0 && (
              <LabelButton
                variant="outlined"
                icon={ArrowLeft}
                label="Back"
                aria-label="Previous step"
                onPress={() => openStep(stepIndex - 1)}
              />
            )}
            <LabelButton
              label={isLastStep ? 'Done' : 'Next step'}
              trailingIcon={isLastStep ? Check : ArrowRight}
              onPress={
                isLastStep ? handleFinish : () => openStep(stepIndex + 1)
              }
              className="flex-1"
            />
          </View>
        </ActionFooter>
      }
    >
      <CookingStep session={session} recipe={recipe} stepIndex={stepIndex} />
      {sheet === 'ingredients' && (
        <IngredientSheet
          recipe={recipe}
          servings={session.servings}
          onClose={closeSheet}
        />
      )}
      {sheet === 'leave' && (
        <LeaveCookingSheet
          onPostpone={() => navigation.dispatch(RETURN_HOME_ACTION)}
          onFinish={handleFinish}
          onAbandon={handleAbandon}
          onClose={closeSheet}
        />
      )}
      {sheet === 'runningTimer' && (
        <ConfirmSheet
          icon={Timer}
          title="A timer is still running"
          message="Finishing now stops your timers."
          confirmLabel="Finish anyway"
          cancelLabel="Keep cooking"
          onConfirm={openReview}
          onCancel={closeSheet}
        />
      )}
    </ScreenContainer>
  );
}
