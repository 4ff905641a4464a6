import DoorOpen from 'lucide-react-native/icons/door-open';
import { LabelButton } from '../../components/LabelButton';
import { ModalSheet } from '../../components/ModalSheet';
import { Typography } from '../../components/Typography';
import { useHousehold, useIsOwner } from '../../hooks/useHousehold';
import { useHouseholdSettings } from '../../hooks/useHouseholdSettings';
import { useUnsentCount } from '../../hooks/useSync';
import { describeUnsentChanges } from './describeUnsentChanges';
import { RequestConfirmSheet } from './RequestConfirmSheet';

export function LeaveSheet({ onClose }: { onClose(): void }) {
  const { name, members } = useHousehold();
  const isOwner = useIsOwner();
  const unsentCount = useUnsentCount();
  const { leaveHousehold } = useHouseholdSettings();
  const isLastMember = members.length === 1;

  if (isOwner && !isLastMember) {
    return (
      <ModalSheet title="Choose a new owner first" onClose={onClose}>
        <Typography color="textSecondary">
          {name} needs an owner. Tap Manage beside another member and make them
          the owner, then you can leave.
        </Typography>
        <LabelButton label="OK" onPress={onClose} />
      </ModalSheet>
    );
  }

  const consequence = isLastMember
    ? 'You’re the only member, so its pantry, lists and receipts will be deleted for good.'
    : 'You’ll lose access to its pantry and lists, and will need an invite code to come back.';
  return (
    <RequestConfirmSheet
      isDestructive
      icon={DoorOpen}
      title={`Leave ${name}?`}
      message={
        unsentCount > 0
          ? `${consequence} ${describeUnsentChanges(unsentCount)}`
          : consequence
      }
      confirmLabel={isLastMember ? 'Leave and delete' : 'Leave'}
      request={leaveHousehold}
      onClose={onClose}
    />
  );
}
