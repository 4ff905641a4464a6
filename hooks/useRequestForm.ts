import { type FormikValues, useFormik } from 'formik';
import type { Schema } from 'yup';
import { ApiError, type ApiErrorCode, describeError } from '../services/api';

interface RequestFormOptions<Values> {
  initialValues: Values;
  schema?: Schema<Values>;
  /** The field under which each error of the server appears. Any other error becomes `requestError`. */
  fieldsByErrorCode?: Partial<Record<ApiErrorCode, keyof Values & string>>;
  /** Resets the form when `initialValues` change. */
  enableReinitialize?: boolean;
  /** Receives the values as `schema` casts them, for example trimmed. */
  onSubmit(values: Values): Promise<unknown>;
}

/** A formik form that is sent to the server. A failure is shown and keeps the typed values. */
export function useRequestForm<Values extends FormikValues>({
  initialValues,
  schema,
  fieldsByErrorCode = {},
  enableReinitialize,
  onSubmit,
}: RequestFormOptions<Values>) {
  const form = useFormik({
    initialValues,
    validationSchema: schema,
    enableReinitialize,
    onSubmit: async (values, { setFieldError, setStatus }) => {
      setStatus(undefined);
      try {
        await onSubmit(schema ? schema.cast(values) : values);
      } catch (error) {
        const field =
          error instanceof ApiError && fieldsByErrorCode[error.code];
        if (field) {
          setFieldError(field, describeError(error));
        } else {
          setStatus(describeError(error));
        }
      }
    },
  });
  return {
    ...form,
    requestError: form.status as string | undefined,
    /** Does nothing while a request is in flight, so it is safe for the keyboard's return key. */
    submit: () => {
      if (!form.isSubmitting) {
        form.submitForm();
      }
    },
  };
}

export type RequestForm<Values extends FormikValues> = ReturnType<
  typeof useRequestForm<Values>
>;
