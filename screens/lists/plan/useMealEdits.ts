import { useRecordEditor } from '../../../hooks/useRecords';
import { useUndoToast } from '../../../hooks/useUndoToast';
import { formatPlanDate, type MealSchedule } from '../../../utils/mealPlan';
import { getMealTitle, type PlannedMeal } from './plannedMeal';

/** Each edit works offline and shows a toast with Undo. */
export function useMealEdits() {
  const editor = useRecordEditor();
  const showUndoToast = useUndoToast();
  return {
    rescheduleMeal(meal: PlannedMeal, changes: Partial<MealSchedule>) {
      const { date = meal.entry.date } = changes;
      showUndoToast(
        date === meal.entry.date ? 'Saved' : `Moved to ${formatPlanDate(date)}`,
        editor.update('mealPlanEntries', meal.entry.id, changes),
        getMealTitle(meal),
      );
    },

    removeMeal(meal: PlannedMeal) {
      showUndoToast(
        'Removed from the plan',
        editor.delete('mealPlanEntries', meal.entry.id),
        getMealTitle(meal),
      );
    },
  };
}
