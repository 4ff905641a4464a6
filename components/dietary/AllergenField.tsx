import { ALLERGEN_OPTIONS } from '../../utils/dietaryOptions';
import type { DietaryFieldProps } from './dietaryForm';
import { OptionGrid } from './OptionGrid';

export function AllergenField({ form, isReadOnly }: DietaryFieldProps) {
  return (
    <OptionGrid
      options={ALLERGEN_OPTIONS}
      columnCount={3}
      selectedValues={form.values.allergens}
      isDisabled={isReadOnly}
      onChange={allergens => form.setFieldValue('allergens', allergens)}
    />
  );
}
