import type { FormikProps } from 'formik';
import { array, mixed, object, string } from 'yup';
import type { Allergen, Diet, Household } from '../../services/api';
import { addCustomFlags, validateCustomFlags } from '../../utils/customFlags';

type DietaryProfile = Pick<Household, 'allergens' | 'customFlags' | 'diets'>;

export interface DietaryValues extends DietaryProfile {
  /** Typed in the flag field and not added yet. */
  flagInput: string;
}

/** The part of a formik form that the dietary fields use; the form may have other values too. */
export interface DietaryFieldProps {
  form: Pick<FormikProps<DietaryValues>, 'values' | 'errors'> & {
    setFieldValue(name: keyof DietaryValues, value: unknown): unknown;
    setFieldError(name: keyof DietaryValues, message: string): void;
  };
  isReadOnly?: boolean;
}

export const DIETARY_SCHEMA = object({
  allergens: array(mixed<Allergen>().required()).required(),
  customFlags: array(string().required()).required(),
  diets: array(mixed<Diet>().required()).required(),
  flagInput: string()
    .default('')
    .test((flagInput, { parent, createError }) => {
      const message = validateCustomFlags(
        addCustomFlags(parent.customFlags, flagInput),
      );
      return message ? createError({ message }) : true;
    }),
});

/** Includes `flagInput`, so that a food that was typed and not added is still avoided. */
export function buildDietaryProfile(values: DietaryValues): DietaryProfile {
  return {
    allergens: values.allergens,
    customFlags: addCustomFlags(values.customFlags, values.flagInput),
    diets: values.diets,
  };
}
