category: Oils and vinegars
defaults:
  aisle: Sauces & oils
  icon: 🫙
  location: cupboard
  days: { fridge: 365, freezer: 365, cupboard: 365, opened: 180 }
  pack: 500 ml
  density: 0.92
foods:
  - { name: oil, pack: 1 l, staple: true, synonyms: [cooking oil] }
  - { name: vegetable oil, parent: oil, synonyms: [neutral oil, frying oil, salad oil], formerSynonyms: [safflower oil] }
  - { name: sunflower oil, parent: oil }
  - { name: rapeseed oil, parent: oil, synonyms: [canola oil] }
  - { name: corn oil, parent: oil }
  - { name: olive oil, parent: oil, icon: 🫒, pack: 500 ml, synonyms: [light olive oil] }
  - { name: extra virgin olive oil, parent: olive oil, synonyms: [evoo, virgin olive oil] }
  - { name: grapeseed oil, parent: oil, pack: 500 ml }
  - { name: rice bran oil, parent: grapeseed oil }
  - { name: avocado oil, parent: oil, pack: 250 ml }
  - { name: cooking spray, parent: oil, pack: 200 ml,
      synonyms: [oil spray, spray oil, nonstick spray, vegetable oil cooking spray, olive oil spray, vegetable oil spray,
      olive oil cooking spray, baking spray, canola oil spray, avocado oil spray] }
  - { name: groundnut oil, contains: [peanut], synonyms: [peanut oil] }
  - { name: soybean oil, contains: [soy], pack: 1 l, synonyms: [soya oil, soy oil] }
  - { name: sesame oil, contains: [sesame], days: { cupboard: 730 }, pack: 250 ml, synonyms: [toasted sesame oil, dark sesame oil] }
  - { name: coconut oil, icon: 🥥, days: { cupboard: 1095, opened: 365 } }
  - { name: palm oil, synonyms: [red palm oil, dende oil] }
  - { name: walnut oil, contains: [tree_nut], days: { cupboard: 180 }, pack: 250 ml }
  - { name: hazelnut oil, parent: walnut oil }
  - { name: almond oil, parent: walnut oil }
  - { name: mustard oil, contains: [mustard] }
  - { name: truffle oil, pack: 100 ml }
  - { name: chilli oil, icon: 🌶️, pack: 150 ml, synonyms: [chili oil] }
  - { name: chilli crisp, contains: [soy, peanut, sesame], icon: 🌶️, pack: 210 g, carb: 8,
      synonyms: [chili crisp, crispy chilli oil, chili crunch, chilli crunch, chili onion crunch] }
  - { name: lard, contains: [pork], aisle: Dairy & eggs, icon: 🧈, location: fridge, days: { fridge: 180, cupboard: 30 }, pack: 250 g,
      synonyms: [pork fat, bacon fat] }
  - { name: beef dripping, contains: [beef, wheat], aisle: Dairy & eggs, icon: 🧈, location: fridge, days: { fridge: 180, cupboard: 30 }, pack: 250 g,
      synonyms: [tallow] }
  - { name: suet, parent: beef dripping }
  - { name: duck fat, contains: [poultry], icon: 🧈, days: { opened: 30 }, pack: 250 g }
  - { name: goose fat, parent: duck fat }
  - { name: shortening, contains: [soy], aisle: Baking, icon: 🧈, pack: 450 g, synonyms: [vegetable shortening, vegetable fat] }
  - { name: vegetable suet, contains: [wheat], aisle: Baking, icon: 🧈, pack: 200 g, density: 0.6, carb: 10 }
  - { name: vinegar, contains: [sulphites], days: { fridge: 730, cupboard: 730, opened: 0 }, density: 1.01, carb: 0.5 }
  - { name: white vinegar, parent: vinegar, freeFrom: [sulphites],
      synonyms: [distilled vinegar, spirit vinegar, distilled white vinegar] }
  - { name: white wine vinegar, parent: vinegar, synonyms: [wine vinegar, champagne vinegar] }
  - { name: red wine vinegar, parent: vinegar }
  - { name: cider vinegar, parent: vinegar, synonyms: [apple cider vinegar, acv] }
  - { name: sherry vinegar, parent: vinegar, pack: 250 ml }
  - { name: rice vinegar, parent: vinegar, freeFrom: [sulphites], pack: 250 ml, synonyms: [rice wine vinegar] }
  - { name: malt vinegar, parent: vinegar, distinct: true, contains: [gluten], freeFrom: [sulphites] }
  - { name: balsamic vinegar, parent: vinegar, distinct: true, days: { cupboard: 1095 }, pack: 250 ml, density: 1.08, carb: 17,
      synonyms: [balsamic] }
  - { name: black vinegar, parent: vinegar, distinct: true, contains: [wheat], freeFrom: [sulphites], carb: 5,
      synonyms: [chinkiang vinegar, chinese black vinegar] }
  - { name: balsamic glaze, contains: [sulphites], days: { fridge: 730, cupboard: 730, opened: 0 }, pack: 215 ml, density: 1.25, carb: 50 }
  - { name: flaxseed oil, location: fridge, days: { fridge: 180, freezer: 365, cupboard: 30, opened: 60 }, pack: 250 ml,
      synonyms: [linseed oil, flax oil] }
  - { name: mct oil, parent: coconut oil, distinct: true }
  - { name: perilla oil, pack: 250 ml }
  - { name: coconut vinegar, parent: vinegar, synonyms: [cane vinegar, suka] }
  - { name: safflower oil, parent: vegetable oil }
