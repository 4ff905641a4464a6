import type { Router } from './Router';

/** There is no plan until a test provides one. */
export function registerSmartPlanRoutes(router: Router) {
  router.on('get', '/smart-plan', () => ({
    ingredients: [],
    recipes: [],
    openDates: [],
  }));
}
