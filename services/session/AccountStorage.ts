import type { Account } from '../api';
import type { Device } from '../device';
import { deserialize, serialize } from '../sync';
import { eraseHouseholdData } from './HouseholdServices';

const CREDENTIALS_KEY = 'credentials';

interface Credentials {
  token: string;
  userId: string;
}

export interface SignedInAccount extends Account {
  token: string;
}

export function getHouseholdPrefix(userId: string, householdId: string) {
  return `users/${userId}/households/${householdId}/`;
}

function getAccountKey(userId: string) {
  return `users/${userId}/account`;
}

/** Keeps the token in the keystore, and everything else under the id of the user that it belongs to. */
export class AccountStorage {
  constructor(private readonly device: Device) {}

  async readSignedInAccount(): Promise<SignedInAccount | null> {
    const credentials = deserialize<Credentials>(
      await this.device.secureStore.getItem(CREDENTIALS_KEY),
      data => typeof (data as Credentials).token === 'string',
    );
    const account = credentials && (await this.readAccount(credentials.userId));
    return account && { ...account, token: credentials.token };
  }

  /** Also erases the data of a household that the user no longer belongs to. */
  async saveAccount({ user, household }: Account): Promise<void> {
    const previous = await this.readAccount(user.id);
    if (previous?.household?.id !== household?.id) {
      await this.eraseHousehold(previous);
    }
    await this.device.keyValueStore.setItem(
      getAccountKey(user.id),
      serialize({ user, household }),
    );
  }

  async eraseAccount(userId: string): Promise<void> {
    await this.eraseHousehold(await this.readAccount(userId));
    await this.device.keyValueStore.removeItem(getAccountKey(userId));
  }

  saveCredentials(credentials: Credentials): Promise<void> {
    return this.device.secureStore.setItem(
      CREDENTIALS_KEY,
      serialize(credentials),
    );
  }

  eraseCredentials(): Promise<void> {
    return this.device.secureStore.removeItem(CREDENTIALS_KEY);
  }

  private async readAccount(userId: string): Promise<Account | null> {
    return deserialize<Account>(
      await this.device.keyValueStore.getItem(getAccountKey(userId)),
      data => (data as Account).user.id === userId,
    );
  }

  private async eraseHousehold(account: Account | null): Promise<void> {
    if (account?.household) {
      const prefix = getHouseholdPrefix(account.user.id, account.household.id);
      await eraseHouseholdData(this.device, prefix);
    }
  }
}
