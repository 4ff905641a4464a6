import { useSession } from '../contexts/SessionContext';
import type { Household, User } from '../services/api';

/** For screens that the navigator shows only to a member of a household. */
export function useHousehold(): Household {
  const { household } = useSession();
  if (!household) {
    throw new Error('useHousehold was called with no household');
  }
  return household;
}

export function useCurrentUser(): User {
  const { user } = useSession();
  if (!user) {
    throw new Error('useCurrentUser was called while signed out');
  }
  return user;
}

export function useIsOwner(): boolean {
  return useCurrentUser().role === 'owner';
}
