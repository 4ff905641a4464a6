import { INGREDIENT_LIST } from '../dev/memoryServer/ingredients';
import { Catalogue } from './Catalogue';
import { parseShoppingEntries, parseShoppingEntry } from './shoppingEntry';

const catalogue = new Catalogue(INGREDIENT_LIST);

test.each([
  ['2 kg potatoes', 'Potatoes', 2, 'kg'],
  ['1,5 l milk', 'Milk', 1.5, 'l'],
  ['  500G  of mince ', 'Mince', 500, 'g'],
  ['2 litres milk', 'Milk', 2, 'l'],
  ['1/2 kg carrots', 'Carrots', 0.5, 'kg'],
  ['4 pints milk', 'Milk', 2272, 'ml'],
  ['3 lemons', 'Lemons', 3, 'pcs'],
  ['2x garlic bread', 'Garlic bread', 2, 'pcs'],
  ['eggs x6', 'Eggs', 6, 'pcs'],
  ['rice, 1 kg', 'Rice', 1, 'kg'],
  ['2 kg', '', 2, 'kg'],
])('splits "%s" into a name and an amount', (text, name, quantity, unit) => {
  expect(parseShoppingEntry(text, catalogue)).toEqual({
    name,
    amount: { quantity, unit },
  });
});

test.each(['Milk', '7up', '2% milk', '00 flour', 'Vitamin B12'])(
  'keeps all of "%s" as the name',
  name => {
    expect(parseShoppingEntry(name, catalogue)).toEqual({ name, amount: null });
  },
);

test('keeps the number of a catalogue name', () => {
  const ingredients = INGREDIENT_LIST.ingredients
    .slice(0, 1)
    .map(ingredient => ({ ...ingredient, synonyms: ['5 spice'] }));
  const spiceCatalogue = new Catalogue({ ...INGREDIENT_LIST, ingredients });

  expect(parseShoppingEntry('5 spice', spiceCatalogue).amount).toBeNull();
});

test.each([
  ['eggs, 1,5 l milk,rice,', ['Eggs', 'Milk', 'Rice']],
  ['rice, 1 kg', ['Rice']],
  ['spinach, washed', ['Spinach, washed']],
])('reads "%s" as the entries %j', (text, names) => {
  const entries = parseShoppingEntries(text, catalogue);
  expect(entries.map(({ name }) => name)).toEqual(names);
});
