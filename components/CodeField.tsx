import KeyRound from 'lucide-react-native/icons/key-round';
import { FormField, type FormFieldProps } from './FormField';

/** For an invite code or a reset code. */
export function CodeField(fieldProps: FormFieldProps) {
  return (
    <FormField
      icon={KeyRound}
      placeholder="8 letters and numbers"
      autoCapitalize="characters"
      autoCorrect={false}
      {...fieldProps}
    />
  );
}
