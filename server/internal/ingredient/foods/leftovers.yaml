category: Leftovers
defaults: { aisle: Other, icon: 🍲, location: fridge, days: { fridge: 3, freezer: 90, cupboard: 1, thawed: 1 }, pack: 1 pcs }
foods:
  - { name: leftovers }
