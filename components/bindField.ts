import type { FormikProps } from 'formik';

/** Connects a FormField to a string value of a formik form. Errors appear from the first submit on. */
export function bindField<
  Name extends string,
  Values extends Record<Name, string>,
>(form: FormikProps<Values>, name: Name) {
  const { error } = form.getFieldMeta(name);
  return {
    value: form.values[name],
    error: form.submitCount > 0 ? error : undefined,
    onChangeText: (text: string) => {
      form.setFieldValue(name, text);
    },
  };
}
