import { useQuery } from '@tanstack/react-query';
import { useApi } from '../contexts/SessionContext';
import type { CalendarDate, RecipeSummary, SmartPlan } from '../services/api';
import { createDerivedQueryKey } from '../services/session/queryClient';
import { hasMealAt } from '../utils/mealPlan';
import { listRecipeConflicts } from '../utils/recipeConflicts';
import { useHousehold } from './useHousehold';
import { useMealPlanEntries } from './useMealPlan';
import { useSyncSnapshot } from './useSync';
import { useToday } from './useToday';

export interface SmartPlanOffer {
  plan: SmartPlan;
  /** Each recipe of the plan, on an open date. */
  dinners: { recipe: RecipeSummary; date: CalendarDate }[];
  firstDate: CalendarDate;
}

/** Returns null when there is no plan, or when a cached plan predates a cook or no longer fits the open dates or the dietary profile. */
export function useSmartPlan(): SmartPlanOffer | null {
  const api = useApi();
  const entries = useMealPlanEntries();
  const today = useToday();
  const household = useHousehold();
  const { data: plan } = useQuery({
    queryKey: createDerivedQueryKey('smartPlan'),
    queryFn: ({ signal }) => api.get('/smart-plan', { signal }),
    meta: { isPersisted: true },
  });
  const hasUnsentCookConfirmation = useSyncSnapshot(
    snapshot => snapshot.hasUnsentCookConfirmation,
  );
  const hasConflict = (recipe: RecipeSummary) =>
    listRecipeConflicts(recipe, household).length > 0;
  if (!plan || hasUnsentCookConfirmation || plan.recipes.some(hasConflict)) {
    return null;
  }
  const isOpen = (date: CalendarDate) =>
    date >= today && !hasMealAt(entries, { date, slot: 'dinner' });
  const dinners = plan.recipes.flatMap((recipe, index) => {
    // A dinner never moves to a later date, because its ingredients may expire first.
    const date = plan.openDates[index];
    const isPlanned = entries.some(
      entry =>
        entry.recipeId === recipe.id && plan.openDates.includes(entry.date),
    );
    return date && isOpen(date) && !isPlanned ? [{ recipe, date }] : [];
  });
  const [firstDinner] = dinners;
  return firstDinner && dinners.length === plan.recipes.length
    ? { plan, dinners, firstDate: firstDinner.date }
    : null;
}
