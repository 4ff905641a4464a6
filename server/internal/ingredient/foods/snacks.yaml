category: Snacks
defaults:
  aisle: Snacks
  icon: 🍿
  location: cupboard
  days: { fridge: 60, freezer: 120, cupboard: 60, opened: 7 }
  pack: 150 g
  carb: 52
foods:
  - { name: crisps, contains: [milk, wheat], icon: 🥔, synonyms: [potato chips, potato crisps, kettle chips] }
  - { name: vegetable crisps, icon: 🥔, synonyms: [veggie chips, veggie straws] }
  - { name: lentil chips, parent: vegetable crisps }
  - { name: kale chips, parent: vegetable crisps }
  - { name: plantain chips, icon: 🍌 }
  - { name: tortilla chips, icon: 🌽, pack: 200 g, carb: 60, synonyms: [corn chips, nachos, nacho chips, tortilla strips] }
  - { name: cheese puffs, contains: [milk], icon: 🌽, synonyms: [corn puffs, corn snacks, cheese curls] }
  - { name: pitta chips, contains: [wheat], synonyms: [pita chips] }
  - { name: bagel chips, parent: pitta chips }
  - { name: popcorn, contains: [milk], pack: 100 g, synonyms: [microwave popcorn, kettle corn, caramel corn, pop corn] }
  - { name: popcorn kernels, icon: 🌽, days: { fridge: 730, freezer: 730, cupboard: 730, opened: 365 }, pack: 500 g, density: 0.85, carb: 60,
      synonyms: [popping corn] }
  - { name: pretzels, contains: [wheat], icon: 🥨, days: { fridge: 120, cupboard: 120, opened: 21 }, pack: 175 g, carb: 77 }
  - { name: prawn crackers, contains: [shellfish], icon: 🦐, pack: 60 g, carb: 60, synonyms: [shrimp crackers, keropok] }
  - { name: pork scratchings, contains: [pork, wheat], icon: 🥓, days: { fridge: 120, cupboard: 120 }, pack: 70 g, carb: 1,
      synonyms: [pork rinds, chicharrones, pork crackling] }
  - { name: beef jerky, contains: [beef, soy, wheat], icon: 🥩, days: { fridge: 360, freezer: 360, cupboard: 360 }, pack: 70 g, carb: 12,
      synonyms: [jerky] }
  - { name: biltong, parent: beef jerky }
  - { name: meat sticks, parent: beef jerky }
  - { name: bombay mix, contains: [peanut, tree_nut, wheat, mustard], icon: 🥜, days: { fridge: 120, cupboard: 120 }, pack: 200 g, carb: 42,
      synonyms: [party mix] }
  - { name: snack mix, parent: bombay mix }
  - { name: wasabi peas, contains: [wheat, soy, mustard], days: { fridge: 120, cupboard: 120 } }
  - { name: seaweed snacks, contains: [sesame], icon: 🌿, days: { fridge: 180, cupboard: 180, opened: 1 }, pack: 20 g, carb: 5,
      synonyms: [roasted seaweed] }
  - { name: snacks, contains: [wheat, milk, soy], synonyms: [savoury snacks, cheese snacks, potato snacks, rice snacks, puffed snacks] }
  - { name: cereal bars, contains: [wheat, milk, soy, tree_nut, peanut], icon: 🍫, days: { fridge: 180, freezer: 180, cupboard: 180, opened: 0 }, pack: 5 pcs, piece: 35, carb: 62,
      synonyms: [breakfast bars, snack bars, oat bars] }
  - { name: granola bars, parent: cereal bars }
  - { name: muesli bars, parent: cereal bars }
  - { name: protein bars, contains: [milk, soy, tree_nut, peanut, gluten], icon: 🍫, days: { fridge: 180, freezer: 180, cupboard: 180, opened: 0 }, pack: 1 pcs, piece: 55, carb: 30 }
  - { name: energy bars, parent: protein bars }
  - { name: nut bars, contains: [tree_nut, peanut, soy], icon: 🍫, days: { fridge: 180, freezer: 180, cupboard: 180, opened: 0 }, pack: 5 pcs, piece: 35, carb: 35,
      synonyms: [fruit and nut bars] }
  - { name: fruit snacks, contains: [gelatin], icon: 🍓, days: { fridge: 180, freezer: 180, cupboard: 180, opened: 0 }, pack: 5 pcs, piece: 20, carb: 75,
      synonyms: [fruit leather, fruit rolls] }
  - { name: fruit bars, parent: fruit snacks }
  - { name: baby food, contains: [milk, wheat], aisle: Other, icon: 🍼, days: { fridge: 365, freezer: 60, cupboard: 365, opened: 2 }, pack: 120 g, carb: 10,
      synonyms: [baby puree, baby pouch] }
  - { name: baby formula, contains: [milk, soy, fish], aisle: Other, icon: 🍼, days: { fridge: 365, freezer: 60, cupboard: 365, opened: 30 }, pack: 800 g, carb: 55,
      synonyms: [infant formula, infant milk, follow-on milk] }
  - { name: shrimp chips, parent: prawn crackers, contains: [wheat] }
  - { name: apple chips, icon: 🍏, carb: 75, synonyms: [apple crisps] }
  - { name: cassava chips, parent: vegetable crisps, synonyms: [tapioca chips] }
