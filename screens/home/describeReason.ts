import type { CalendarDate, RecipeSummary } from '../../services/api';
import { formatRelativeDate } from '../../utils/calendarDate';
import type { Catalogue } from '../../utils/Catalogue';

/** Says why a recipe is suggested: by the expiring food that it uses, otherwise by its coverage. */
export function describeReason(
  { expiringFoods, ingredientCount, missingCount }: RecipeSummary,
  catalogue: Catalogue,
  today: CalendarDate,
): string {
  // Cached suggestions can name food that has expired since.
  const foods = expiringFoods.filter(({ expiryDate }) => expiryDate >= today);
  const [firstName, secondName] = foods.map(({ canonicalName }) =>
    catalogue.getDisplayName(canonicalName).toLowerCase(),
  );

  if (!foods[0]) {
    return missingCount === 0
      ? 'Nothing to buy'
      : `You have ${ingredientCount - missingCount} of ${ingredientCount} ingredients`;
  }
  if (foods.length === 1) {
    const dueDate = formatRelativeDate(foods[0].expiryDate, today);
    return `Uses ${firstName}, due ${dueDate.toLowerCase()}`;
  }
  return foods.length === 2
    ? `Uses ${firstName} and ${secondName}`
    : `Uses ${firstName} and ${foods.length - 1} more due soon`;
}
