import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import DoorOpen from 'lucide-react-native/icons/door-open';
import Download from 'lucide-react-native/icons/download';
import KeyRound from 'lucide-react-native/icons/key-round';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import User from 'lucide-react-native/icons/user';
import { useState } from 'react';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { useShowToast } from '../../components/ToastProvider';
import { useAccount } from '../../hooks/useAccount';
import { useCurrentUser } from '../../hooks/useHousehold';
import { describeError } from '../../services/api';
import { DISPLAY_NAME_RULE } from '../../utils/formRules';
import { LeaveSheet } from './LeaveSheet';
import { RenameSheet } from './RenameSheet';
import { SettingsSection } from './SettingsSection';
import { SignOutSheet } from './SignOutSheet';

export function AccountSection() {
  const navigation = useNavigation();
  const user = useCurrentUser();
  const { updateAccount, shareExport } = useAccount();
  const showToast = useShowToast();
  const [sheet, setSheet] = useState<'rename' | 'signOut' | 'leave'>();
  const closeSheet = () => setSheet(undefined);
  const dataExport = useMutation({
    mutationFn: shareExport,
    onError: error =>
      showToast({ title: 'Export failed', message: describeError(error) }),
  });

  return (
    <>
      <SettingsSection title="Account">
        <ListRow
          icon={User}
          title={user.displayName}
          subtitle={user.email}
          aria-label={`Change your name, ${user.displayName}, ${user.email}`}
          hasChevron
          onPress={() => setSheet('rename')}
        />
        <ListRow
          icon={KeyRound}
          title="Change password"
          hasChevron
          onPress={() => navigation.navigate('ChangePassword')}
        />
        <ListRow
          icon={Download}
          title="Export my data"
          value={dataExport.isPending ? 'Preparing…' : undefined}
          onPress={dataExport.isPending ? undefined : dataExport.mutate}
        />
        <ListRow
          icon={LogOut}
          title="Sign out"
          onPress={() => setSheet('signOut')}
        />
      </SettingsSection>
      <RowGroup className="mt-2">
        <ListRow
          isDestructive
          icon={DoorOpen}
          title="Leave household"
          onPress={() => setSheet('leave')}
        />
        <ListRow
          isDestructive
          icon={Trash}
          title="Delete account"
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </RowGroup>
      {sheet === 'rename' && (
        <RenameSheet
          title="Change your name"
          label="Your name"
          name={user.displayName}
          rule={DISPLAY_NAME_RULE}
          onSave={displayName => updateAccount({ displayName })}
          onClose={closeSheet}
        />
      )}
      {sheet === 'signOut' && <SignOutSheet onClose={closeSheet} />}
      {sheet === 'leave' && <LeaveSheet onClose={closeSheet} />}
    </>
  );
}
