import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import type { TextInput } from 'react-native';
import { object } from 'yup';
import { BackBar } from '../../components/BackBar';
import { bindField } from '../../components/bindField';
import { CodeField } from '../../components/CodeField';
import { LabelButton } from '../../components/LabelButton';
import { PageHeading } from '../../components/PageHeading';
import { PasswordField } from '../../components/PasswordField';
import { ScreenContainer } from '../../components/ScreenContainer';
import { SubmitButton } from '../../components/SubmitButton';
import { useShowToast } from '../../components/ToastProvider';
import { useAuth } from '../../hooks/useAuth';
import { useRequestForm } from '../../hooks/useRequestForm';
import type { StackScreenProps } from '../../navigation/types';
import { describeError } from '../../services/api';
import {
  CODE_RULE,
  NEW_PASSWORD_HINT,
  NEW_PASSWORD_RULE,
} from '../../utils/formRules';

const SCHEMA = object({ code: CODE_RULE, password: NEW_PASSWORD_RULE });

export function NewPasswordScreen({
  navigation,
  route,
}: StackScreenProps<'NewPassword'>) {
  const { email } = route.params;
  const { confirmPasswordReset, requestPasswordReset } = useAuth();
  const showToast = useShowToast();
  const passwordInput = useRef<TextInput>(null);
  const form = useRequestForm({
    initialValues: { code: '', password: '' },
    schema: SCHEMA,
    fieldsByErrorCode: {
      invalid_reset_code: 'code',
      password_too_long: 'password',
    },
    onSubmit: values => confirmPasswordReset({ email, ...values }),
  });
  const resend = useMutation({
    mutationFn: () => requestPasswordReset({ email }),
    onSuccess: () => showToast({ title: 'A new code is on its way' }),
    onError: error => showToast({ title: describeError(error) }),
  });

  return (
    <ScreenContainer
      header={<BackBar onBack={navigation.goBack} />}
      contentClassName="gap-4"
    >
      <PageHeading
        title="Check your email"
        message={`If ${email} has an account, we’ve sent it a code.`}
      />
      <CodeField
        {...bindField(form, 'code')}
        label="Reset code"
        autoComplete="one-time-code"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => passwordInput.current?.focus()}
      />
      <PasswordField
        {...bindField(form, 'password')}
        ref={passwordInput}
        label="New password"
        hint={NEW_PASSWORD_HINT}
        autoComplete="new-password"
        returnKeyType="go"
        onSubmitEditing={form.submit}
      />
      <SubmitButton form={form} label="Save and sign in" />
      <LabelButton
        variant="text"
        isCompact
        label="Send a new code"
        isBusy={resend.isPending}
        onPress={resend.mutate}
      />
    </ScreenContainer>
  );
}
