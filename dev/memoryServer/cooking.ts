import type {
  ProposedDeduction,
  PantryItem,
  Savings,
} from '../../services/api';
import { addMonths } from '../../utils/calendarDate';
import { TODAY } from './fixtures';
import type { MemoryDatabase } from './MemoryDatabase';
import type { Router } from './Router';

export function buildSavings(fields: Partial<Savings> = {}): Savings {
  const { rescued = 0, discarded = 0 } = fields;
  return {
    rescued,
    discarded,
    currency: 'GBP',
    hasPrices: true,
    rescuedItemCount: 0,
    months: [-5, -4, -3, -2, -1, 0].map(offset => ({
      month: addMonths(TODAY, offset).slice(0, 7),
      rescued: offset === 0 ? rescued : 0,
      discarded: offset === 0 ? discarded : 0,
    })),
    mostDiscarded: [],
    ...fields,
  };
}

export function buildProposedDeduction(
  item: PantryItem,
  fields: Pick<ProposedDeduction, 'quantity' | 'ingredientIndexes'> &
    Partial<ProposedDeduction>,
): ProposedDeduction {
  return {
    pantryItemId: item.id,
    name: item.name,
    canonicalName: item.canonicalName,
    unit: item.unit,
    precision: 'exact',
    availableQuantity: item.quantity,
    rescuedUnitPrice: 0,
    ...fields,
  };
}

/** Both routes are computed by the real server, so a test replaces them with its own fixture. */
export function registerCookingRoutes(
  router: Router,
  database: MemoryDatabase,
) {
  router.on('get', '/recipes/{recipeId}/deductions', () => ({
    deductions: [],
  }));

  router.on('get', '/savings', () =>
    buildSavings({
      currency: database.household.currency,
      hasPrices: database
        .listRecords('pantryItems')
        .some(({ price }) => price !== null),
    }),
  );
}
