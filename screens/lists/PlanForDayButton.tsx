import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import { useState } from 'react';
import { LabelButton } from '../../components/LabelButton';
import { ModalSheet } from '../../components/ModalSheet';
import { useConflictGuard } from '../../components/recipes/useConflictGuard';
import { useMealPlanEntries, usePlanMeal } from '../../hooks/useMealPlan';
import { useToday } from '../../hooks/useToday';
import type { RecipeSummary } from '../../services/api';
import { formatDate } from '../../utils/calendarDate';
import { findOpenDate, type MealSchedule } from '../../utils/mealPlan';
import { MealScheduleFields } from './plan/MealScheduleFields';

interface PlanForDayButtonProps {
  recipe: RecipeSummary;
  servings: number;
  className?: string;
}

export function PlanForDayButton({
  recipe,
  servings,
  className,
}: PlanForDayButtonProps) {
  const { guardAction, conflictSheet } = useConflictGuard(recipe, 'plan');
  const entries = useMealPlanEntries();
  const today = useToday();
  const planMeal = usePlanMeal();
  // Null while the sheet is closed.
  const [schedule, setSchedule] = useState<MealSchedule | null>(null);

  function openSheet() {
    const slot = recipe.course === 'breakfast' ? 'breakfast' : 'dinner';
    const date = findOpenDate(entries, { date: today, slot });
    setSchedule({ date, slot, servings });
  }

  return (
    <>
      <LabelButton
        variant="outlined"
        isCompact
        icon={CalendarPlus}
        label="Plan for day"
        className={className}
        onPress={() => guardAction(openSheet)}
      />
      {conflictSheet}
      {schedule && (
        <ModalSheet
          title={recipe.title}
          onClose={() => setSchedule(null)}
          footer={
            <LabelButton
              label={`Plan for ${formatDate(schedule.date, 'dddd')}`}
              onPress={() => {
                setSchedule(null);
                planMeal(recipe, schedule);
              }}
            />
          }
        >
          <MealScheduleFields value={schedule} onChange={setSchedule} />
        </ModalSheet>
      )}
    </>
  );
}
