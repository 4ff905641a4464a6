import {
  getGroupPosition,
  type GroupPosition,
} from '../../components/GroupedRow';
import type { CalendarDate, Location, PantryItem } from '../../services/api';
import { compareByExpiry, listExpiringItems } from '../../utils/expiry';
import { matchesSearch } from '../../utils/foodName';
import { LOCATIONS } from '../../utils/shelfLife';

export type PantryFilter = 'all' | 'expiring' | Location;

export type PantryListEntry =
  | { type: 'heading'; key: string; location: Location; itemCount: number }
  | ({ type: 'item'; key: string; item: PantryItem } & GroupPosition);

export function filterItems(
  items: PantryItem[],
  filter: PantryFilter,
  query: string,
  today: CalendarDate,
): PantryItem[] {
  const matches = query
    ? items.filter(item =>
        matchesSearch(`${item.name} ${item.canonicalName}`, query),
      )
    : items;
  switch (filter) {
    case 'all':
      return matches;
    case 'expiring':
      return listExpiringItems(matches, today);
    default:
      return matches.filter(item => item.location === filter);
  }
}

/** Groups by location, each group under a heading and ordered by expiry. */
export function buildListEntries(items: PantryItem[]): PantryListEntry[] {
  return LOCATIONS.flatMap((location): PantryListEntry[] => {
    const group = items
      .filter(item => item.location === location)
      .sort(compareByExpiry);
    if (group.length === 0) {
      return [];
    }
    return [
      { type: 'heading', key: location, location, itemCount: group.length },
      ...group.map((item, index) => ({
        type: 'item' as const,
        key: item.id,
        item,
        ...getGroupPosition(index, group.length),
      })),
    ];
  });
}
