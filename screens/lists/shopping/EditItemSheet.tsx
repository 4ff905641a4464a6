import { useFormik } from 'formik';
import Trash from 'lucide-react-native/icons/trash';
import { object } from 'yup';
import { bindField } from '../../../components/bindField';
import { FieldLayout } from '../../../components/FieldLayout';
import { FoodNameField } from '../../../components/FoodNameField';
import { FormField } from '../../../components/FormField';
import { LabelButton } from '../../../components/LabelButton';
import { ModalSheet } from '../../../components/ModalSheet';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { UNIT_SEGMENTS } from '../../../components/unitSegments';
import { useShoppingActions } from '../../../hooks/useShoppingList';
import { useUndoToast } from '../../../hooks/useUndoToast';
import { formatDecimal } from '../../../utils/decimal';
import {
  FOOD_NAME_RULE,
  parseQuantity,
  QUANTITY_RULE,
} from '../../../utils/foodRules';
import type { ShoppingRow } from '../../../utils/shoppingRows';

const ITEM_SCHEMA = object({
  name: FOOD_NAME_RULE,
  quantity: QUANTITY_RULE.optional(),
});

interface EditItemSheetProps {
  row: ShoppingRow;
  onDelete(): void;
  onClose(): void;
}

export function EditItemSheet({ row, onDelete, onClose }: EditItemSheetProps) {
  const { renameRow, replaceRow } = useShoppingActions();
  const showUndoToast = useUndoToast();
  const [amount] = row.amounts;
  const form = useFormik({
    initialValues: {
      name: row.name,
      quantity: amount ? formatDecimal(amount.quantity) : '',
      unit: amount?.unit ?? 'pcs',
    },
    validationSchema: ITEM_SCHEMA,
    onSubmit: values => {
      onClose();
      const name = values.name.trim();
      const { quantity, unit } = values;
      const isAmountChanged =
        quantity !== form.initialValues.quantity ||
        unit !== form.initialValues.unit;
      if (isAmountChanged) {
        const newAmount = quantity
          ? { quantity: parseQuantity(quantity), unit }
          : null;
        showUndoToast(
          `${name} saved`,
          replaceRow(row, { name, amount: newAmount }),
        );
      } else if (name !== row.name) {
        showUndoToast(`${name} saved`, renameRow(row, name));
      }
    },
  });

  return (
    <ModalSheet title="Edit item" onClose={onClose}>
      <FoodNameField label="Name" {...bindField(form, 'name')} />
      <FormField
        label="Quantity"
        placeholder="Optional"
        keyboardType="decimal-pad"
        selectTextOnFocus
        {...bindField(form, 'quantity')}
      />
      <FieldLayout label="Unit">
        <SegmentedControl
          label="Unit"
          segments={UNIT_SEGMENTS}
          value={form.values.unit}
          onChange={unit => form.setFieldValue('unit', unit)}
        />
      </FieldLayout>
      <LabelButton label="Save" onPress={form.submitForm} />
      <LabelButton
        variant="dangerText"
        isCompact
        icon={Trash}
        label="Delete from list"
        className="-mt-2"
        onPress={() => {
          onClose();
          onDelete();
        }}
      />
    </ModalSheet>
  );
}
