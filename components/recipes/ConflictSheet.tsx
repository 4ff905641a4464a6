import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { Allergen, RecipeSummary } from '../../services/api';
import { describeConflicts, hasAllergyConflict } from '../../utils/conflicts';
import { ALLERGEN_OPTIONS } from '../../utils/dietaryOptions';
import { ConfirmSheet } from '../ConfirmSheet';

const ACTIONS = {
  cook: { question: 'cook it', confirmLabel: 'Cook anyway' },
  plan: { question: 'plan it', confirmLabel: 'Plan anyway' },
  shop: { question: 'add its ingredients', confirmLabel: 'Add anyway' },
};

export type RecipeAction = keyof typeof ACTIONS;

interface ConflictSheetProps {
  recipe: Pick<RecipeSummary, 'conflicts'>;
  action: RecipeAction;
  onConfirm(): void;
  onCancel(): void;
}

/** Asks before `action` on a recipe that conflicts with the dietary profile. Mount it while it is open. */
export function ConflictSheet({
  recipe: { conflicts },
  action,
  onConfirm,
  onCancel,
}: ConflictSheetProps) {
  const summary = describeConflicts(conflicts)?.toLowerCase();
  if (!summary) {
    return null;
  }
  const { question, confirmLabel } = ACTIONS[action];
  const isAllergy = hasAllergyConflict(conflicts);
  const allergen = conflicts.find(({ kind }) => kind === 'allergen')?.value;
  const explanation = isAllergy
    ? 'That’s on your household’s list of foods to avoid.'
    : 'It doesn’t fit your household’s diet.';
  return (
    <ConfirmSheet
      isDestructive
      {...(allergen
        ? { emoji: ALLERGEN_OPTIONS[allergen as Allergen].emoji }
        : { icon: TriangleAlert })}
      title={`This recipe ${isAllergy ? summary : `is ${summary}`}`}
      message={`${explanation} Do you still want to ${question}?`}
      confirmLabel={confirmLabel}
      cancelLabel="Not now"
      onConfirm={onConfirm}
      onCancel={onCancel}
    />
  );
}
