import { object } from 'yup';
import { BackBar } from '../../components/BackBar';
import { bindField } from '../../components/bindField';
import { CodeField } from '../../components/CodeField';
import { PageHeading } from '../../components/PageHeading';
import { ScreenContainer } from '../../components/ScreenContainer';
import { SubmitButton } from '../../components/SubmitButton';
import { useHouseholdSetup } from '../../hooks/useHouseholdSetup';
import { useRequestForm } from '../../hooks/useRequestForm';
import type { StackScreenProps } from '../../navigation/types';
import { CODE_RULE } from '../../utils/formRules';

const SCHEMA = object({ inviteCode: CODE_RULE });

export function JoinHouseholdScreen({
  navigation,
}: StackScreenProps<'JoinHousehold'>) {
  const { joinHousehold } = useHouseholdSetup();
  const form = useRequestForm({
    initialValues: { inviteCode: '' },
    schema: SCHEMA,
    fieldsByErrorCode: { invalid_invite_code: 'inviteCode' },
    onSubmit: joinHousehold,
  });
  return (
    <ScreenContainer
      header={<BackBar onBack={navigation.goBack} />}
      contentClassName="gap-4"
    >
      <PageHeading
        title="Join a household"
        message="Ask the person who set it up for the invite code. It’s at the top of their Settings."
      />
      <CodeField
        {...bindField(form, 'inviteCode')}
        label="Invite code"
        autoComplete="off"
        returnKeyType="go"
        onSubmitEditing={form.submit}
      />
      <SubmitButton form={form} label="Join household" />
    </ScreenContainer>
  );
}
