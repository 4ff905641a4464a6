import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { ActionFooter } from '../../components/ActionFooter';
import { AlertCard } from '../../components/AlertCard';
import { FoodRowsSkeleton } from '../../components/FoodRowsSkeleton';
import { LabelButton } from '../../components/LabelButton';
import { ScreenContainer } from '../../components/ScreenContainer';
import { TitleBar } from '../../components/TitleBar';
import { useCookActions, useCookProgress } from '../../hooks/useCookSessions';
import { useDeductionProposal } from '../../hooks/useDeductionProposal';
import { useHousehold } from '../../hooks/useHousehold';
import { usePantryActions, usePantryItems } from '../../hooks/usePantry';
import { useSyncPolling } from '../../hooks/useSync';
import { useToday } from '../../hooks/useToday';
import { useUndoToast } from '../../hooks/useUndoToast';
import type { StackScreenProps } from '../../navigation/types';
import { completeProposals } from '../../services/cooking/completeProposals';
import {
  buildDeductionLines,
  computeRescuedValue,
  listDeductions,
} from '../../services/cooking/deductionLines';
import { useDevice } from '../../services/device';
import { combineUndos } from '../../utils/combineUndos';
import { formatApproximateMoney } from '../../utils/money';
import { CookLoader, type CookProps, RETURN_HOME_ACTION } from './CookLoader';
import { CookSummary } from './CookSummary';
import { DeductionList } from './DeductionList';
import { buildLeftovers, LeftoversCard } from './LeftoversCard';

const TITLE = 'Update pantry';

export function DeductReviewScreen({
  route,
}: StackScreenProps<'DeductReview'>) {
  useSyncPolling();
  return (
    <CookLoader
      cookSessionId={route.params.cookSessionId}
      title={TITLE}
      content={DeductReview}
    />
  );
}

function DeductReview({ session, recipe }: CookProps) {
  const navigation = useNavigation();
  const { haptics } = useDevice();
  const { currency } = useHousehold();
  const today = useToday();
  const items = usePantryItems();
  const { addItem } = usePantryActions();
  const { confirmCook } = useCookActions();
  const showUndoToast = useUndoToast();
  const [{ typedAmounts, leftoverPortionCount }, updateProgress] =
    useCookProgress(session.id);
  const { data: proposal, isFetched, refetch } = useDeductionProposal(session);

  const isLoading = !proposal && !isFetched;
  const scale = session.servings / recipe.servings;
  const proposals = completeProposals(proposal?.deductions ?? [], {
    ingredients: recipe.ingredients,
    scale,
    items,
    today,
  });
  const lines = buildDeductionLines(proposals, items, typedAmounts);
  const rescuedValue = isLoading ? 0 : computeRescuedValue(lines, today);
  const rescuedAmount =
    rescuedValue > 0 ? formatApproximateMoney(rescuedValue, currency) : null;
  const leftovers = buildLeftovers(recipe.title, leftoverPortionCount, today);
  const invalidLine = lines.find(({ amount }) => amount === null);

  function handleConfirm() {
    const undoCook = confirmCook(session.id, listDeductions(lines));
    if (!undoCook) {
      return;
    }
    const undos = [undoCook];
    if (leftoverPortionCount > 0) {
      undos.push(addItem(leftovers));
    }
    haptics.play('success');
    navigation.dispatch(RETURN_HOME_ACTION);
    showUndoToast(
      'Pantry updated',
      combineUndos(undos),
      rescuedAmount ? `You rescued ${rescuedAmount} of food.` : undefined,
    );
  }

  return (
    <ScreenContainer
      contentClassName="gap-2"
      header={<TitleBar title={TITLE} onBack={navigation.goBack} />}
      footer={
        <ActionFooter>
          <LabelButton
            icon={invalidLine ? undefined : Check}
            label={invalidLine ? `Check ${invalidLine.item.name}` : 'Confirm'}
            isDisabled={isLoading || invalidLine !== undefined}
            onPress={handleConfirm}
          />
        </ActionFooter>
      }
    >
      <CookSummary recipe={recipe} rescuedAmount={rescuedAmount} />
      {!proposal && isFetched && (
        <AlertCard
          tone="info"
          icon={CloudOff}
          title="Matched by name only"
          message="We couldn’t reach Larderly, so add anything that’s missing."
          actions={[{ label: 'Try again', onPress: refetch }]}
        />
      )}
      {isLoading ? (
        <FoodRowsSkeleton label="Loading what you used" />
      ) : (
        <DeductionList
          lines={lines}
          recipe={recipe}
          scale={scale}
          onChangeText={(pantryItemId, text) =>
            updateProgress({
              typedAmounts: { ...typedAmounts, [pantryItemId]: text },
            })
          }
        />
      )}
      <LeftoversCard
        portionCount={leftoverPortionCount}
        maxPortionCount={session.servings}
        expiryDate={leftovers.expiryDate}
        onChange={count => updateProgress({ leftoverPortionCount: count })}
      />
    </ScreenContainer>
  );
}
