import Crown from 'lucide-react-native/icons/crown';
import { object } from 'yup';
import { AlertCard } from '../../components/AlertCard';
import { bindField } from '../../components/bindField';
import { PasswordField } from '../../components/PasswordField';
import { ScreenContainer } from '../../components/ScreenContainer';
import { StatusPlaceholder } from '../../components/StatusPlaceholder';
import { SubmitButton } from '../../components/SubmitButton';
import { TitleBar } from '../../components/TitleBar';
import { useShowToast } from '../../components/ToastProvider';
import { useSession } from '../../contexts/SessionContext';
import { useAccount } from '../../hooks/useAccount';
import { useIsOwner } from '../../hooks/useHousehold';
import { useRequestForm } from '../../hooks/useRequestForm';
import type { StackScreenProps } from '../../navigation/types';
import type { Household } from '../../services/api';
import { CURRENT_PASSWORD_RULE } from '../../utils/formRules';

const SCHEMA = object({ password: CURRENT_PASSWORD_RULE });

export function DeleteAccountScreen({
  navigation,
}: StackScreenProps<'DeleteAccount'>) {
  const { household } = useSession();
  const needsNewOwner = useIsOwner() && household?.members.length !== 1;
  return (
    <ScreenContainer
      header={<TitleBar title="Delete account" onBack={navigation.goBack} />}
      contentClassName="gap-4"
    >
      {needsNewOwner ? (
        <StatusPlaceholder
          icon={Crown}
          tone="warning"
          title="Choose a new owner first"
          message="Other people still use your household. Make one of them the owner, then delete your account."
          primaryAction={{
            label: 'Back to Settings',
            onPress: navigation.goBack,
          }}
        />
      ) : (
        <DeletionForm household={household} />
      )}
    </ScreenContainer>
  );
}

function describeDeletion(household: Household | null): string {
  const accountText =
    'Your account, your chats and the receipt photos you took will be deleted.';
  if (!household) {
    return accountText;
  }
  return household.members.length === 1
    ? `${accountText} So will ${household.name}, with its pantry, plan and lists.`
    : `${accountText} The others in ${household.name} keep its pantry, plan and lists.`;
}

function DeletionForm({ household }: { household: Household | null }) {
  const { deleteAccount } = useAccount();
  const showToast = useShowToast();
  const form = useRequestForm({
    initialValues: { password: '' },
    schema: SCHEMA,
    fieldsByErrorCode: { wrong_password: 'password' },
    onSubmit: async values => {
      await deleteAccount(values);
      showToast({ title: 'Your account has been deleted' });
    },
  });
  return (
    <>
      <AlertCard
        tone="danger"
        title="This can’t be undone"
        message={describeDeletion(household)}
      />
      <PasswordField
        {...bindField(form, 'password')}
        label="Password"
        hint="To confirm that it’s you."
        autoComplete="current-password"
      />
      <SubmitButton form={form} variant="danger" label="Delete my account" />
    </>
  );
}
