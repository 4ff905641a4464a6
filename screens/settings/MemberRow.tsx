import Crown from 'lucide-react-native/icons/crown';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { useState } from 'react';
import { View } from 'react-native';
import { LabelButton } from '../../components/LabelButton';
import { ListRow } from '../../components/ListRow';
import { MemberAvatar } from '../../components/MemberAvatar';
import { ModalSheet } from '../../components/ModalSheet';
import { StatusBadge } from '../../components/StatusBadge';
import { useCurrentUser, useIsOwner } from '../../hooks/useHousehold';
import { useHouseholdSettings } from '../../hooks/useHouseholdSettings';
import type { Member } from '../../services/api';
import { RequestConfirmSheet } from './RequestConfirmSheet';

export function MemberRow({
  member,
  index,
}: {
  member: Member;
  index: number;
}) {
  const name = member.displayName;
  const isCurrentUser = useCurrentUser().id === member.id;
  const canManage = useIsOwner() && !isCurrentUser;
  const { removeMember, transferOwnership } = useHouseholdSettings();
  const [sheet, setSheet] = useState<'menu' | 'transfer' | 'remove'>();
  const closeSheet = () => setSheet(undefined);

  return (
    <>
      <ListRow
        leading={<MemberAvatar name={name} index={index} />}
        title={isCurrentUser ? `${name} (you)` : name}
        trailing={
          <>
            {member.role === 'owner' && (
              <StatusBadge tone="accent" label="Owner" />
            )}
            {canManage && (
              <LabelButton
                variant="text"
                isCompact
                label="Manage"
                aria-label={`Manage ${name}`}
                className="-my-1"
                onPress={() => setSheet('menu')}
              />
            )}
          </>
        }
      />
      <ModalSheet
        isVisible={sheet === 'menu'}
        title={name}
        onClose={closeSheet}
      >
        <View className="gap-2">
          <LabelButton
            variant="outlined"
            icon={Crown}
            label="Make owner"
            onPress={() => setSheet('transfer')}
          />
          <LabelButton
            variant="danger"
            icon={UserMinus}
            label="Remove from household"
            onPress={() => setSheet('remove')}
          />
        </View>
      </ModalSheet>
      {sheet === 'transfer' && (
        <RequestConfirmSheet
          icon={Crown}
          title={`Make ${name} the owner?`}
          message="They’ll look after members, allergies and diets. You’ll stay on as a member."
          confirmLabel="Make owner"
          request={() => transferOwnership(member.id)}
          onClose={closeSheet}
        />
      )}
      {sheet === 'remove' && (
        <RequestConfirmSheet
          isDestructive
          icon={UserMinus}
          title={`Remove ${name}?`}
          message="They’ll lose access straight away, and your invite code will change."
          confirmLabel="Remove"
          request={() => removeMember(member.id)}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
