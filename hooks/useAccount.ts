import { useApi, useSessionActions } from '../contexts/SessionContext';
import type {
  AccountDeletion,
  AccountUpdate,
  PasswordChange,
} from '../services/api';
import { useDevice } from '../services/device';

/** The requests about the signed-in user. Each rejects with an ApiError. */
export function useAccount() {
  const api = useApi();
  const { sharing } = useDevice();
  const { setUser, signOut } = useSessionActions();
  return {
    updateAccount: (body: AccountUpdate) =>
      api.patch('/account', { body }).then(setUser),
    changePassword: (body: PasswordChange) =>
      api.post('/account/password', { body }),
    deleteAccount: (body: AccountDeletion) =>
      api.post('/account/delete', { body }).then(signOut),
    shareExport: async () =>
      sharing.shareFile({
        name: 'larderly-export.json',
        mimeType: 'application/json',
        content: JSON.stringify(await api.get('/account/export'), null, 2),
      }),
  };
}
