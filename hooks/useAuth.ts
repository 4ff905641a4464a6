import { useApi, useSessionActions } from '../contexts/SessionContext';
import type {
  LogInRequest,
  PasswordResetConfirmation,
  PasswordResetRequest,
  SignUpRequest,
} from '../services/api';

/** The requests of a signed-out user. Each rejects with an ApiError. */
export function useAuth() {
  const api = useApi();
  const { startSession } = useSessionActions();
  return {
    signIn: (body: LogInRequest) =>
      api.post('/auth/login', { body }).then(startSession),
    signUp: (body: SignUpRequest) =>
      api.post('/auth/signup', { body }).then(startSession),
    requestPasswordReset: (body: PasswordResetRequest) =>
      api.post('/auth/password-reset', { body }),
    confirmPasswordReset: (body: PasswordResetConfirmation) =>
      api.post('/auth/password-reset/confirm', { body }).then(startSession),
  };
}
