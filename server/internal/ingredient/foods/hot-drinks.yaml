category: Tea and coffee
defaults:
  aisle: Drinks
  icon: ☕
  location: cupboard
  days: { fridge: 540, freezer: 540, cupboard: 540, opened: 180 }
  pack: 200 g
  density: 0.35
foods:
  - { name: coffee, days: { cupboard: 365, opened: 30 }, pack: 227 g, density: 0.4,
      synonyms: [ground coffee, filter coffee, espresso, decaf coffee, roast and ground coffee, plunger coffee, coffee bags,
      espresso blend] }
  - { name: coffee beans, parent: coffee, days: { cupboard: 180, opened: 90 }, synonyms: [whole bean coffee] }
  - { name: instant coffee, parent: coffee, days: { opened: 60 }, pack: 200 g, density: 0.25, carb: 40,
      synonyms: [coffee granules, espresso powder] }
  - { name: coffee pods, parent: coffee, distinct: true, days: { opened: 0 }, pack: 10 pcs, piece: 6,
      synonyms: [coffee capsules, k-cups, espresso capsules, espresso pods, coffee discs] }
  - { name: tea, icon: 🫖, pack: 80 pcs, piece: 3,
      synonyms: [tea bags, black tea, english breakfast tea, loose leaf tea, orange pekoe, english breakfast, irish breakfast tea,
      ceylon tea, pu erh] }
  - { name: green tea, parent: tea, distinct: true, icon: 🍵, pack: 20 pcs, piece: 2, synonyms: [sencha, genmaicha, hojicha] }
  - { name: jasmine tea, parent: green tea }
  - { name: herbal tea, parent: tea, distinct: true, pack: 20 pcs, piece: 2, synonyms: [camomile tea, infusion] }
  - { name: peppermint tea, parent: herbal tea }
  - { name: mint tea, parent: herbal tea }
  - { name: chamomile tea, parent: herbal tea }
  - { name: fruit tea, parent: herbal tea }
  - { name: rooibos tea, parent: herbal tea, synonyms: [rooibos] }
  - { name: ginger tea, parent: herbal tea }
  - { name: chai, parent: tea, distinct: true, pack: 20 pcs, synonyms: [chai tea, masala tea, chai concentrate] }
  - { name: earl grey tea, parent: tea, synonyms: [earl grey] }
  - { name: matcha, icon: 🍵, pack: 40 g, density: 0.4, carb: 5, synonyms: [matcha powder] }
  - { name: hot chocolate, contains: [milk, soy], icon: 🍫, pack: 400 g, density: 0.5, carb: 75,
      synonyms: [drinking chocolate, hot cocoa, cocoa mix] }
  - { name: malted milk drink, contains: [milk, wheat, gluten], pack: 300 g, density: 0.5, carb: 75, synonyms: [malted drink] }
  - { name: protein powder, contains: [milk, soy], icon: 🥛, pack: 900 g, density: 0.4, carb: 8, synonyms: [whey protein, whey isolate] }
  - { name: oolong tea, parent: tea, synonyms: [oolong] }
  - { name: white tea, parent: tea, distinct: true }
  - { name: barley tea, parent: tea, distinct: true, contains: [gluten], synonyms: [mugicha] }
  - { name: hibiscus tea, parent: herbal tea }
  - { name: chrysanthemum tea, parent: herbal tea }
  - { name: lemon tea, parent: tea, distinct: true }
  - { name: citron tea, contains: [honey], icon: 🍋, days: { opened: 60 }, pack: 500 g, carb: 65, synonyms: [yuzu tea] }
  - { name: coffee mix, parent: coffee, distinct: true, contains: [milk], carb: 75, synonyms: [white coffee, cappuccino sachets] }
  - { name: vegan protein powder, parent: protein powder, distinct: true, freeFrom: [milk], synonyms: [plant protein, pea protein] }
