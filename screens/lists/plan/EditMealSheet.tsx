import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { LabelButton } from '../../../components/LabelButton';
import { ModalSheet } from '../../../components/ModalSheet';
import { formatDate } from '../../../utils/calendarDate';
import type { MealSchedule } from '../../../utils/mealPlan';
import { MealScheduleFields } from './MealScheduleFields';
import { getMealTitle, type PlannedMeal } from './plannedMeal';
import { useMealEdits } from './useMealEdits';

interface EditMealSheetProps {
  meal: PlannedMeal;
  onClose(): void;
}

/** Moves a meal without dragging, changes its servings, or removes it. */
export function EditMealSheet({ meal, onClose }: EditMealSheetProps) {
  const { rescheduleMeal, removeMeal } = useMealEdits();
  const { date, slot, servings } = meal.entry;
  const [schedule, setSchedule] = useState<MealSchedule>({
    date,
    slot,
    servings,
  });
  const footer = (
    <>
      <LabelButton
        label={
          schedule.date === date
            ? 'Save'
            : `Move to ${formatDate(schedule.date, 'dddd')}`
        }
        onPress={() => {
          onClose();
          rescheduleMeal(meal, schedule);
        }}
      />
      <LabelButton
        variant="dangerText"
        isCompact
        icon={Trash}
        label="Remove from plan"
        onPress={() => {
          onClose();
          removeMeal(meal);
        }}
      />
    </>
  );
  return (
    <ModalSheet title={getMealTitle(meal)} onClose={onClose} footer={footer}>
      <MealScheduleFields value={schedule} onChange={setSchedule} />
    </ModalSheet>
  );
}
