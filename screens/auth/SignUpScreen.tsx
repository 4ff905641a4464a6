import User from 'lucide-react-native/icons/user';
import { useRef } from 'react';
import type { TextInput } from 'react-native';
import { object } from 'yup';
import { BackBar } from '../../components/BackBar';
import { bindField } from '../../components/bindField';
import { EmailField } from '../../components/EmailField';
import { FormField } from '../../components/FormField';
import { PageHeading } from '../../components/PageHeading';
import { PasswordField } from '../../components/PasswordField';
import { ScreenContainer } from '../../components/ScreenContainer';
import { SubmitButton } from '../../components/SubmitButton';
import { useAuth } from '../../hooks/useAuth';
import { useRequestForm } from '../../hooks/useRequestForm';
import type { StackScreenProps } from '../../navigation/types';
import {
  DISPLAY_NAME_RULE,
  EMAIL_RULE,
  NEW_PASSWORD_HINT,
  NEW_PASSWORD_RULE,
} from '../../utils/formRules';
import { AlternativePrompt } from './AlternativePrompt';

const SCHEMA = object({
  displayName: DISPLAY_NAME_RULE,
  email: EMAIL_RULE,
  password: NEW_PASSWORD_RULE,
});

export function SignUpScreen({ navigation }: StackScreenProps<'SignUp'>) {
  const { signUp } = useAuth();
  const emailInput = useRef<TextInput>(null);
  const passwordInput = useRef<TextInput>(null);
  const form = useRequestForm({
    initialValues: { displayName: '', email: '', password: '' },
    schema: SCHEMA,
    fieldsByErrorCode: {
      invalid_email: 'email',
      email_taken: 'email',
      password_too_long: 'password',
    },
    onSubmit: signUp,
  });

  return (
    <ScreenContainer
      header={<BackBar onBack={navigation.goBack} />}
      contentClassName="gap-4"
    >
      <PageHeading
        title="Create your account"
        message="Scan a receipt and your pantry fills itself. It takes about a minute to set up."
      />
      <FormField
        {...bindField(form, 'displayName')}
        label="Your name"
        icon={User}
        autoComplete="name"
        autoCapitalize="words"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => emailInput.current?.focus()}
      />
      <EmailField
        {...bindField(form, 'email')}
        ref={emailInput}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => passwordInput.current?.focus()}
      />
      <PasswordField
        {...bindField(form, 'password')}
        ref={passwordInput}
        label="Password"
        hint={NEW_PASSWORD_HINT}
        autoComplete="new-password"
        returnKeyType="go"
        onSubmitEditing={form.submit}
      />
      <SubmitButton form={form} label="Create account" />
      <AlternativePrompt
        question="Already have an account?"
        actionLabel="Sign in"
        onPress={navigation.goBack}
      />
    </ScreenContainer>
  );
}
