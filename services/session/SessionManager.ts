import { type QueryClient, replaceEqualDeep } from '@tanstack/react-query';
import { Observable } from '../../utils/Observable';
import { SerialQueue } from '../../utils/SerialQueue';
import {
  type Account,
  type ApiClient,
  type ApiClientOptions,
  type ApiError,
  createApiClient,
  type Household,
  type Session,
  type User,
} from '../api';
import type { Device } from '../device';
import type { Condition } from '../sync';
import {
  AccountStorage,
  getHouseholdPrefix,
  type SignedInAccount,
} from './AccountStorage';
import { HouseholdServices } from './HouseholdServices';
import { createQueryClient, invalidateDerivedQueries } from './queryClient';

/** The objects that are bound to one token and one household, and are replaced together. */
export interface SessionScope {
  id: number;
  api: ApiClient;
  queryClient: QueryClient;
  householdServices: HouseholdServices | null;
}

/** Why the app left the household's screens, when the user did not ask for it. */
interface SessionNotice {
  expiredUser?: User;
  wasRemovedFromHousehold?: boolean;
}

export interface SessionState extends SessionNotice {
  account: SignedInAccount | null;
  scope: SessionScope;
}

/** Decides who is signed in, and opens and closes their data. Transitions run one at a time. */
export class SessionManager {
  /** Null until `restore` has finished. */
  readonly state = new Observable<SessionState | null>(null);
  private readonly storage: AccountStorage;
  private readonly transitions = new SerialQueue();
  private scopeCount = 0;

  constructor(
    private readonly device: Device,
    private readonly foreground: Condition,
  ) {
    this.storage = new AccountStorage(device);
  }

  /** Opens the stored session without waiting for the network. */
  async restore(): Promise<void> {
    await this.transitions.run(async () => {
      // An unreadable keystore, as after restoring a backup, is repaired by signing in again.
      const account = await this.storage
        .readSignedInAccount()
        .catch(() => null);
      await this.openScope(account);
    });
    this.refreshAccount();
  }

  close(): Promise<void> {
    return this.transitions.run(() => this.closeScope());
  }

  readonly startSession = async ({ token }: Session): Promise<void> => {
    const account = await this.createClient({ token }).get('/account');
    await this.transitions.run(async () => {
      await this.storage.saveAccount(account);
      await this.storage.saveCredentials({ token, userId: account.user.id });
      await this.closeScope();
      await this.openScope({ ...account, token });
    });
  };

  /** Erases the account's data from this device, unsent edits included. */
  readonly signOut = (): Promise<void> =>
    this.transitions.run(async () => {
      const { account, expiredUser } = this.getState();
      const user = account?.user ?? expiredUser;
      await this.storage.eraseCredentials();
      await this.closeScope();
      if (account) {
        // Signing out works offline; the token then stays valid until it expires.
        this.createClient({ token: account.token })
          .post('/auth/logout')
          .catch(() => undefined);
      }
      if (user) {
        await this.storage.eraseAccount(user.id);
      }
      await this.openScope(null);
    });

  readonly setUser = (user: User): Promise<void> =>
    this.updateAccount(account => ({ ...account, user }));

  readonly setHousehold = (household: Household | null): Promise<void> =>
    this.updateAccount(account => replaceHousehold(account, household));

  /** Picks up changes from the user's other devices. Offline, the stored account stays in use. */
  private async refreshAccount(): Promise<void> {
    const requested = this.getState().account;
    const fetched =
      requested &&
      (await this.getState()
        .scope.api.get('/account')
        .catch(() => null));
    if (fetched) {
      await this.transitions.run(async () => {
        const { account, wasRemovedFromHousehold } = this.getState();
        if (account === requested) {
          await this.applyAccount(requested, fetched, {
            wasRemovedFromHousehold:
              !fetched.household &&
              (wasRemovedFromHousehold || requested.household !== null),
          });
        }
      });
    }
  }

  private updateAccount(update: (account: Account) => Account): Promise<void> {
    return this.transitions.run(async () => {
      const { account } = this.getState();
      if (account) {
        await this.applyAccount(account, update(account));
      }
    });
  }

  private async applyAccount(
    previous: SignedInAccount,
    changes: Account,
    notice: SessionNotice = {},
  ): Promise<void> {
    const account = replaceEqualDeep(previous, { ...previous, ...changes });
    const { scope } = this.getState();
    if (account.household?.id !== previous.household?.id) {
      await this.closeScope();
      await this.storage.saveAccount(account);
      await this.openScope(account, notice);
      return;
    }
    this.state.set({ account, scope, ...notice });
    if (account.household !== previous.household) {
      invalidateDerivedQueries(scope.queryClient);
    }
    if (account !== previous) {
      await this.storage.saveAccount(account);
    }
  }

  /** Runs `task` as a transition, unless its scope was replaced while the response was in flight. */
  private runInScope(
    scopeId: number,
    task: (account: SignedInAccount) => Promise<void>,
  ): Promise<void> {
    return this.transitions.run(async () => {
      const { account, scope } = this.getState();
      if (account && scope.id === scopeId) {
        await task(account);
      }
    });
  }

  private handleApiError(scopeId: number, { code }: ApiError): void {
    if (code === 'invalid_token') {
      // The stored data stays, so that the outbox is sent when this user signs in again.
      this.runInScope(scopeId, async ({ user }) => {
        await this.storage.eraseCredentials();
        await this.closeScope();
        await this.openScope(null, { expiredUser: user });
      });
    } else if (code === 'not_a_member') {
      this.runInScope(scopeId, async account => {
        if (account.household) {
          await this.applyAccount(account, replaceHousehold(account, null), {
            wasRemovedFromHousehold: true,
          });
          this.refreshAccount();
        }
      });
    }
  }

  private async openScope(
    account: SignedInAccount | null,
    notice?: SessionNotice,
  ): Promise<void> {
    this.scopeCount += 1;
    const id = this.scopeCount;
    const api = this.createClient({
      token: account?.token,
      householdId: account?.household?.id,
      onError: error => this.handleApiError(id, error),
    });
    const householdServices = account?.household
      ? await HouseholdServices.load({
          api,
          device: this.device,
          foreground: this.foreground,
          householdId: account.household.id,
          storagePrefix: getHouseholdPrefix(
            account.user.id,
            account.household.id,
          ),
          onHouseholdPulled: household =>
            this.runInScope(id, current =>
              this.applyAccount(current, replaceHousehold(current, household)),
            ),
        })
      : null;
    const queryClient =
      householdServices?.queryClient ?? (await createQueryClient());
    const scope = { id, api, queryClient, householdServices };
    this.state.set({ account, scope, ...notice });
    householdServices?.start();
  }

  private async closeScope(): Promise<void> {
    // There is no scope when `restore` failed.
    const scope = this.state.get()?.scope;
    await scope?.householdServices?.close();
    scope?.queryClient.clear();
  }

  private createClient(options: Partial<ApiClientOptions>): ApiClient {
    const { apiBaseUrl, httpAdapter } = this.device;
    return createApiClient({
      baseUrl: apiBaseUrl,
      adapter: httpAdapter,
      ...options,
    });
  }

  private getState(): SessionState {
    const state = this.state.get();
    if (!state) {
      throw new Error('SessionManager was used before restore');
    }
    return state;
  }
}

function replaceHousehold(
  { user }: Account,
  household: Household | null,
): Account {
  const member = household?.members.find(({ id }) => id === user.id);
  return {
    user: {
      ...user,
      householdId: household?.id ?? null,
      role: member?.role ?? null,
    },
    household,
  };
}
