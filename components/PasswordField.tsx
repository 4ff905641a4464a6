import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Lock from 'lucide-react-native/icons/lock';
import { useState } from 'react';
import { FormField, type FormFieldProps } from './FormField';
import { IconButton } from './IconButton';

interface PasswordFieldProps extends FormFieldProps {
  autoComplete: 'current-password' | 'new-password';
}

export function PasswordField(fieldProps: PasswordFieldProps) {
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <FormField
      icon={Lock}
      secureTextEntry={!isRevealed}
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        <IconButton
          variant="plain"
          icon={isRevealed ? EyeOff : Eye}
          label={`${isRevealed ? 'Hide' : 'Show'} ${fieldProps.label.toLowerCase()}`}
          onPress={() => setIsRevealed(!isRevealed)}
        />
      }
      {...fieldProps}
    />
  );
}
