category: Breakfast cereal
defaults:
  aisle: Breakfast
  icon: 🥣
  location: cupboard
  days: { fridge: 180, freezer: 365, cupboard: 180, opened: 60 }
  pack: 500 g
  density: 0.15
  carb: 72
foods:
  - { name: cereal, contains: [wheat, gluten], synonyms: [breakfast cereal, oat cereal, kids cereal, multigrain cereal] }
  - { name: cornflakes, parent: cereal, freeFrom: [wheat], carb: 82, synonyms: [corn flakes] }
  - { name: bran cereal, parent: cereal, carb: 65, synonyms: [raisin bran, bran flakes, sultana bran flakes] }
  - { name: wheat cereal, parent: cereal, pack: 430 g, piece: 19, carb: 68, synonyms: [shredded wheat, wheat biscuits] }
  - { name: rice cereal, parent: cereal, freeFrom: [wheat], carb: 85,
      synonyms: [puffed rice, rice pops, crisped rice, choco rice, murmura, mamra] }
  - { name: chocolate cereal, parent: cereal, contains: [milk, soy] }
  - { name: honey nut cereal, parent: cereal, contains: [peanut, tree_nut, honey] }
  - { name: granola, contains: [wheat, tree_nut, honey], density: 0.45, carb: 58,
      synonyms: [oat clusters, crunchy oat cereal, maple pecan crisp] }
  - { name: muesli, contains: [wheat, tree_nut, milk, sulphites], pack: 750 g, density: 0.4, carb: 60, synonyms: [bircher muesli] }
  - { name: toaster pastries, contains: [wheat, soy, gelatin], days: { opened: 7 }, pack: 384 g, piece: 48, carb: 68 }
  - { name: peanut butter cereal, parent: cereal, distinct: true, contains: [peanut] }
