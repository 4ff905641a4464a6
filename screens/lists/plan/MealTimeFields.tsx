import clsx from 'clsx';
import { View } from 'react-native';
import { PressableScale } from '../../../components/PressableScale';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { useMealPlanEntries } from '../../../hooks/useMealPlan';
import { useToday } from '../../../hooks/useToday';
import {
  formatPlanDate,
  hasMealAt,
  listWeekDates,
  MEAL_SLOT_LABELS,
  MEAL_SLOTS,
  type MealTime,
} from '../../../utils/mealPlan';
import { DateLabel } from './DateLabel';
import { WeekNavigator } from './WeekNavigator';

const SLOT_SEGMENTS = MEAL_SLOTS.map(slot => ({
  value: slot,
  label: MEAL_SLOT_LABELS[slot],
}));

interface MealTimeFieldsProps {
  value: MealTime;
  onChange(value: MealTime): void;
}

/** Picks a day and a slot. A dot marks each day that already has a meal in the slot. */
export function MealTimeFields({ value, onChange }: MealTimeFieldsProps) {
  const entries = useMealPlanEntries();
  const today = useToday();
  const { slot } = value;
  return (
    <View className="gap-1">
      <WeekNavigator
        date={value.date}
        today={today}
        onChange={date => onChange({ date, slot })}
      />
      <View
        role="radiogroup"
        aria-label="Day"
        className="w-full min-w-[308px] flex-row justify-between self-center"
      >
        {listWeekDates(value.date).map(date => {
          const isSelected = date === value.date;
          const isTaken = hasMealAt(entries, { date, slot });
          const idleAppearance = date === today ? 'accentText' : 'plain';
          const label = formatPlanDate(date);
          return (
            <PressableScale
              key={date}
              role="radio"
              aria-label={isTaken ? `${label}, ${slot} planned` : label}
              aria-checked={isSelected}
              onPress={() => onChange({ date, slot })}
              className="items-center gap-1"
            >
              <DateLabel
                date={date}
                label={label}
                appearance={isSelected ? 'inverse' : idleAppearance}
              />
              <View
                className={clsx(
                  'h-1.5 w-1.5 rounded-full',
                  isTaken && 'bg-accent',
                )}
              />
            </PressableScale>
          );
        })}
      </View>
      <SegmentedControl
        label="Meal"
        segments={SLOT_SEGMENTS}
        value={slot}
        onChange={newSlot => onChange({ date: value.date, slot: newSlot })}
        className="mt-2"
      />
    </View>
  );
}
