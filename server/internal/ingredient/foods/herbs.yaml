category: Fresh herbs
defaults:
  aisle: Fruit & veg
  icon: 🌿
  location: fridge
  days: { fridge: 7, freezer: 60, cupboard: 2 }
  pack: 30 g
  piece: 2
  density: 0.25
  carb: 3
foods:
  - { name: basil, days: { fridge: 5, cupboard: 5 }, carb: 1, synonyms: [basil leaves, sweet basil] }
  - { name: thai basil, parent: basil, distinct: true, synonyms: [holy basil] }
  - { name: coriander, carb: 1, synonyms: [cilantro, coriander leaves, cilantro leaves, dhania, dhaniya, kothmir] }
  - { name: parsley, synonyms: [flat leaf parsley, curly parsley, italian parsley, continental parsley, parsley leaves] }
  - { name: mint, carb: 2, synonyms: [mint leaves, spearmint, pudina, hierbabuena] }
  - { name: dill, carb: 5, synonyms: [dill weed] }
  - { name: chives, carb: 2 }
  - { name: garlic chives, parent: chives, synonyms: [chinese chives] }
  - { name: rosemary, days: { fridge: 14 }, pack: 20 g, carb: 7 }
  - { name: thyme, days: { fridge: 14 }, pack: 20 g, piece: 1, carb: 10, synonyms: [thyme leaves, lemon thyme] }
  - { name: sage, days: { fridge: 10 }, pack: 20 g, piece: 0.5, synonyms: [sage leaves] }
  - { name: tarragon, pack: 20 g }
  - { name: fresh oregano, days: { fridge: 10 }, pack: 20 g }
  - { name: chervil, pack: 20 g }
  - { name: lemongrass, days: { fridge: 14, freezer: 180 }, pack: 2 pcs, piece: 20, carb: 25, synonyms: [lemongrass stalks, lemon grass] }
  - { name: lime leaves, days: { fridge: 14, freezer: 180 }, pack: 4 g, piece: 0.4, synonyms: [kaffir lime leaves, makrut lime leaves] }
  - { name: curry leaves, days: { fridge: 14, freezer: 180 }, pack: 10 g, piece: 0.1 }
  - { name: wild garlic, days: { fridge: 4 }, pack: 50 g, synonyms: [ramps] }
  - { name: pandan leaves, pack: 50 g, piece: 5, carb: 0 }
  - { name: banana leaves, pack: 200 g, piece: 50, carb: 0 }
  - { name: fresh herbs, synonyms: [herbs] }
  - { name: epazote }
  - { name: culantro, synonyms: [sawtooth herb, recao] }
  - { name: laksa leaves, synonyms: [vietnamese mint, rau ram, daun kesum] }
  - { name: lemon balm }
  - { name: water celery, pack: 150 g, synonyms: [minari, water parsley, water dropwort] }
