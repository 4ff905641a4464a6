import { useState } from 'react';
import type { RecipeSummary } from '../../services/api';
import { ConflictSheet, type RecipeAction } from './ConflictSheet';

/** `guardAction` runs its callback at once, or after confirmation when `recipe` conflicts. Render `conflictSheet`. */
export function useConflictGuard(
  recipe: Pick<RecipeSummary, 'conflicts'>,
  action: RecipeAction,
) {
  const [pending, setPending] = useState<{ callback(): void } | null>(null);

  function guardAction(callback: () => void) {
    if (recipe.conflicts.length > 0) {
      setPending({ callback });
    } else {
      callback();
    }
  }

  const conflictSheet = pending && (
    <ConflictSheet
      recipe={recipe}
      action={action}
      onCancel={() => setPending(null)}
      onConfirm={() => {
        setPending(null);
        pending.callback();
      }}
    />
  );
  return { guardAction, conflictSheet };
}
