import { INGREDIENT_LIST } from '../dev/memoryServer/ingredients';
import { Catalogue } from './Catalogue';

const catalogue = new Catalogue(INGREDIENT_LIST);

it.each([
  ['Tomatoes', 'tomato'],
  ['  BANANAS ', 'banana'],
  ['Ground Beef', 'beef mince'],
  ['sweet-potatoes', 'sweet potato'],
  ['Dragon  Fruits', 'dragon fruit'],
  ['Hummus', 'hummus'],
  ['Couscous', 'couscous'],
  ['Asparagus', 'asparagus'],
  ['Almond milk', 'almond milk'],
])('gives "%s" the canonical name "%s"', (name, expected) => {
  expect(catalogue.getCanonicalName(name)).toBe(expected);
});

it('finds a similar food by the end of a name', () => {
  expect(catalogue.findSimilar('Organic baby spinach')?.canonicalName).toBe(
    'spinach',
  );
});

it('suggests names that start with the text before names that hold it', () => {
  const names = catalogue.suggest('b', 5).map(({ name }) => name);

  expect(names).toEqual(['Bread', 'Banana', 'Beef mince', 'Peanut butter']);
});
