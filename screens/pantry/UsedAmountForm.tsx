import { useFormik } from 'formik';
import { View } from 'react-native';
import { object } from 'yup';
import { bindField } from '../../components/bindField';
import { FilterChip } from '../../components/FilterChip';
import { FormField } from '../../components/FormField';
import { LabelButton } from '../../components/LabelButton';
import { Typography } from '../../components/Typography';
import type { PantryItem } from '../../services/api';
import { formatDecimal, multiplyDecimals } from '../../utils/decimal';
import { parseQuantity, QUANTITY_RULE } from '../../utils/foodRules';
import {
  convertQuantity,
  convertToBaseUnit,
  formatQuantity,
  getBaseUnit,
} from '../../utils/quantity';

const FRACTIONS = [
  { label: 'A quarter', factor: 0.25 },
  { label: 'Half', factor: 0.5 },
  { label: 'Three quarters', factor: 0.75 },
];
const PIECE_COUNTS = [1, 2, 3, 4];

/** Returns common amounts, in the item's base unit. */
function listShortcuts(item: PantryItem): { label: string; amount: number }[] {
  const available = convertToBaseUnit(item.quantity, item.unit);
  if (item.unit === 'pcs' && available >= 2) {
    return PIECE_COUNTS.filter(count => count < available).map(amount => ({
      label: formatQuantity(amount, 'pcs'),
      amount,
    }));
  }
  return FRACTIONS.map(({ label, factor }) => ({
    label,
    amount: multiplyDecimals(available, factor),
  }));
}

interface UsedAmountFormProps {
  item: PantryItem;
  /** `amount` is in the item's unit. */
  onSubmit(amount: number): void;
}

export function UsedAmountForm({ item, onSubmit }: UsedAmountFormProps) {
  const baseUnit = getBaseUnit(item.unit);
  const convertToItemUnit = (text: string) =>
    convertQuantity(parseQuantity(text), baseUnit, item.unit) ?? 0;
  const form = useFormik({
    initialValues: { amount: '' },
    validationSchema: object({
      amount: QUANTITY_RULE.test(
        'available',
        `You have only ${formatQuantity(item.quantity, item.unit)}.`,
        (text = '') => convertToItemUnit(text) <= item.quantity,
      ),
    }),
    onSubmit: ({ amount }) => onSubmit(convertToItemUnit(amount)),
  });
  return (
    <View className="gap-3">
      <FormField
        label="How much did you use?"
        keyboardType="decimal-pad"
        trailing={
          <Typography color="textSecondary" className="pr-3">
            {baseUnit}
          </Typography>
        }
        {...bindField(form, 'amount')}
      />
      <View className="flex-row flex-wrap gap-x-2">
        {listShortcuts(item).map(({ label, amount }) => (
          <FilterChip
            key={label}
            label={label}
            isSelected={form.values.amount === formatDecimal(amount, 2)}
            onPress={() =>
              form.setFieldValue('amount', formatDecimal(amount, 2))
            }
          />
        ))}
      </View>
      <LabelButton
        label="Take it off"
        isBusy={form.isSubmitting}
        onPress={form.submitForm}
      />
    </View>
  );
}
