category: Eggs
defaults:
  aisle: Dairy & eggs
  icon: 🥚
  location: fridge
  days: { fridge: 21, freezer: 120, cupboard: 7, thawed: 1 }
  pack: 6 pcs
  density: 1.03
foods:
  - { name: eggs, contains: [egg], piece: 55, carb: 0.7, synonyms: [hen's eggs, egg yolks, free range eggs, hard-boiled eggs, shell eggs],
      formerSynonyms: [salted eggs, century eggs, preserved eggs] }
  - { name: duck eggs, parent: eggs, piece: 70 }
  - { name: quail eggs, parent: eggs, distinct: true, pack: 12 pcs, piece: 10 }
  - { name: egg whites, contains: [egg], days: { fridge: 7, cupboard: 1, opened: 3 }, pack: 500 g, piece: 33, carb: 0.7,
      synonyms: [liquid egg whites, liquid eggs] }
  - { name: salted eggs, parent: eggs, distinct: true, days: { fridge: 90, cupboard: 30 }, synonyms: [salted duck eggs, telur masin] }
  - { name: century eggs, parent: eggs, distinct: true, days: { fridge: 180, cupboard: 90 },
      synonyms: [preserved eggs, preserved duck eggs] }
