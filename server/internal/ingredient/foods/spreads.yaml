category: Jams and spreads
defaults:
  aisle: Breakfast
  icon: 🍯
  location: cupboard
  days: { fridge: 365, freezer: 365, cupboard: 365, opened: 90 }
  pack: 340 g
  density: 1.33
foods:
  - { name: honey, contains: [honey], days: { fridge: 730, cupboard: 730, opened: 0 }, density: 1.42, carb: 82,
      synonyms: [runny honey, clear honey, manuka honey, raw honey, creamed honey, clover honey] }
  - { name: jam, icon: 🍓, days: { opened: 180 }, carb: 62,
      synonyms: [preserves, conserve, fruit spread, fruit preserves, confiture, mermelada] }
  - { name: strawberry jam, parent: jam, synonyms: [strawberry preserves, strawberry jelly, strawberry conserve] }
  - { name: raspberry jam, parent: jam, synonyms: [raspberry preserves, raspberry conserve] }
  - { name: blackcurrant jam, parent: jam }
  - { name: blueberry jam, parent: blackcurrant jam }
  - { name: blackberry jam, parent: blackcurrant jam }
  - { name: cherry jam, parent: blackcurrant jam }
  - { name: plum jam, parent: blackcurrant jam }
  - { name: grape jelly, parent: jam, synonyms: [grape jam] }
  - { name: apricot jam, parent: jam, distinct: true, icon: 🍑, synonyms: [apricot preserves] }
  - { name: peach jam, parent: apricot jam }
  - { name: lingonberry jam, parent: jam, distinct: true, carb: 42 }
  - { name: redcurrant jelly, parent: jam, distinct: true }
  - { name: fig jam, parent: jam, distinct: true, synonyms: [membrillo] }
  - { name: quince paste, parent: fig jam, synonyms: [fruit paste, quince cheese] }
  - { name: guava paste, parent: fig jam }
  - { name: marmalade, icon: 🍊, days: { opened: 180 }, carb: 64, synonyms: [orange marmalade] }
  - { name: lemon curd, contains: [egg, milk], icon: 🍋, days: { opened: 42 }, carb: 60 }
  - { name: peanut butter, contains: [peanut], icon: 🥜, days: { cupboard: 180 }, density: 1.08, carb: 14,
      synonyms: [creamy peanut butter] }
  - { name: almond butter, contains: [tree_nut], icon: 🌰, pack: 170 g, density: 1.05, carb: 9 }
  - { name: nut butter, parent: almond butter }
  - { name: cashew butter, contains: [tree_nut], icon: 🌰, days: { cupboard: 90 }, pack: 170 g, density: 1.05, carb: 26 }
  - { name: sunflower seed butter, icon: 🌻, density: 1.05, carb: 15 }
  - { name: chocolate spread, contains: [tree_nut, milk, soy], icon: 🍫, pack: 400 g, density: 1.2, carb: 56, synonyms: [choco spread] }
  - { name: biscuit spread, contains: [wheat, soy], icon: 🍪, pack: 400 g, density: 1.1, carb: 57,
      synonyms: [cookie butter, speculoos spread, biscoff spread, speculoos cookie butter] }
  - { name: yeast extract, contains: [gluten, wheat, celery], icon: 🫙, days: { cupboard: 730, opened: 365 }, pack: 250 g, carb: 22 }
  - { name: fish paste, contains: [fish, wheat, soy], icon: 🐟, days: { opened: 3 }, pack: 75 g, density: 1, carb: 5,
      synonyms: [salmon paste] }
  - { name: apple butter, parent: jam, distinct: true }
  - { name: kaya, parent: lemon curd, distinct: true, synonyms: [coconut jam] }
  - { name: chocolate hazelnut spread, parent: chocolate spread, synonyms: [hazelnut spread] }
  - { name: pepper jelly, parent: jam, distinct: true }
  - { name: mixed fruit jam, parent: jam, synonyms: [mixed berry jam] }
  - { name: pistachio cream, contains: [tree_nut, milk, soy], days: { opened: 30 }, pack: 200 g, carb: 40, synonyms: [pistachio spread] }
  - { name: peanut butter powder, contains: [peanut], icon: 🥜, pack: 180 g, carb: 25, synonyms: [powdered peanut butter] }
  - { name: sandwich spread, contains: [egg, mustard], days: { opened: 30 }, pack: 300 g, carb: 22 }
  - { name: meat paste, contains: [beef, poultry, pork, soy, wheat, milk], days: { opened: 3 }, pack: 75 g, carb: 3,
      synonyms: [beef paste, chicken paste, potted meat, potted beef] }
  - { name: ube jam, contains: [milk], days: { opened: 14 }, carb: 50, synonyms: [ube halaya, purple yam jam] }
