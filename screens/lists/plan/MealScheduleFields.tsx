import { View } from 'react-native';
import { ServingsStepper } from '../../../components/recipes/ServingsStepper';
import { Typography } from '../../../components/Typography';
import type { MealSchedule } from '../../../utils/mealPlan';
import { MealTimeFields } from './MealTimeFields';

interface MealScheduleFieldsProps {
  value: MealSchedule;
  onChange(value: MealSchedule): void;
}

export function MealScheduleFields({
  value,
  onChange,
}: MealScheduleFieldsProps) {
  return (
    <>
      <MealTimeFields
        value={value}
        onChange={time => onChange({ ...value, ...time })}
      />
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Typography variant="bodyStrong">How many?</Typography>
        <ServingsStepper
          servings={value.servings}
          onChange={servings => onChange({ ...value, servings })}
        />
      </View>
    </>
  );
}
