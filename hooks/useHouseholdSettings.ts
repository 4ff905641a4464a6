import { useApi, useSessionActions } from '../contexts/SessionContext';
import {
  hasErrorCode,
  type HouseholdUpdate,
  type InvitationRequest,
} from '../services/api';
import { useHousehold } from './useHousehold';

export type HouseholdChanges = Partial<Omit<HouseholdUpdate, 'version'>>;

/** The requests that change the household. They need a connection, and each rejects with an ApiError. */
export function useHouseholdSettings() {
  const api = useApi();
  const household = useHousehold();
  const { setHousehold } = useSessionActions();

  async function updateHousehold(changes: HouseholdChanges) {
    try {
      const body = { ...household, ...changes };
      await setHousehold(await api.put('/household', { body }));
    } catch (error) {
      if (hasErrorCode(error, 'version_conflict')) {
        await setHousehold((await api.get('/account')).household);
      }
      throw error;
    }
  }

  return {
    updateHousehold,
    updateStaples: (staples: string[]) =>
      api.put('/household/staples', { body: { staples } }).then(setHousehold),
    rotateInviteCode: () =>
      api.post('/household/invite-code').then(setHousehold),
    sendInvitation: (body: InvitationRequest) =>
      api.post('/household/invitations', { body }),
    removeMember: (id: string) =>
      api
        .delete('/household/members/{id}', { path: { id } })
        .then(setHousehold),
    transferOwnership: (userId: string) =>
      api.put('/household/owner', { body: { userId } }).then(setHousehold),
    leaveHousehold: () =>
      api.post('/household/leave').then(() => setHousehold(null)),
  };
}
