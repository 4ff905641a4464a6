import Mail from 'lucide-react-native/icons/mail';
import { FormField, type FormFieldProps } from './FormField';

export function EmailField(fieldProps: Partial<FormFieldProps>) {
  return (
    <FormField
      label="Email"
      icon={Mail}
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...fieldProps}
    />
  );
}
