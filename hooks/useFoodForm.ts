import { useFormik } from 'formik';
import { useRef, useState } from 'react';
import { object } from 'yup';
import type { CalendarDate, Location, ShelfLife } from '../services/api';
import { formatDecimal, parseDecimal } from '../utils/decimal';
import {
  FOOD_NAME_RULE,
  parseQuantity,
  PRICE_RULE,
  QUANTITY_RULE,
} from '../utils/foodRules';
import { formatPriceInput } from '../utils/money';
import type { FoodDetails } from '../utils/pantryItem';
import { useCatalogue } from './useCatalogue';
import { useHousehold } from './useHousehold';

const FOOD_SCHEMA = object({
  name: FOOD_NAME_RULE,
  quantity: QUANTITY_RULE,
  price: PRICE_RULE,
});

type FoodValues = Omit<FoodDetails, 'quantity' | 'price'> &
  Record<'quantity' | 'price', string>;

interface FoodFormOptions {
  /** Read on the first render only. Omit it for a new food. */
  food?: FoodDetails;
  /** The fields that a new name must leave alone. A field joins them when the user changes it. */
  fixedFields?: { quantity?: boolean; location?: boolean };
  estimateExpiry(shelfLife: ShelfLife, location: Location): CalendarDate;
  onSubmit(details: FoodDetails): void;
}

export type FoodForm = ReturnType<typeof useFoodForm>;

/** The form behind FoodFields. The name fills in what the user has not set, and a typed date is never re-estimated. */
export function useFoodForm({
  food,
  fixedFields,
  estimateExpiry,
  onSubmit,
}: FoodFormOptions) {
  const catalogue = useCatalogue();
  const { currency } = useHousehold();

  // Formik's `touched` cannot hold this, because a submit touches every field.
  const isFixed = useRef({ ...fixedFields }).current;

  function estimateFor(name: string, location: Location) {
    const shelfLife = catalogue.getShelfLife(catalogue.findSimilar(name));
    return estimateExpiry(shelfLife, location);
  }

  const [initialFood] = useState<FoodDetails>(
    () =>
      food ?? {
        name: '',
        quantity: 1,
        unit: 'pcs',
        location: 'fridge',
        expiryDate: estimateFor('', 'fridge'),
        isExpiryEstimated: true,
        price: null,
      },
  );
  const initialValues = formatValues(initialFood, currency);

  const form = useFormik<FoodValues>({
    initialValues,
    validationSchema: FOOD_SCHEMA,
    onSubmit: async values =>
      onSubmit({
        ...values,
        name: values.name.trim(),
        quantity: parseQuantity(values.quantity),
        // The field shows a rounded price, which must not replace the exact one.
        price:
          values.price === initialValues.price
            ? initialFood.price
            : parseDecimal(values.price),
      }),
  });

  function changeAndEstimate(changes: Partial<FoodValues>) {
    const values = { ...form.values, ...changes };
    const expiryDate = values.isExpiryEstimated
      ? estimateFor(values.name, values.location)
      : values.expiryDate;
    form.setValues({ ...values, expiryDate });
  }

  return {
    ...form,

    changeName(name: string) {
      const ingredient = catalogue.findSimilar(name);
      if (ingredient === catalogue.findSimilar(form.values.name)) {
        form.setFieldValue('name', name);
        return;
      }
      const defaults = ingredient
        ? {
            location: ingredient.location,
            quantity: formatDecimal(ingredient.packQuantity),
            unit: ingredient.packUnit,
          }
        : initialValues;
      const { quantity, unit } = isFixed.quantity ? form.values : defaults;
      const { location } = isFixed.location ? form.values : defaults;
      changeAndEstimate({ name, quantity, unit, location });
    },

    changeAmount(changes: Partial<Pick<FoodValues, 'quantity' | 'unit'>>) {
      isFixed.quantity = true;
      form.setValues({ ...form.values, ...changes });
    },

    changeLocation(location: Location) {
      isFixed.location = true;
      changeAndEstimate({ location });
    },

    changeExpiryDate(expiryDate: CalendarDate) {
      form.setValues({ ...form.values, expiryDate, isExpiryEstimated: false });
    },
  };
}

function formatValues(food: FoodDetails, currency: string): FoodValues {
  const { name, unit, location, expiryDate, isExpiryEstimated, price } = food;
  return {
    name,
    quantity: formatDecimal(food.quantity),
    unit,
    location,
    expiryDate,
    isExpiryEstimated,
    price: price === null ? '' : formatPriceInput(price, currency),
  };
}
