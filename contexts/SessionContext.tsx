import {
  focusManager,
  onlineManager,
  QueryClientProvider,
} from '@tanstack/react-query';
import {
  createContext,
  type ReactNode,
  useContext,
  useEffect,
  useState,
  useSyncExternalStore,
} from 'react';
import { AppState } from 'react-native';
import type { ApiClient } from '../services/api';
import { useDevice, useIsOnline } from '../services/device';
import type { HouseholdServices } from '../services/session/HouseholdServices';
import {
  SessionManager,
  type SessionScope,
  type SessionState,
} from '../services/session/SessionManager';
import type { Condition } from '../services/sync';

type SessionActions = Pick<
  SessionManager,
  'startSession' | 'signOut' | 'setUser' | 'setHousehold'
>;

const ActionsContext = createContext<SessionActions | null>(null);
const StateContext = createContext<SessionState | null>(null);
const ScopeContext = createContext<SessionScope | null>(null);

const foreground: Condition = {
  isMet: () => focusManager.isFocused(),
  subscribe: listener => focusManager.subscribe(listener),
};

/** Renders nothing until the stored session and cache are read. Remounts `children` when the user or the household changes. */
export function SessionProvider({ children }: { children: ReactNode }) {
  const device = useDevice();
  const [manager] = useState(() => new SessionManager(device, foreground));
  const state = useSyncExternalStore(
    manager.state.subscribe,
    manager.state.get,
  );
  const [restoreError, setRestoreError] = useState<unknown>(null);
  useQueryManagers();

  useEffect(() => {
    manager.restore().catch(setRestoreError);
    return () => {
      manager.close();
    };
  }, [manager]);

  if (restoreError) {
    throw restoreError;
  }
  if (!state) {
    return null;
  }
  const { scope } = state;
  return (
    <ActionsContext value={manager}>
      <StateContext value={state}>
        <ScopeContext value={scope}>
          <QueryClientProvider key={scope.id} client={scope.queryClient}>
            {children}
          </QueryClientProvider>
        </ScopeContext>
      </StateContext>
    </ActionsContext>
  );
}

/** Tells React Query about the app's state and the network's. */
function useQueryManagers() {
  const isOnline = useIsOnline();
  useEffect(() => onlineManager.setOnline(isOnline), [isOnline]);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', status =>
      focusManager.setFocused(status === 'active'),
    );
    return () => subscription.remove();
  }, []);
}

function requireProvider<Value>(value: Value | null): Value {
  if (!value) {
    throw new Error('A session hook was called outside SessionProvider');
  }
  return value;
}

export function useSession() {
  const state = requireProvider(useContext(StateContext));
  return {
    user: state.account?.user ?? null,
    household: state.account?.household ?? null,
    /** The user whose token the server refused. */
    expiredUser: state.expiredUser ?? null,
    wasRemovedFromHousehold: state.wasRemovedFromHousehold ?? false,
  };
}

export function useSessionActions(): SessionActions {
  return requireProvider(useContext(ActionsContext));
}

export function useApi(): ApiClient {
  return requireProvider(useContext(ScopeContext)).api;
}

export function useHouseholdServices(): HouseholdServices {
  const { householdServices } = requireProvider(useContext(ScopeContext));
  if (!householdServices) {
    throw new Error('useHouseholdServices was called with no household');
  }
  return householdServices;
}
