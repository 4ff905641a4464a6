import { AlertCard } from '../../components/AlertCard';
import type { Conflict } from '../../services/api';
import { describeConflicts } from '../../utils/conflicts';

/** Shows one card for allergens and custom flags, and another for diets. */
export function ConflictBanner({ conflicts }: { conflicts: Conflict[] }) {
  const allergyTitle = describeConflicts(
    conflicts.filter(({ kind }) => kind !== 'diet'),
  );
  const dietTitle = describeConflicts(
    conflicts.filter(({ kind }) => kind === 'diet'),
  );
  return (
    <>
      {allergyTitle && (
        <AlertCard
          tone="danger"
          title={allergyTitle}
          message="That’s on your household’s list of foods to avoid. Check the label of everything you use."
        />
      )}
      {dietTitle && (
        <AlertCard
          tone="warning"
          title={dietTitle}
          message="This recipe doesn’t fit your household’s diet."
        />
      )}
    </>
  );
}
