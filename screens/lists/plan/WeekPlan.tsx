import { useRef, useState } from 'react';
import Animated from 'react-native-reanimated';
import { useBottomPadding } from '../../../components/useBottomPadding';
import {
  useCookedEntryIds,
  useMealPlanEntries,
} from '../../../hooks/useMealPlan';
import { useRecipesById } from '../../../hooks/useRecipes';
import { useToday } from '../../../hooks/useToday';
import type { CalendarDate } from '../../../services/api';
import { useDevice } from '../../../services/device';
import { SCREEN_GUTTER } from '../../../theme/layout';
import { listWeekDates } from '../../../utils/mealPlan';
import { DraggableMeal } from './DraggableMeal';
import { type DragOrigin, findDropIndex } from './dropTarget';
import { EditMealSheet } from './EditMealSheet';
import { MealCard } from './MealCard';
import { PlanDayRow } from './PlanDayRow';
import type { PlannedMeal } from './plannedMeal';
import { useDragScroll } from './useDragScroll';
import { useMealEdits } from './useMealEdits';
import { WeekFooter } from './WeekFooter';
import { WeekNavigator } from './WeekNavigator';

interface WeekPlanProps {
  weekStart: CalendarDate;
  onChangeWeek(date: CalendarDate): void;
  onAddMeal(date: CalendarDate): void;
}

function useWeekMeals(dates: CalendarDate[]): PlannedMeal[] {
  const entries = useMealPlanEntries().filter(({ date }) =>
    dates.includes(date),
  );
  const recipesById = useRecipesById(entries.map(({ recipeId }) => recipeId));
  const cookedEntryIds = useCookedEntryIds();
  return entries.map(entry => ({
    entry,
    recipe: recipesById.get(entry.recipeId),
    isCooked: cookedEntryIds.has(entry.id),
  }));
}

export function WeekPlan({
  weekStart,
  onChangeWeek,
  onAddMeal,
}: WeekPlanProps) {
  const { haptics } = useDevice();
  const today = useToday();
  const dates = listWeekDates(weekStart);
  const meals = useWeekMeals(dates);
  const { rescheduleMeal } = useMealEdits();
  const [editedEntryId, setEditedEntryId] = useState<string>();
  const [draggedEntryId, setDraggedEntryId] = useState<string>();
  const [targetDate, setTargetDate] = useState<CalendarDate>();
  const dayHeights = useRef<number[]>([]);
  const editedMeal = meals.find(({ entry }) => entry.id === editedEntryId);
  const draggedMeal = meals.find(({ entry }) => entry.id === draggedEntryId);
  const paddingBottom = useBottomPadding();
  const { dragScroll, scrollViewProps } = useDragScroll(
    draggedMeal !== undefined,
    paddingBottom,
  );

  function renderMeal(meal: PlannedMeal, origin: DragOrigin) {
    const { id, date } = meal.entry;
    const findDropDate = (distance: number) =>
      dates[findDropIndex(dayHeights.current, origin, distance)] ?? date;
    return (
      <DraggableMeal
        key={id}
        entryId={id}
        isDragged={meal === draggedMeal}
        dragScroll={dragScroll}
        onLift={() => {
          haptics.play('impact');
          setDraggedEntryId(id);
          setTargetDate(date);
        }}
        onMove={distance => setTargetDate(findDropDate(distance))}
        onDrop={distance => {
          setDraggedEntryId(undefined);
          const dropDate = findDropDate(distance);
          if (dropDate !== date) {
            rescheduleMeal(meal, { date: dropDate });
          }
        }}
      >
        <MealCard
          meal={meal}
          isDragged={meal === draggedMeal}
          onEdit={() => setEditedEntryId(id)}
        />
      </DraggableMeal>
    );
  }

  function renderDay(date: CalendarDate, dayIndex: number) {
    const dayMeals = meals.filter(({ entry }) => entry.date === date);
    const isDragSource = draggedMeal?.entry.date === date;
    return (
      <PlanDayRow
        key={date}
        date={date}
        isToday={date === today}
        isDragSource={isDragSource}
        isDropTarget={!!draggedMeal && !isDragSource && date === targetDate}
        onHeightChange={height => {
          dayHeights.current[dayIndex] = height;
        }}
        onAddMeal={() => onAddMeal(date)}
      >
        {dayMeals.map((meal, mealIndex) =>
          renderMeal(meal, {
            dayIndex,
            centreFraction: (mealIndex + 0.5) / dayMeals.length,
          }),
        )}
      </PlanDayRow>
    );
  }

  return (
    <>
      <Animated.ScrollView
        {...scrollViewProps}
        contentContainerStyle={{
          paddingHorizontal: SCREEN_GUTTER,
          paddingBottom,
        }}
      >
        <WeekNavigator date={weekStart} today={today} onChange={onChangeWeek} />
        {dates.map(renderDay)}
        {meals.length > 0 && <WeekFooter weekStart={weekStart} />}
      </Animated.ScrollView>
      {editedMeal && (
        <EditMealSheet
          meal={editedMeal}
          onClose={() => setEditedEntryId(undefined)}
        />
      )}
    </>
  );
}
