import Check from 'lucide-react-native/icons/check';
import { useRef } from 'react';
import type { TextInput } from 'react-native';
import { object } from 'yup';
import { bindField } from '../../components/bindField';
import { PasswordField } from '../../components/PasswordField';
import { ScreenContainer } from '../../components/ScreenContainer';
import { SubmitButton } from '../../components/SubmitButton';
import { TitleBar } from '../../components/TitleBar';
import { useShowToast } from '../../components/ToastProvider';
import { Typography } from '../../components/Typography';
import { useAccount } from '../../hooks/useAccount';
import { useRequestForm } from '../../hooks/useRequestForm';
import type { StackScreenProps } from '../../navigation/types';
import {
  CURRENT_PASSWORD_RULE,
  NEW_PASSWORD_HINT,
  NEW_PASSWORD_RULE,
} from '../../utils/formRules';

const SCHEMA = object({
  currentPassword: CURRENT_PASSWORD_RULE,
  newPassword: NEW_PASSWORD_RULE,
});

export function ChangePasswordScreen({
  navigation,
}: StackScreenProps<'ChangePassword'>) {
  const { changePassword } = useAccount();
  const showToast = useShowToast();
  const newPasswordInput = useRef<TextInput>(null);
  const form = useRequestForm({
    initialValues: { currentPassword: '', newPassword: '' },
    schema: SCHEMA,
    fieldsByErrorCode: {
      wrong_password: 'currentPassword',
      password_too_long: 'newPassword',
    },
    onSubmit: async values => {
      await changePassword(values);
      navigation.goBack();
      showToast({ icon: Check, title: 'Password changed' });
    },
  });
  return (
    <ScreenContainer
      header={<TitleBar title="Change password" onBack={navigation.goBack} />}
      contentClassName="gap-4"
    >
      <Typography color="textSecondary">
        You’ll stay signed in here, and be signed out on your other devices.
      </Typography>
      <PasswordField
        {...bindField(form, 'currentPassword')}
        label="Current password"
        autoComplete="current-password"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => newPasswordInput.current?.focus()}
      />
      <PasswordField
        {...bindField(form, 'newPassword')}
        ref={newPasswordInput}
        label="New password"
        hint={NEW_PASSWORD_HINT}
        autoComplete="new-password"
        returnKeyType="done"
        onSubmitEditing={form.submit}
      />
      <SubmitButton form={form} label="Save password" />
    </ScreenContainer>
  );
}
