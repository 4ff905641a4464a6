import { View } from 'react-native';
import { FieldError } from './FieldError';
import { LabelButton, type LabelButtonProps } from './LabelButton';

interface SubmitButtonProps extends Omit<LabelButtonProps, 'onPress'> {
  /** The result of useRequestForm. */
  form: { isSubmitting: boolean; requestError?: string; submit(): void };
}

/** Submits the form, and shows above itself an error that belongs to no field. */
export function SubmitButton({ form, ...buttonProps }: SubmitButtonProps) {
  return (
    <View className="gap-3">
      {form.requestError && <FieldError message={form.requestError} />}
      <LabelButton
        isBusy={form.isSubmitting}
        onPress={form.submit}
        {...buttonProps}
      />
    </View>
  );
}
