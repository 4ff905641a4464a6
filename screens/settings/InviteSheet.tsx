import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Send from 'lucide-react-native/icons/send';
import Share from 'lucide-react-native/icons/share';
import { View } from 'react-native';
import { object } from 'yup';
import { bindField } from '../../components/bindField';
import { EmailField } from '../../components/EmailField';
import { LabelButton } from '../../components/LabelButton';
import { ModalSheet } from '../../components/ModalSheet';
import { SubmitButton } from '../../components/SubmitButton';
import { useShowToast } from '../../components/ToastProvider';
import { Typography } from '../../components/Typography';
import { useHousehold } from '../../hooks/useHousehold';
import { useHouseholdSettings } from '../../hooks/useHouseholdSettings';
import { useRequestForm } from '../../hooks/useRequestForm';
import { useDevice } from '../../services/device';
import { EMAIL_RULE } from '../../utils/formRules';

const SCHEMA = object({ email: EMAIL_RULE });

interface InviteSheetProps {
  formattedCode: string;
  onRotate(): void;
  onClose(): void;
}

export function InviteSheet({
  formattedCode,
  onRotate,
  onClose,
}: InviteSheetProps) {
  const { name } = useHousehold();
  const { sendInvitation } = useHouseholdSettings();
  const { sharing } = useDevice();
  const showToast = useShowToast();
  const form = useRequestForm({
    initialValues: { email: '' },
    schema: SCHEMA,
    fieldsByErrorCode: { invalid_email: 'email' },
    onSubmit: async ({ email }) => {
      await sendInvitation({ email });
      onClose();
      showToast({ icon: Send, title: 'Invitation sent', message: email });
    },
  });

  function shareCode() {
    sharing.shareText(
      `Join ${name} on Larderly. Create an account, choose “Join with a code” and enter ${formattedCode}.`,
    );
  }

  return (
    <ModalSheet title="Invite someone" onClose={onClose}>
      <View className="items-center rounded-large bg-accent-subtle px-4 pb-1 pt-4">
        <Typography selectable variant="title" className="tracking-[3px]">
          {formattedCode}
        </Typography>
        <Typography
          variant="caption"
          color="textSecondary"
          className="text-center"
        >
          Anyone with this code can join your household.
        </Typography>
        <LabelButton
          variant="text"
          isCompact
          icon={RefreshCw}
          label="Get a new code"
          onPress={onRotate}
        />
      </View>
      <LabelButton icon={Share} label="Share code" onPress={shareCode} />
      <View className="gap-2">
        <EmailField
          {...bindField(form, 'email')}
          label="Or send it by email"
          placeholder="name@example.com"
          autoComplete="off"
          returnKeyType="send"
          onSubmitEditing={form.submit}
        />
        <SubmitButton form={form} variant="outlined" label="Send invitation" />
      </View>
    </ModalSheet>
  );
}
