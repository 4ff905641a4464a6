import { DIET_OPTIONS } from '../../utils/dietaryOptions';
import type { DietaryFieldProps } from './dietaryForm';
import { OptionGrid } from './OptionGrid';

export function DietField({ form, isReadOnly }: DietaryFieldProps) {
  return (
    <OptionGrid
      options={DIET_OPTIONS}
      columnCount={2}
      selectedValues={form.values.diets}
      isDisabled={isReadOnly}
      onChange={diets => form.setFieldValue('diets', diets)}
    />
  );
}
