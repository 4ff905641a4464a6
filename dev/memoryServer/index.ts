import { ApiError } from '../../services/api';
import { registerAccountRoutes } from './accounts';
import { registerAssistantRoutes } from './assistant';
import { registerCookingRoutes } from './cooking';
import { registerHouseholdRoutes } from './households';
import { registerIngredientRoutes } from './ingredients';
import { MemoryDatabase } from './MemoryDatabase';
import { registerPantryEventRoutes } from './pantryEvents';
import { registerReceiptRoutes } from './receipts';
import { registerRecipeRoutes } from './recipes';
import { registerRecordRoutes } from './records';
import { Router } from './Router';
import { registerSmartPlanRoutes } from './smartPlan';

export { ASSISTANT_REPLY } from './assistant';
export { buildProposedDeduction, buildSavings } from './cooking';
export * from './fixtures';
export * from './recipeFixtures';

const RESOURCES = [
  registerAccountRoutes,
  registerAssistantRoutes,
  registerCookingRoutes,
  registerHouseholdRoutes,
  registerIngredientRoutes,
  registerPantryEventRoutes,
  registerReceiptRoutes,
  registerRecipeRoutes,
  registerRecordRoutes,
  registerSmartPlanRoutes,
];

/** The API in memory, for Jest. It stores records and returns fixtures for computed routes. */
export class MemoryServer extends Router {
  readonly database: MemoryDatabase;

  constructor() {
    const database = new MemoryDatabase();
    super(({ route, token, householdId }) => {
      if (route.startsWith('/auth/')) {
        return;
      }
      const user = database.getUser(token);
      if (householdId && householdId !== user.householdId) {
        throw new ApiError('not_a_member', `Not a member of ${householdId}`);
      }
    });
    this.database = database;
    RESOURCES.forEach(registerRoutes => registerRoutes(this, database));
  }
}
