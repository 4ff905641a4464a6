category: Snacks
defaults:
  aisle: Snacks
  icon: 🍿
  location: cupboard
  days: { fridge: 60, freezer: 120, cupboard: 60, opened: 7 }
  pack: 150 g
  carb: 52
foods:
  - { name: crisps, contains: [milk, wheat], icon: 🥔,
      synonyms: [potato chips, potato crisps, kettle chips, wavy chips, ripple potato chips, crinkle crisps, potato sticks] }
  - { name: vegetable crisps, icon: 🥔, synonyms: [veggie chips], formerSynonyms: [veggie straws] }
  - { name: lentil chips, parent: vegetable crisps }
  - { name: kale chips, parent: vegetable crisps }
  - { name: plantain chips, icon: 🍌 }
  - { name: tortilla chips, icon: 🌽, pack: 200 g, carb: 60,
      synonyms: [corn chips, nachos, nacho chips, tortilla strips, totopos, tortilla rounds, restaurant style chips, corn tortilla chips] }
  - { name: cheese puffs, contains: [milk], icon: 🌽, synonyms: [corn puffs, corn snacks, cheese curls] }
  - { name: pitta chips, contains: [wheat], synonyms: [pita chips] }
  - { name: bagel chips, parent: pitta chips }
  - { name: popcorn, contains: [milk], pack: 100 g, synonyms: [microwave popcorn, kettle corn, caramel corn, pop corn] }
  - { name: popcorn kernels, icon: 🌽, days: { fridge: 730, freezer: 730, cupboard: 730, opened: 365 }, pack: 500 g, density: 0.85, carb: 60,
      synonyms: [popping corn] }
  - { name: pretzels, contains: [wheat], icon: 🥨, days: { fridge: 120, cupboard: 120, opened: 21 }, pack: 175 g, carb: 77,
      synonyms: [pretzel crisps, pretzel thins, pretzel sticks, pretzel twists, pretzel bites, pretzel nuggets] }
  - { name: prawn crackers, contains: [shellfish], icon: 🦐, pack: 60 g, carb: 60, synonyms: [shrimp crackers, keropok] }
  - { name: pork scratchings, contains: [pork, wheat], icon: 🥓, days: { fridge: 120, cupboard: 120 }, pack: 70 g, carb: 1,
      synonyms: [pork rinds, chicharrones, pork crackling, pork crunch] }
  - { name: beef jerky, contains: [beef, soy, wheat], icon: 🥩, days: { fridge: 360, freezer: 360, cupboard: 360 }, pack: 70 g, carb: 12,
      synonyms: [jerky] }
  - { name: biltong, parent: beef jerky }
  - { name: meat sticks, parent: beef jerky, synonyms: [beef sticks, turkey sticks] }
  - { name: bombay mix, contains: [peanut, tree_nut, wheat, mustard], icon: 🥜, days: { fridge: 120, cupboard: 120 }, pack: 200 g, carb: 42,
      synonyms: [party mix, chevda, chivda, bhel mix, chakli, boondi] }
  - { name: snack mix, parent: bombay mix }
  - { name: wasabi peas, contains: [wheat, soy, mustard], days: { fridge: 120, cupboard: 120 } }
  - { name: seaweed snacks, contains: [sesame], icon: 🌿, days: { fridge: 180, cupboard: 180, opened: 1 }, pack: 20 g, carb: 5,
      synonyms: [roasted seaweed, seasoned seaweed, seasoned laver, seaweed crisps] }
  - { name: snacks, contains: [wheat, milk, soy], synonyms: [savoury snacks, cheese snacks, potato snacks, rice snacks, puffed snacks] }
  - { name: cereal bars, contains: [wheat, milk, soy, tree_nut, peanut], icon: 🍫, days: { fridge: 180, freezer: 180, cupboard: 180,
      opened: 0 }, pack: 5 pcs, piece: 35, carb: 62, synonyms: [breakfast bars, snack bars, oat bars, fruit and grain bars, crunchy bars,
      oat slices, rice crispy treats] }
  - { name: granola bars, parent: cereal bars }
  - { name: muesli bars, parent: cereal bars }
  - { name: protein bars, contains: [milk, soy, tree_nut, peanut, gluten], icon: 🍫, days: { fridge: 180, freezer: 180, cupboard: 180, opened: 0 }, pack: 1 pcs, piece: 55, carb: 30 }
  - { name: energy bars, parent: protein bars }
  - { name: nut bars, contains: [tree_nut, peanut, soy], icon: 🍫, days: { fridge: 180, freezer: 180, cupboard: 180, opened: 0 }, pack: 5 pcs, piece: 35, carb: 35,
      synonyms: [fruit and nut bars] }
  - { name: fruit snacks, contains: [gelatin], icon: 🍓, days: { fridge: 180, freezer: 180, cupboard: 180, opened: 0 }, pack: 5 pcs, piece: 20, carb: 75,
      synonyms: [fruit leather, fruit rolls] }
  - { name: fruit bars, parent: fruit snacks }
  - { name: baby food, contains: [milk, wheat], aisle: Other, icon: 🍼, days: { fridge: 365, freezer: 60, cupboard: 365, opened: 2 },
      pack: 120 g, carb: 10, synonyms: [baby puree, baby pouch, baby cereal, baby rice, baby snacks, toddler meal] }
  - { name: baby formula, contains: [milk, soy, fish], aisle: Other, icon: 🍼, days: { fridge: 365, freezer: 60, cupboard: 365,
      opened: 30 }, pack: 800 g, carb: 55, synonyms: [infant formula, infant milk, follow-on milk, toddler milk, growing up milk,
      first infant milk] }
  - { name: shrimp chips, parent: prawn crackers, contains: [wheat] }
  - { name: apple chips, icon: 🍏, carb: 75, synonyms: [apple crisps] }
  - { name: cassava chips, parent: vegetable crisps, synonyms: [tapioca chips] }
  - { name: corn nuts, icon: 🌽, carb: 65, synonyms: [toasted corn] }
  - { name: roasted chickpeas, carb: 45, synonyms: [chickpea snacks, roasted chana] }
  - { name: chickpea puffs, pack: 110 g, carb: 55 }
  - { name: pea snacks, pack: 95 g, carb: 50, synonyms: [pea crisps, snap pea crisps] }
  - { name: sweet potato chips, parent: vegetable crisps, synonyms: [sweet potato crisps] }
  - { name: taro chips, parent: vegetable crisps }
  - { name: cheese crisps, contains: [milk, rennet], icon: 🧀, pack: 60 g, carb: 4, synonyms: [parmesan crisps] }
  - { name: peanut puffs, contains: [peanut], icon: 🥜, pack: 100 g, carb: 45 }
  - { name: peanut butter pretzels, parent: pretzels, distinct: true, contains: [peanut, soy], synonyms: [peanut butter filled pretzels] }
  - { name: chocolate pretzels, parent: pretzels, distinct: true, contains: [milk, soy], synonyms: [yogurt pretzels] }
  - { name: sesame sticks, contains: [sesame, wheat, soy], carb: 45 }
  - { name: protein balls, parent: protein bars, distinct: true, synonyms: [energy balls, bliss balls] }
  - { name: khakhra, contains: [wheat], pack: 200 g, carb: 60, synonyms: [mathri] }
  - { name: pani puri, contains: [wheat], pack: 200 g, carb: 55, synonyms: [golgappa] }
  - { name: potato rings, parent: crisps, synonyms: [potato hoops] }
  - { name: popcorn chips, parent: tortilla chips, contains: [milk] }
  - { name: veggie straws, parent: vegetable crisps }
