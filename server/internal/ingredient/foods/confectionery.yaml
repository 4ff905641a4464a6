category: Chocolate and sweets
defaults:
  aisle: Snacks
  icon: 🍫
  location: cupboard
  days: { fridge: 365, freezer: 365, cupboard: 365 }
  pack: 100 g
  density: 0.7
  carb: 57
foods:
  - { name: chocolate, contains: [milk, soy],
      synonyms: [chocolate bar, candy bar, chocolate block, chocolate squares, chocolate bark, chocolate thins, advent calendar,
      chocolate bunny, chocolate santa] }
  - { name: milk chocolate, parent: chocolate, distinct: true }
  - { name: dark chocolate, parent: chocolate, distinct: true, carb: 36,
      synonyms: [plain chocolate, bittersweet chocolate, semisweet chocolate, cooking chocolate, baking chocolate] }
  - { name: vegan dark chocolate, parent: dark chocolate, freeFrom: [milk], synonyms: [dairy-free chocolate, vegan chocolate] }
  - { name: white chocolate, parent: chocolate, distinct: true, carb: 59 }
  - { name: chocolate chips, parent: chocolate, aisle: Baking, pack: 200 g,
      synonyms: [chocolate chunks, choc chips, dark chocolate chips, chocolate morsels, semi sweet chips, baking chips,
      milk chocolate chips, white chocolate chips, semi sweet morsels] }
  - { name: chocolate buttons, parent: chocolate, synonyms: [chocolate coins] }
  - { name: chocolate egg, parent: chocolate, distinct: true, contains: [egg], synonyms: [creme egg] }
  - { name: easter egg, parent: chocolate egg }
  - { name: nut chocolate bar, parent: chocolate, distinct: true, contains: [tree_nut],
      synonyms: [nut chocolate, hazelnut chocolate, almond chocolate, fruit and nut chocolate] }
  - { name: peanut chocolate bar, parent: chocolate, distinct: true, contains: [peanut, egg],
      synonyms: [peanut chocolate, chocolate peanuts] }
  - { name: peanut butter cups, parent: peanut chocolate bar }
  - { name: wafer chocolate bar, parent: chocolate, distinct: true, contains: [wheat, gluten],
      synonyms: [wafer chocolate, chocolate wafer, chocolate biscuit bar] }
  - { name: caramel chocolate bar, parent: chocolate, distinct: true, contains: [egg, gluten, wheat],
      synonyms: [caramel chocolate, nougat bar] }
  - { name: assorted chocolate, parent: chocolate, distinct: true, contains: [tree_nut, peanut, wheat, egg], pack: 200 g,
      synonyms: [box of chocolates, pralines, chocolate selection, chocolate box] }
  - { name: sweets, contains: [gelatin], icon: 🍬, pack: 180 g, density: 0, carb: 85,
      synonyms: [candy, lollies, confectionery, hard candy, boiled sweets, pick and mix, chewy sweets, fruit candy, sour candy,
      sour sweets] }
  - { name: gummy sweets, parent: sweets, distinct: true, days: { cupboard: 180 },
      synonyms: [gummies, jelly sweets, jelly babies, gummy candy, fruit pastilles, gummi, gummi bears, fruit jellies, peach rings, jubes,
      gum drops] }
  - { name: gummy bears, parent: gummy sweets }
  - { name: wine gums, parent: gummy sweets }
  - { name: jelly beans, parent: gummy sweets }
  - { name: lollipops, parent: sweets, distinct: true, icon: 🍭, synonyms: [suckers] }
  - { name: liquorice, parent: sweets, distinct: true, contains: [wheat], synonyms: [licorice, liquorice allsorts] }
  - { name: toffee, parent: sweets, distinct: true, contains: [milk, soy], synonyms: [butterscotch, taffy] }
  - { name: fudge, parent: toffee }
  - { name: mint sweets, contains: [gelatin], icon: 🍬, pack: 50 g, density: 0, carb: 85, synonyms: [peppermints, breath mints] }
  - { name: chewing gum, contains: [soy], icon: 🍬, pack: 30 g, density: 0, carb: 2, synonyms: [gum, bubble gum] }
  - { name: marshmallows, contains: [gelatin], icon: 🍬, days: { opened: 30 }, pack: 180 g, piece: 7, density: 0.2, carb: 81,
      synonyms: [mini marshmallows] }
  - { name: turkish delight, contains: [tree_nut], icon: 🍬, pack: 180 g, density: 0, carb: 85 }
  - { name: halva, contains: [sesame, tree_nut], icon: 🍬, pack: 180 g, density: 0, carb: 50 }
  - { name: nougat, contains: [tree_nut, egg, honey], icon: 🍬, pack: 180 g, density: 0, carb: 75 }
  - { name: candy floss, icon: 🍬, pack: 50 g, density: 0, carb: 98, synonyms: [cotton candy, fairy floss] }
  - { name: peanut brittle, parent: toffee, distinct: true, contains: [peanut] }
  - { name: chocolate truffles, parent: assorted chocolate }
  - { name: chocolate raisins, parent: milk chocolate, distinct: true }
  - { name: caramels, parent: sweets, distinct: true, contains: [milk, soy], freeFrom: [gelatin], synonyms: [soft caramels] }
  - { name: chocolate almonds, parent: nut chocolate bar, synonyms: [chocolate covered almonds, scorched almonds] }
  - { name: sesame snaps, contains: [sesame], icon: 🍬, carb: 55, synonyms: [sesame candy] }
  - { name: peanut candy, contains: [peanut], icon: 🥜, carb: 55, synonyms: [chikki, mazapan] }
  - { name: tamarind candy, icon: 🍬, carb: 80 }
  - { name: haw flakes, icon: 🍬, carb: 90, synonyms: [hawthorn candy] }
