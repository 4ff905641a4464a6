category: Nuts and dried fruit
defaults:
  aisle: Baking
  icon: 🥜
  location: cupboard
  days: { fridge: 270, freezer: 365, cupboard: 180, opened: 90 }
  pack: 200 g
  density: 0.6
foods:
  - { name: nuts, contains: [tree_nut, peanut], carb: 12, synonyms: [mixed nuts] }
  - { name: almonds, parent: nuts, distinct: true, freeFrom: [peanut], icon: 🌰, piece: 1.2, carb: 9,
      synonyms: [blanched almonds, whole almonds, badam, marcona almonds] }
  - { name: flaked almonds, parent: almonds, pack: 150 g, piece: 0, density: 0.4, synonyms: [sliced almonds, slivered almonds] }
  - { name: cashews, parent: nuts, distinct: true, freeFrom: [peanut], icon: 🌰, carb: 27, synonyms: [cashew nuts, kaju] }
  - { name: walnuts, parent: nuts, distinct: true, freeFrom: [peanut], icon: 🌰, piece: 4, density: 0.45, carb: 7,
      synonyms: [walnut halves, walnut pieces] }
  - { name: pecans, parent: nuts, distinct: true, freeFrom: [peanut], icon: 🌰, density: 0.45, carb: 4, synonyms: [pecan nuts] }
  - { name: hazelnuts, parent: nuts, distinct: true, freeFrom: [peanut], icon: 🌰, carb: 7, synonyms: [filberts] }
  - { name: pistachios, parent: nuts, distinct: true, freeFrom: [peanut], icon: 🌰, pack: 150 g, carb: 17, synonyms: [pistachio nuts] }
  - { name: macadamias, parent: nuts, distinct: true, freeFrom: [peanut], icon: 🌰, pack: 100 g, carb: 5,
      synonyms: [macadamia nuts, candlenuts] }
  - { name: brazil nuts, parent: nuts, distinct: true, freeFrom: [peanut], icon: 🌰, carb: 4 }
  - { name: pine nuts, parent: nuts, distinct: true, freeFrom: [peanut], icon: 🌰, days: { fridge: 90, cupboard: 60 }, pack: 100 g, carb: 9,
      synonyms: [pine kernels] }
  - { name: peanuts, parent: nuts, distinct: true, freeFrom: [tree_nut], carb: 8,
      synonyms: [groundnuts, roasted peanuts, salted peanuts, monkey nuts, cacahuates, kacang tanah, beer nuts, dry roasted peanuts] }
  - { name: ground almonds, contains: [tree_nut], icon: 🌰, density: 0.42, carb: 9, synonyms: [almond meal] }
  - { name: almond flour, parent: ground almonds }
  - { name: trail mix, contains: [tree_nut, peanut, milk, soy, sulphites], aisle: Snacks, carb: 40,
      synonyms: [fruit and nut mix, nut mix, scroggin, mountain mix, nut and fruit mix] }
  - { name: mixed seeds, contains: [sesame], icon: 🌻, carb: 8, synonyms: [seeds, seed mix] }
  - { name: sesame seeds, contains: [sesame], icon: 🌻, days: { fridge: 730, cupboard: 730 }, pack: 100 g, carb: 12,
      synonyms: [sesame, toasted sesame seeds, black sesame seeds, white sesame seeds] }
  - { name: sunflower seeds, icon: 🌻, days: { fridge: 360, cupboard: 360 }, carb: 11, synonyms: [sunflower kernels, sunflower hearts] }
  - { name: pumpkin seeds, icon: 🌻, carb: 5, synonyms: [pepitas] }
  - { name: chia seeds, icon: 🌻, days: { fridge: 540, cupboard: 540 }, density: 0.68, carb: 8, synonyms: [chia] }
  - { name: flaxseed, icon: 🌻, days: { fridge: 365, cupboard: 365 }, carb: 2, synonyms: [linseed, ground flaxseed, flax, flax seed] }
  - { name: hemp seeds, icon: 🌻, carb: 4, synonyms: [hemp hearts] }
  - { name: poppy seeds, icon: 🌻, pack: 100 g, carb: 9 }
  - { name: egusi, icon: 🌻, carb: 10, synonyms: [egusi seeds, melon seeds, ground egusi] }
  - { name: desiccated coconut, icon: 🥥, days: { fridge: 365, cupboard: 365 }, density: 0.36, carb: 7,
      synonyms: [shredded coconut, coconut flakes, grated coconut, flaked coconut] }
  - { name: dried fruit, contains: [sulphites], icon: 🍇, days: { opened: 180 }, pack: 500 g, density: 0.65, carb: 68,
      synonyms: [mixed dried fruit] }
  - { name: raisins, icon: 🍇, days: { opened: 180 }, pack: 500 g, density: 0.65, carb: 75 }
  - { name: sultanas, parent: raisins, carb: 70, synonyms: [golden raisins] }
  - { name: currants, parent: raisins, carb: 68 }
  - { name: dates, icon: 🌴, days: { fridge: 360, cupboard: 90, opened: 180 }, pack: 250 g, piece: 20, density: 0.65, carb: 67,
      synonyms: [medjool dates, pitted dates, deglet nour dates, kurma, khajur, medjool] }
  - { name: prunes, icon: 🍇, days: { opened: 180 }, pack: 250 g, piece: 9, density: 0.65, carb: 57, synonyms: [dried plums] }
  - { name: dried apricots, contains: [sulphites], icon: 🍑, days: { opened: 180 }, pack: 250 g, piece: 8, density: 0.65, carb: 55 }
  - { name: dried figs, icon: 🍇, days: { opened: 180 }, pack: 250 g, piece: 20, density: 0.65, carb: 54 }
  - { name: dried cranberries, icon: 🍇, days: { opened: 180 }, pack: 150 g, density: 0.65, carb: 77, synonyms: [craisins] }
  - { name: dried cherries, icon: 🍒, days: { opened: 180 }, pack: 100 g, density: 0.65, carb: 72, synonyms: [sour cherries] }
  - { name: dried mango, contains: [sulphites], icon: 🥭, days: { opened: 180 }, pack: 100 g, density: 0.65, carb: 76 }
  - { name: barberries, icon: 🍇, days: { opened: 180 }, pack: 50 g, density: 0.65, carb: 55 }
  - { name: goji berries, icon: 🍇, days: { opened: 180 }, pack: 100 g, density: 0.65, carb: 64 }
  - { name: banana chips, icon: 🍌, days: { opened: 180 }, pack: 150 g, density: 0.65, carb: 51 }
  - { name: dried pineapple, contains: [sulphites], icon: 🍍, carb: 75 }
  - { name: dried apples, contains: [sulphites], icon: 🍎, carb: 57, synonyms: [apple rings] }
  - { name: dried blueberries, icon: 🫐, carb: 72 }
  - { name: dried strawberries, icon: 🍓, pack: 35 g, carb: 70, synonyms: [freeze dried strawberries] }
  - { name: dried persimmons, carb: 60 }
  - { name: dried jujubes, carb: 68, synonyms: [red dates, dried red dates] }
  - { name: dried longans, carb: 72 }
  - { name: coconut chips, icon: 🥥, pack: 100 g, carb: 30 }
  - { name: yogurt raisins, contains: [milk, soy], aisle: Snacks, carb: 68 }
  - { name: ginkgo nuts, contains: [tree_nut], pack: 100 g, carb: 35 }
  - { name: basil seeds, pack: 100 g, carb: 5, synonyms: [sabja] }
  - { name: honey roasted peanuts, parent: peanuts, distinct: true, contains: [honey], carb: 25 }
