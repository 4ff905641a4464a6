import type { PantryItem, PantryItemInput } from '../../services/api';
import type { CollectionName, RecordTypes } from '../../services/sync';
import { isDeleted } from '../../services/sync/records';
import { normalizeName } from '../../utils/foodName';
import {
  buildCookSession,
  buildMealPlanEntry,
  buildPantryItem,
  buildShoppingItem,
} from './fixtures';
import type { MemoryDatabase } from './MemoryDatabase';
import type { Router } from './Router';

interface WriteMetadata {
  updatedAt: string;
  isRestore?: boolean;
  mutationId?: string | null;
}

function mergePantryItem(
  stored: PantryItem,
  input: PantryItemInput,
): PantryItem {
  const quantity = input.quantity ?? stored.quantity;
  const presentState = quantity > 0 ? 'active' : 'used';
  return {
    ...stored,
    ...input,
    quantity,
    canonicalName: normalizeName(input.name),
    state: input.deletedAt ? 'deleted' : presentState,
  };
}

export function registerRecordRoutes(router: Router, database: MemoryDatabase) {
  const appliedMutationIds = new Set<WriteMetadata['mutationId']>();

  function putRecord<Name extends CollectionName>(
    name: Name,
    { updatedAt, isRestore, mutationId }: WriteMetadata,
    record: RecordTypes[Name],
  ): RecordTypes[Name] {
    const stored = database.records[name].get(record.id);
    const isIgnored =
      stored &&
      (appliedMutationIds.has(mutationId) ||
        (isDeleted(stored)
          ? !isRestore
          : updatedAt <= stored.updatedAt && !isDeleted(record)));
    appliedMutationIds.add(mutationId);
    if (!isIgnored) {
      database.putRecords(name, [record]);
    }
    return database.getRecord(name, record.id);
  }

  router.on('get', '/sync', ({ query: { since }, token }) => {
    const isNew = ({ revision }: { revision: number }) =>
      revision > (since ?? 0);
    const listChanges = <Name extends CollectionName>(name: Name) =>
      database
        .listRecords(name)
        .filter(record => (since ? isNew(record) : !isDeleted(record)));
    return {
      cursor: database.revision,
      hasMore: false,
      household: isNew({ revision: database.householdRevision })
        ? database.getHousehold(token)
        : undefined,
      pantryItems: listChanges('pantryItems'),
      pantryEvents: since
        ? [...database.pantryEvents.values()].filter(isNew)
        : [],
      shoppingItems: listChanges('shoppingItems'),
      mealPlanEntries: listChanges('mealPlanEntries'),
      cookSessions: listChanges('cookSessions'),
    };
  });

  router.on('put', '/records/pantry_item/{id}', ({ path, body }) => {
    const stored =
      database.records.pantryItems.get(path.id) ?? buildPantryItem(path);
    return putRecord('pantryItems', body, mergePantryItem(stored, body));
  });

  router.on('put', '/records/shopping_item/{id}', ({ path, body }) =>
    putRecord('shoppingItems', body, buildShoppingItem({ ...path, ...body })),
  );

  router.on('put', '/records/meal_plan_entry/{id}', ({ path, body }) => {
    const servings = body.servings ?? 2;
    const entry = buildMealPlanEntry({ ...path, ...body, servings });
    return putRecord('mealPlanEntries', body, entry);
  });

  router.on('put', '/records/cook_session/{id}', ({ path, body }) =>
    putRecord('cookSessions', body, buildCookSession({ ...path, ...body })),
  );
}
