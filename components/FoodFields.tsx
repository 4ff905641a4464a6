import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { FoodForm } from '../hooks/useFoodForm';
import { useHousehold } from '../hooks/useHousehold';
import { getCurrencySymbol } from '../utils/money';
import { LOCATIONS } from '../utils/shelfLife';
import { bindField } from './bindField';
import { ExpiryField } from './ExpiryField';
import { FieldLayout } from './FieldLayout';
import { FoodNameField } from './FoodNameField';
import { FormField } from './FormField';
import { LOCATION_OPTIONS } from './locationOptions';
import { SegmentedControl } from './SegmentedControl';
import { UNIT_SEGMENTS } from './unitSegments';

const LOCATION_SEGMENTS = LOCATIONS.map(location => ({
  value: location,
  ...LOCATION_OPTIONS[location],
}));

interface FoodFieldsProps {
  form: FoodForm;
  /** Shown under the name, such as a receipt line's alternatives. */
  nameAccessory?: ReactNode;
}

/** The fields of a pantry item or a receipt line. */
export function FoodFields({ form, nameAccessory }: FoodFieldsProps) {
  const { currency } = useHousehold();
  const { values } = form;
  const { error: quantityError } = bindField(form, 'quantity');
  return (
    <View className="gap-4">
      <FoodNameField
        label="Name"
        placeholder="Milk, spinach, rice…"
        autoFocus={form.initialValues.name === ''}
        {...bindField(form, 'name')}
        onChangeText={form.changeName}
      />
      {nameAccessory}
      <View className="flex-row flex-wrap gap-3">
        <FormField
          label="Quantity"
          keyboardType="decimal-pad"
          selectTextOnFocus
          error={quantityError}
          className={quantityError ? 'basis-full' : 'grow basis-24'}
          value={values.quantity}
          onChangeText={quantity => form.changeAmount({ quantity })}
        />
        <FieldLayout label="Unit" className="grow-[2] basis-[220px]">
          <SegmentedControl
            label="Unit"
            segments={UNIT_SEGMENTS}
            value={values.unit}
            className="my-1"
            onChange={unit => form.changeAmount({ unit })}
          />
        </FieldLayout>
      </View>
      <FieldLayout label="Kept in">
        <SegmentedControl
          label="Kept in"
          segments={LOCATION_SEGMENTS}
          value={values.location}
          onChange={form.changeLocation}
        />
      </FieldLayout>
      <ExpiryField
        value={values.expiryDate}
        isEstimated={values.isExpiryEstimated}
        onChange={form.changeExpiryDate}
      />
      <FormField
        label="Price paid"
        hint="Optional. Counts towards food rescued."
        prefix={getCurrencySymbol(currency)}
        keyboardType="decimal-pad"
        {...bindField(form, 'price')}
      />
    </View>
  );
}
