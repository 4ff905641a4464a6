import { INGREDIENT_LIST } from '../dev/memoryServer/ingredients';
import type { Conflict } from '../services/api';
import { Catalogue } from './Catalogue';
import { listFoodConflicts } from './conflicts';

const MILK: Conflict = { kind: 'allergen', value: 'milk' };
const PEANUT: Conflict = { kind: 'allergen', value: 'peanut' };
const TREE_NUT: Conflict = { kind: 'allergen', value: 'tree_nut' };
const GLUTEN: Conflict = { kind: 'custom_flag', value: 'coeliac' };
const VEGAN: Conflict = { kind: 'diet', value: 'vegan' };

const conflictsByName = new Map([
  ['bread', [GLUTEN]],
  ['gluten-free bread', []],
  ['butter', [MILK, VEGAN]],
  ['milk', [MILK, VEGAN]],
  ['oat milk', []],
  ['peanut', [PEANUT]],
  ['peanut butter', [PEANUT]],
  ['walnut', [TREE_NUT]],
]);
const catalogue = new Catalogue({
  ...INGREDIENT_LIST,
  ingredients: [...conflictsByName.keys()].map(canonicalName => ({
    ...INGREDIENT_LIST.ingredients[0]!,
    canonicalName,
    displayName: canonicalName,
    synonyms: canonicalName === 'peanut' ? ['groundnuts'] : [],
  })),
});

function listConflicts(name: string, canonicalName = name.toLowerCase()) {
  return listFoodConflicts(
    { name, canonicalName },
    { catalogue, conflictsByName, customFlags: ['kiwi'] },
  );
}

it('adds the allergen of another food in the name', () => {
  expect(listConflicts('Walnut bread', 'bread')).toEqual([GLUTEN, TREE_NUT]);
});

it.each(['Peanut brittle bar', 'Spicy groundnut stew'])(
  'finds the allergen in the unknown food "%s"',
  name => {
    expect(listConflicts(name)).toEqual([PEANUT]);
  },
);

it.each(['Peanut butter', 'Peanut butter and peanut bites'])(
  'reports peanut once, and no milk, for "%s"',
  name => {
    expect(listConflicts(name)).toEqual([PEANUT]);
  },
);

it.each([
  ['Gluten-free bread', 'gluten-free bread'],
  ['Oat unsweetened milk', 'oat milk'],
  ['Peanut-free bites', 'peanut-free bite'],
  ['Butternut bake', 'butternut bake'],
])('reports nothing for "%s"', (name, canonicalName) => {
  expect(listConflicts(name, canonicalName)).toEqual([]);
});

it('takes no diet conflict from a mentioned food', () => {
  expect(listConflicts('Butter tablet')).toEqual([MILK]);
});

it('reports a custom flag that the name contains', () => {
  expect(listConflicts('Kiwiberries')).toEqual([
    { kind: 'custom_flag', value: 'kiwi' },
  ]);
});
