import { object } from 'yup';
import { BackBar } from '../../components/BackBar';
import { bindField } from '../../components/bindField';
import { EmailField } from '../../components/EmailField';
import { PageHeading } from '../../components/PageHeading';
import { ScreenContainer } from '../../components/ScreenContainer';
import { SubmitButton } from '../../components/SubmitButton';
import { useAuth } from '../../hooks/useAuth';
import { useRequestForm } from '../../hooks/useRequestForm';
import type { StackScreenProps } from '../../navigation/types';
import { EMAIL_RULE } from '../../utils/formRules';

const SCHEMA = object({ email: EMAIL_RULE });

export function ResetPasswordScreen({
  navigation,
  route,
}: StackScreenProps<'ResetPassword'>) {
  const { requestPasswordReset } = useAuth();
  const form = useRequestForm({
    initialValues: { email: route.params.email },
    schema: SCHEMA,
    fieldsByErrorCode: { invalid_email: 'email' },
    onSubmit: async ({ email }) => {
      await requestPasswordReset({ email });
      navigation.navigate('NewPassword', { email });
    },
  });

  return (
    <ScreenContainer
      header={<BackBar onBack={navigation.goBack} />}
      contentClassName="gap-4"
    >
      <PageHeading
        title="Reset your password"
        message="Enter the address you signed up with and we’ll email you a code."
      />
      <EmailField
        {...bindField(form, 'email')}
        returnKeyType="send"
        onSubmitEditing={form.submit}
      />
      <SubmitButton form={form} label="Send code" />
    </ScreenContainer>
  );
}
