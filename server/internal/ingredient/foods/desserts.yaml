category: Desserts
defaults:
  aisle: Chilled
  icon: 🍮
  location: fridge
  days: { fridge: 7, freezer: 60, cupboard: 1, opened: 2 }
  pack: 400 g
  carb: 24
foods:
  - { name: dessert, contains: [milk, egg, soy, wheat], synonyms: [dessert pots] }
  - { name: pudding, parent: dessert, synonyms: [pudding cups, snack pudding, instant pudding] }
  - { name: chocolate pudding, parent: dessert }
  - { name: vanilla pudding, parent: dessert }
  - { name: cheesecake, contains: [milk, egg, wheat, soy, gelatin], icon: 🍰, days: { fridge: 5, freezer: 90 }, carb: 30,
      synonyms: [cheese cake] }
  - { name: trifle, contains: [milk, egg, wheat, gelatin, alcohol], days: { fridge: 4 } }
  - { name: tiramisu, contains: [milk, egg, wheat, alcohol, soy], days: { fridge: 4 } }
  - { name: mousse, contains: [milk, egg, soy, gelatin], pack: 240 g, synonyms: [chocolate mousse] }
  - { name: creme caramel, contains: [milk, egg], synonyms: [flan] }
  - { name: creme brulee, parent: creme caramel }
  - { name: panna cotta, contains: [milk, gelatin], pack: 200 g }
  - { name: rice pudding, contains: [milk], days: { fridge: 14 }, carb: 16, synonyms: [creamed rice] }
  - { name: jelly, contains: [gelatin], aisle: Baking, location: cupboard, days: { fridge: 300, cupboard: 300 }, pack: 135 g, carb: 15,
      synonyms: [jello, jelly pots, gelatin dessert, jelly crystals, jelly cups, konjac jelly] }
  - { name: profiteroles, contains: [milk, egg, wheat, soy], days: { fridge: 2 }, pack: 250 g, synonyms: [cream cakes, cream puffs] }
  - { name: eclairs, parent: profiteroles }
  - { name: crumble, contains: [wheat, milk], icon: 🥧, days: { fridge: 4 }, pack: 500 g, carb: 35, synonyms: [apple crumble] }
  - { name: cobbler, parent: crumble }
  - { name: sponge pudding, contains: [wheat, milk, egg], carb: 45, synonyms: [spotted dick, jam roly poly] }
  - { name: sticky toffee pudding, parent: sponge pudding }
  - { name: ice cream, contains: [milk, egg, soy], aisle: Frozen, icon: 🍨, location: freezer, days: { fridge: 1, freezer: 180, opened: 0 },
      pack: 900 ml, density: 0.55, synonyms: [strawberry ice cream, frozen dessert, ice cream tub, frozen custard, helado, creme glacee,
      ais krim] }
  - { name: nut ice cream, parent: ice cream, distinct: true, contains: [tree_nut, peanut],
      synonyms: [pistachio ice cream, butter pecan ice cream, peanut butter ice cream] }
  - { name: ice cream bars, parent: ice cream, distinct: true, contains: [tree_nut, wheat], icon: 🍦, pack: 4 pcs, piece: 75,
      synonyms: [ice cream sticks, choc ices, mint choc sticks, chocolate ices, ice cream novelties, frozen novelties] }
  - { name: ice cream sandwiches, parent: ice cream bars }
  - { name: vanilla ice cream, parent: ice cream }
  - { name: chocolate ice cream, parent: ice cream }
  - { name: gelato, parent: ice cream }
  - { name: vegan ice cream, contains: [soy, tree_nut], aisle: Frozen, icon: 🍨, location: freezer, days: { fridge: 1, freezer: 180, opened: 0 }, pack: 460 ml, density: 0.55,
      synonyms: [dairy-free ice cream] }
  - { name: frozen yogurt, contains: [milk], aisle: Frozen, icon: 🍨, location: freezer, days: { fridge: 1, freezer: 180, opened: 0 }, pack: 500 ml, density: 0.55 }
  - { name: sorbet, aisle: Frozen, icon: 🍧, location: freezer, days: { fridge: 1, freezer: 270, opened: 0 }, pack: 500 ml, density: 0.55 }
  - { name: sherbet, contains: [milk], aisle: Frozen, icon: 🍧, location: freezer, days: { fridge: 1, freezer: 270, opened: 0 }, pack: 900 ml, density: 0.55 }
  - { name: ice lollies, aisle: Frozen, icon: 🍧, location: freezer, days: { fridge: 1, freezer: 270, opened: 0 }, pack: 6 pcs, piece: 70,
      density: 0.55, carb: 18, synonyms: [popsicles, ice pops, icy poles, ice blocks, fruit pops, paletas, freezer pops] }
  - { name: mochi, contains: [milk, soy], aisle: Frozen, icon: 🍡, location: freezer, days: { fridge: 1, freezer: 180, opened: 0 },
      pack: 6 pcs, piece: 32, density: 0.55, carb: 45, synonyms: [daifuku] }
  - { name: tapioca pudding, parent: pudding, distinct: true }
  - { name: bread pudding, parent: sponge pudding, distinct: true, contains: [soy], synonyms: [bread and butter pudding] }
  - { name: banana pudding, parent: pudding, distinct: true }
  - { name: parfait, contains: [milk, wheat, tree_nut, honey], days: { fridge: 3 }, pack: 200 g, synonyms: [yogurt parfait] }
  - { name: grass jelly, location: cupboard, days: { fridge: 365, freezer: 30, cupboard: 365, opened: 3 }, pack: 540 g, carb: 5,
      synonyms: [cincau] }
  - { name: nata de coco, location: cupboard, days: { fridge: 365, freezer: 30, cupboard: 365, opened: 5 }, pack: 340 g, carb: 18,
      synonyms: [coconut jelly, coconut gel] }
  - { name: tofu pudding, contains: [soy], days: { fridge: 5 }, carb: 10, synonyms: [tofu dessert, douhua, tau fu fah] }
  - { name: ice cream cake, parent: ice cream, distinct: true, contains: [wheat] }
  - { name: kulfi, parent: nut ice cream }
  - { name: italian ice, parent: sorbet, synonyms: [water ice] }
  - { name: mochi ice cream, parent: ice cream, distinct: true }
