import { useApi, useSessionActions } from '../contexts/SessionContext';
import {
  hasErrorCode,
  type HouseholdCreation,
  type JoinRequest,
} from '../services/api';

/** The requests of a user with no household. Each rejects with an ApiError. */
export function useHouseholdSetup() {
  const api = useApi();
  const { setHousehold } = useSessionActions();

  /** An earlier attempt whose response was lost, or another device, has already set up the household. */
  async function readExistingHousehold(error: unknown) {
    if (!hasErrorCode(error, 'already_in_household')) {
      throw error;
    }
    return (await api.get('/account')).household;
  }

  return {
    createHousehold: (body: HouseholdCreation) =>
      api
        .post('/households', { body })
        .catch(readExistingHousehold)
        .then(setHousehold),
    joinHousehold: (body: JoinRequest) =>
      api
        .post('/households/join', { body })
        .catch(readExistingHousehold)
        .then(setHousehold),
  };
}
