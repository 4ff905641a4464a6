category: Dairy
defaults:
  aisle: Dairy & eggs
  icon: 🥛
  location: fridge
  days: { fridge: 10, freezer: 90, cupboard: 1, opened: 7, thawed: 3 }
  pack: 300 ml
  density: 1.03
foods:
  - { name: milk, contains: [milk], pack: 2 l, carb: 4.8, synonyms: [cow's milk, fresh milk, standard milk, filtered milk, toned milk] }
  - { name: whole milk, parent: milk, synonyms: [full fat milk, full cream milk, homogenized milk, vitamin d milk, homo milk] }
  - { name: semi-skimmed milk, parent: milk, synonyms: [semi skimmed, 2% milk, 1% milk, reduced fat milk, low fat milk, lite milk] }
  - { name: skimmed milk, parent: milk, synonyms: [skim milk, fat free milk, nonfat milk, trim milk] }
  - { name: lactose-free milk, parent: milk, days: { fridge: 21 }, pack: 1 l }
  - { name: long-life milk, parent: milk, location: cupboard, days: { fridge: 180, cupboard: 180, opened: 5 }, pack: 1 l,
      synonyms: [uht milk] }
  - { name: goat's milk, parent: milk, pack: 1 l }
  - { name: chocolate milk, contains: [milk], pack: 1 l, carb: 10 }
  - { name: milkshake, contains: [milk], pack: 400 ml, carb: 10, synonyms: [flavoured milk, milk drink, milk shake] }
  - { name: strawberry milk, parent: milkshake }
  - { name: banana milk, parent: milkshake }
  - { name: buttermilk, contains: [milk], days: { fridge: 14 }, carb: 5, synonyms: [butter milk] }
  - { name: kefir, contains: [milk], pack: 500 ml, carb: 4.5, synonyms: [amasi] }
  - { name: eggnog, contains: [milk, egg], days: { fridge: 5 }, pack: 1 l, carb: 12, synonyms: [egg nog] }
  - { name: cream, contains: [milk], days: { opened: 4 }, density: 1, carb: 3,
      synonyms: [fresh cream, reduced cream, all purpose cream, media crema, pure cream] }
  - { name: double cream, parent: cream, distinct: true,
      synonyms: [heavy cream, heavy whipping cream, thickened cream, heavy whip, extra thick cream] }
  - { name: whipping cream, parent: double cream }
  - { name: single cream, parent: cream, days: { fridge: 7 }, carb: 4,
      synonyms: [light cream, pouring cream, table cream, cooking cream, coffee cream] }
  - { name: half and half, parent: cream, days: { fridge: 7 }, pack: 473 ml, carb: 4.5 }
  - { name: clotted cream, contains: [milk], days: { fridge: 14, opened: 4 }, pack: 227 g, carb: 2 }
  - { name: whipped cream, contains: [milk], days: { fridge: 21, opened: 0 }, pack: 250 g, density: 0.3, carb: 12,
      synonyms: [squirty cream, aerosol cream, whipped dairy topping, dairy whip] }
  - { name: whipped topping, parent: whipped cream }
  - { name: sour cream, contains: [milk], days: { fridge: 21 }, density: 1, carb: 4, synonyms: [soured cream, smetana],
      formerSynonyms: [crema, mexican crema] }
  - { name: creme fraiche, parent: sour cream, carb: 3 }
  - { name: coffee creamer, contains: [milk, soy], days: { fridge: 21, opened: 14 }, pack: 946 ml, carb: 33,
      synonyms: [creamer, coffee whitener] }
  - { name: yogurt, contains: [milk], days: { fridge: 14, freezer: 30, opened: 5 }, pack: 500 g, piece: 125, carb: 5,
      synonyms: [yoghurt, natural yogurt, plain yogurt, natural yoghurt, plain yoghurt, dahi, pot set yogurt, bio yogurt, protein yogurt,
      yogurt tubes, yogurt pouch] }
  - { name: greek yogurt, parent: yogurt, carb: 4, synonyms: [greek yoghurt, greek style yogurt, greek style yoghurt, strained yogurt] }
  - { name: skyr, parent: yogurt, pack: 450 g, carb: 4, synonyms: [icelandic yogurt] }
  - { name: fruit yogurt, contains: [milk], days: { fridge: 14, freezer: 30, opened: 3 }, pack: 450 g, piece: 125, carb: 14,
      synonyms: [flavoured yogurt] }
  - { name: strawberry yogurt, parent: fruit yogurt }
  - { name: vanilla yogurt, parent: fruit yogurt }
  - { name: peach yogurt, parent: fruit yogurt }
  - { name: raspberry yogurt, parent: fruit yogurt }
  - { name: blueberry yogurt, parent: fruit yogurt }
  - { name: cherry yogurt, parent: fruit yogurt }
  - { name: mango yogurt, parent: fruit yogurt }
  - { name: yogurt drink, contains: [milk], days: { fridge: 21 }, pack: 600 ml, carb: 12,
      synonyms: [drinking yogurt, probiotic drink, ayran, cultured milk, cultured drink, yogurt smoothie, laban, chaas] }
  - { name: lassi, parent: yogurt drink }
  - { name: fromage frais, contains: [milk], days: { fridge: 14 }, pack: 300 g, carb: 10 }
  - { name: quark, contains: [milk], pack: 250 g, carb: 4, synonyms: [curd cheese, twarog, farmer's cheese] }
  - { name: labneh, contains: [milk], days: { fridge: 14 }, pack: 250 g, carb: 4 }
  - { name: butter, contains: [milk], icon: 🧈, days: { fridge: 60, freezer: 270, cupboard: 2, opened: 21 }, pack: 250 g, density: 0.95,
      carb: 0.1, synonyms: [salted butter, sweet cream butter, butter quarters, butter sticks, cultured butter] }
  - { name: unsalted butter, parent: butter }
  - { name: spreadable butter, parent: butter, pack: 500 g, synonyms: [butter spread, spreadable] }
  - { name: garlic butter, contains: [milk], icon: 🧈, days: { fridge: 30, opened: 14 }, pack: 100 g, density: 0.95, carb: 2 }
  - { name: herb butter, parent: garlic butter }
  - { name: margarine, contains: [milk, soy], icon: 🧈, days: { fridge: 180, freezer: 360, opened: 60 }, pack: 500 g, density: 0.95, carb: 0.5,
      synonyms: [spread, buttery spread, olive spread, sunflower spread, baking spread, vegetable spread] }
  - { name: ghee, contains: [milk], aisle: Sauces & oils, icon: 🧈, location: cupboard, days: { fridge: 365, cupboard: 180, opened: 90 }, pack: 500 g, density: 0.91,
      synonyms: [clarified butter] }
  - { name: custard, contains: [milk, egg], icon: 🍮, days: { opened: 3 }, pack: 500 g, carb: 16, synonyms: [vanilla custard] }
  - { name: condensed milk, contains: [milk], aisle: Baking, location: cupboard, days: { fridge: 365, cupboard: 365, opened: 4 }, pack: 397 g, density: 1.3, carb: 55,
      synonyms: [sweetened condensed milk] }
  - { name: evaporated milk, contains: [milk], aisle: Baking, location: cupboard, days: { fridge: 365, cupboard: 365, opened: 4 }, pack: 410 g, density: 1.07, carb: 10 }
  - { name: milk powder, contains: [milk], aisle: Baking, location: cupboard, days: { fridge: 365, cupboard: 365, opened: 90 }, pack: 340 g, density: 0.5, carb: 50,
      synonyms: [powdered milk, dried milk, dry milk] }
  - { name: dulce de leche, contains: [milk], aisle: Baking, location: cupboard, days: { fridge: 365, cupboard: 365, opened: 14 },
      pack: 397 g, density: 1.3, carb: 55, synonyms: [toffee sauce], formerSynonyms: [caramel] }
  - { name: caramel sauce, parent: dulce de leche }
  - { name: coffee milk, parent: milkshake, distinct: true }
  - { name: brandy butter, contains: [milk, alcohol], icon: 🧈, days: { fridge: 60, opened: 14 }, pack: 200 g, carb: 45 }
  - { name: khoa, contains: [milk], pack: 200 g, carb: 25, synonyms: [khoya, mawa] }
  - { name: mexican crema, parent: sour cream, synonyms: [crema, crema mexicana] }
