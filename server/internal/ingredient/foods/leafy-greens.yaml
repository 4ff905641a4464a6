category: Leafy greens
defaults:
  aisle: Fruit & veg
  icon: 🥬
  location: fridge
  days: { fridge: 5, freezer: 180, cupboard: 1, opened: 2, thawed: 1 }
  pack: 200 g
  density: 0.15
  carb: 1.5
foods:
  - { name: lettuce, days: { freezer: 30, opened: 0 }, pack: 1 pcs, piece: 300,
      synonyms: [lettuce leaves, round lettuce, butter lettuce, butterhead lettuce, leaf lettuce, green leaf lettuce, red leaf lettuce,
        boston lettuce, bibb lettuce] }
  - { name: iceberg lettuce, parent: lettuce, piece: 500, carb: 2, synonyms: [iceberg] }
  - { name: romaine lettuce, parent: lettuce, synonyms: [romaine, cos lettuce, romaine hearts, cos] }
  - { name: little gem lettuce, parent: lettuce, pack: 2 pcs, piece: 110, synonyms: [little gem, gem lettuce, baby gem] }
  - { name: salad, parent: lettuce, icon: 🥗, days: { opened: 2 }, pack: 150 g, piece: 0,
      synonyms: [salad leaves, mixed salad, mixed leaves, salad mix, salad greens, mixed greens, mesclun, baby leaf salad, leaf salad,
      garden salad, green salad, side salad, bistro salad, salad bag, salad blend, crispy salad, italian salad, house salad, lettuce mix,
      field greens, leafy mix, watercress spinach and rocket, spinach and rocket, iceberg salad, sweet and crunchy salad,
      butterhead salad] }
  - { name: spring mix, parent: salad }
  - { name: lamb's lettuce, parent: lettuce, pack: 80 g, piece: 0, synonyms: [mache] }
  - { name: spinach, pack: 250 g, synonyms: [leaf spinach, spinach leaves] }
  - { name: baby spinach, parent: spinach, synonyms: [baby leaf spinach] }
  - { name: frozen spinach, parent: spinach, distinct: true, aisle: Frozen, location: freezer, days: { fridge: 3, freezer: 240, opened: 0 }, pack: 900 g, density: 0.8 }
  - { name: rocket, days: { freezer: 30 }, pack: 70 g, carb: 2, synonyms: [arugula, wild rocket, roquette] }
  - { name: watercress, days: { freezer: 30 }, pack: 85 g, carb: 0.8 }
  - { name: cress, icon: 🌱, days: { freezer: 30 }, pack: 20 g, synonyms: [salad cress] }
  - { name: microgreens, parent: cress }
  - { name: pea shoots, icon: 🌱, days: { freezer: 30 }, pack: 50 g,
      synonyms: [snow pea tips, pea tips, snow pea leaves, pea sprouts, dou miao] }
  - { name: kale, synonyms: [curly kale, dino kale, red kale, green kale] }
  - { name: lacinato kale, parent: kale, synonyms: [cavolo nero, tuscan kale, black kale] }
  - { name: chard, carb: 2, synonyms: [swiss chard, rainbow chard, silverbeet] }
  - { name: spring greens, pack: 400 g, carb: 2, synonyms: [greens, leafy greens] }
  - { name: collard greens, parent: spring greens, synonyms: [collards] }
  - { name: turnip greens, parent: spring greens }
  - { name: beet greens, parent: turnip greens }
  - { name: mustard greens, contains: [mustard], synonyms: [gai choy] }
  - { name: pak choi, pack: 250 g, piece: 120, carb: 1.2, synonyms: [bok choy, pak choy, bok choi, baby bok choy, xiao bai cai,
      shanghai bok choy, buk choy, nai bai, siew pak choy, pechay], formerSynonyms: [tatsoi] }
  - { name: choy sum, parent: pak choi, piece: 40, synonyms: [cai xin, chye sim, sawi, choi sum, yu choy, yu choy sum] }
  - { name: water spinach, carb: 1, synonyms: [morning glory, kangkong, ong choy, kang kong, kangkung, rau muong] }
  - { name: callaloo, carb: 2, synonyms: [amaranth leaves] }
  - { name: chicory, pack: 2 pcs, piece: 100, carb: 1, synonyms: [belgian endive, witloof] }
  - { name: endive, parent: chicory }
  - { name: radicchio, pack: 1 pcs, piece: 250, carb: 3.5 }
  - { name: escarole, pack: 1 pcs, piece: 350, carb: 0.5, synonyms: [curly endive] }
  - { name: frisee, parent: escarole }
  - { name: sorrel, pack: 50 g }
  - { name: fenugreek leaves, pack: 100 g, synonyms: [methi] }
  - { name: perilla leaves, pack: 20 g, piece: 1, synonyms: [shiso] }
  - { name: chrysanthemum greens, synonyms: [tong ho] }
  - { name: dandelion greens, carb: 6 }
  - { name: mizuna, parent: rocket }
  - { name: celtuce, synonyms: [a choy, stem lettuce, taiwan lettuce] }
  - { name: yam leaves, synonyms: [sweet potato leaves] }
  - { name: malabar spinach, synonyms: [saan choy] }
  - { name: purslane, synonyms: [verdolagas] }
  - { name: taro leaves }
  - { name: jute leaves, synonyms: [molokhia, saluyot, ewedu] }
  - { name: moringa leaves, synonyms: [malunggay, drumstick leaves] }
  - { name: wheatgrass }
  - { name: tatsoi, parent: pak choi }
