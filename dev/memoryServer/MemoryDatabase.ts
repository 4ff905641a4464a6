import { v4 as createUuid } from 'uuid';
import {
  ApiError,
  type Household,
  type PantryEvent,
  type Receipt,
  type Session,
  type User,
} from '../../services/api';
import type { CollectionName, RecordTypes } from '../../services/sync';
import { createCollections } from '../../services/sync/records';
import { buildHousehold, MEMBER, OWNER, TEST_PASSWORD } from './fixtures';
import { RECIPES } from './recipeFixtures';

export interface StoredAccount extends Omit<User, 'householdId' | 'role'> {
  password: string;
}

/** The memory server's state: any number of accounts, and one household. */
export class MemoryDatabase {
  accounts: StoredAccount[] = [OWNER, MEMBER].map(user => ({
    ...user,
    password: TEST_PASSWORD,
  }));
  readonly userIdsByToken = new Map<string, string>();
  household = buildHousehold();
  householdRevision = 1;
  revision = 1;
  readonly records = createCollections();
  readonly pantryEvents = new Map<string, PantryEvent>();
  readonly receipts = new Map<string, Receipt>();
  recipes = RECIPES;

  /** Stores records under a new revision, as another phone's edit would. */
  putRecords<Name extends CollectionName>(
    name: Name,
    records: RecordTypes[Name][],
  ): void {
    this.revision += 1;
    for (const record of records) {
      this.records[name].set(record.id, { ...record, revision: this.revision });
    }
  }

  getRecord<Name extends CollectionName>(
    name: Name,
    id: string,
  ): RecordTypes[Name] {
    return requireFound(this.records[name].get(id), id);
  }

  listRecords<Name extends CollectionName>(name: Name): RecordTypes[Name][] {
    return [...this.records[name].values()];
  }

  updateHousehold(changes: Partial<Household>): Household {
    this.revision += 1;
    this.householdRevision = this.revision;
    this.household = { ...this.household, ...changes };
    return this.household;
  }

  removeMember(userId: string): Household {
    const members = this.household.members.filter(({ id }) => id !== userId);
    return this.updateHousehold({ members });
  }

  createSession(userId: string): Session {
    const token = createUuid();
    this.userIdsByToken.set(token, userId);
    return { token, user: this.getUser(token) };
  }

  getAccount(token = ''): StoredAccount {
    const userId = this.userIdsByToken.get(token);
    const account = this.accounts.find(({ id }) => id === userId);
    if (!account) {
      throw new ApiError('invalid_token', 'The token is unknown or revoked');
    }
    return account;
  }

  getUser(token?: string): User {
    const { id, email, displayName } = this.getAccount(token);
    const role = this.household.members.find(member => member.id === id)?.role;
    const householdId = role ? this.household.id : null;
    return { id, email, displayName, householdId, role: role ?? null };
  }

  /** Returns the household as the caller may see it. */
  getHousehold(token?: string): Household {
    const isOwner = this.getUser(token).role === 'owner';
    return isOwner ? this.household : { ...this.household, inviteCode: null };
  }
}

export function requireFound<Value>(
  value: Value | undefined,
  id: string,
): Value {
  if (value === undefined) {
    throw new ApiError('not_found', `No record has id ${id}`);
  }
  return value;
}
