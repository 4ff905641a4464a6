import fc from 'fast-check';
import {
  assertProperty,
  calendarDateArbitrary,
} from '../dev/testing/properties';
import {
  estimateExpiryAfterMove,
  estimateExpiryAfterOpening,
  LOCATIONS,
} from './shelfLife';

const dayCountArbitrary = fc.integer({ min: 1, max: 365 });
const locationArbitrary = fc.constantFrom(...LOCATIONS);
const shelfLifeArbitrary = fc.record({
  fridgeDays: dayCountArbitrary,
  freezerDays: dayCountArbitrary,
  cupboardDays: dayCountArbitrary,
  openedDays: fc.option(dayCountArbitrary),
  thawedDays: fc.option(dayCountArbitrary),
});
const foodArbitrary = fc.record({
  location: locationArbitrary,
  expiryDate: calendarDateArbitrary,
  purchasedOn: calendarDateArbitrary,
  openedOn: fc.option(calendarDateArbitrary),
});

const SHELF_LIFE = {
  fridgeDays: 2,
  freezerDays: 90,
  cupboardDays: 1,
  openedDays: 7,
  thawedDays: 1,
};
const FOOD = {
  location: 'fridge',
  expiryDate: '2027-03-18',
  purchasedOn: '2027-03-16',
  openedOn: null,
} as const;

// Regression case 16: marking a product opened extended its due date.
it('never extends the date on opening', () => {
  assertProperty(
    fc.property(
      foodArbitrary,
      shelfLifeArbitrary,
      calendarDateArbitrary,
      (food, shelfLife, today) =>
        estimateExpiryAfterOpening(food, shelfLife, today) <= food.expiryDate,
    ),
  );
});

it('shortens a distant date on opening', () => {
  const food = { ...FOOD, expiryDate: '2027-06-01' };

  expect(estimateExpiryAfterOpening(food, SHELF_LIFE, '2027-03-16')).toBe(
    '2027-03-23',
  );
});

it('never revives expired food by moving it', () => {
  assertProperty(
    fc.property(
      foodArbitrary,
      shelfLifeArbitrary,
      locationArbitrary,
      calendarDateArbitrary,
      (food, shelfLife, location, today) => {
        fc.pre(food.expiryDate < today);
        return (
          estimateExpiryAfterMove(food, shelfLife, location, today) ===
          food.expiryDate
        );
      },
    ),
  );
});

it('counts the freezer days from today and not from the old date', () => {
  expect(
    estimateExpiryAfterMove(FOOD, SHELF_LIFE, 'freezer', '2027-03-16'),
  ).toBe('2027-06-14');
});

it('gives thawed food its days after thawing', () => {
  const food = {
    ...FOOD,
    location: 'freezer',
    expiryDate: '2027-06-14',
  } as const;

  expect(
    estimateExpiryAfterMove(food, SHELF_LIFE, 'fridge', '2027-04-01'),
  ).toBe('2027-04-02');
});
