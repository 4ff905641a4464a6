import { buildPantryItem } from '../dev/memoryServer';
import { getExpiryStatus, listExpiringItems } from './expiry';

// 25 October 2026 has 25 hours in London.
it.each([
  ['2026-10-24', 'expired'],
  ['2026-10-25', 'today'],
  ['2026-10-26', 'soon'],
  ['2026-10-28', 'soon'],
  ['2026-10-29', 'fresh'],
])('marks %s as %s on 25 October', (expiryDate, expected) => {
  expect(getExpiryStatus(expiryDate, '2026-10-25')).toBe(expected);
});

it('lists what is due within 3 days, today first', () => {
  const items = ['15', '11', '16', '12'].map(day =>
    buildPantryItem({ expiryDate: `2027-01-${day}` }),
  );

  const expiringItems = listExpiringItems(items, '2027-01-12');

  expect(expiringItems.map(item => item.expiryDate)).toEqual([
    '2027-01-12',
    '2027-01-15',
  ]);
});
