import LogOut from 'lucide-react-native/icons/log-out';
import { useSessionActions } from '../../contexts/SessionContext';
import { useUnsentCount } from '../../hooks/useSync';
import { describeUnsentChanges } from './describeUnsentChanges';
import { RequestConfirmSheet } from './RequestConfirmSheet';

export function SignOutSheet({ onClose }: { onClose(): void }) {
  const { signOut } = useSessionActions();
  const unsentCount = useUnsentCount();
  const hasUnsentChanges = unsentCount > 0;
  return (
    <RequestConfirmSheet
      icon={LogOut}
      isDestructive={hasUnsentChanges}
      title="Sign out?"
      message={
        hasUnsentChanges
          ? `${describeUnsentChanges(unsentCount)} Get back online first to keep everything.`
          : 'Everything is synced, and will be here when you sign in again.'
      }
      confirmLabel={hasUnsentChanges ? 'Sign out anyway' : 'Sign out'}
      request={signOut}
      onClose={onClose}
    />
  );
}
