category: Biscuits and crackers
defaults:
  aisle: Snacks
  icon: 🍪
  location: cupboard
  days: { fridge: 120, freezer: 240, cupboard: 120, opened: 21 }
  pack: 250 g
  carb: 64
foods:
  - { name: biscuits, contains: [wheat, milk, soy, egg], piece: 14, synonyms: [cookies, bikkies, bickies] }
  - { name: digestive biscuits, parent: biscuits, freeFrom: [egg], pack: 400 g, piece: 15, synonyms: [digestives] }
  - { name: graham crackers, parent: digestive biscuits }
  - { name: rich tea biscuits, parent: biscuits, freeFrom: [egg], piece: 8, synonyms: [rich tea, marie biscuits, malted milk biscuits] }
  - { name: chocolate biscuits, parent: biscuits, distinct: true, synonyms: [chocolate digestives, chocolate cookies] }
  - { name: chocolate chip cookies, parent: biscuits, distinct: true, days: { cupboard: 60 }, synonyms: [choc chip cookies] }
  - { name: shortbread, parent: biscuits, distinct: true, freeFrom: [soy, egg],
      synonyms: [shortbread fingers, butter cookies, short bread] }
  - { name: ginger biscuits, parent: biscuits, distinct: true, synonyms: [ginger nuts, gingersnaps, speculoos] }
  - { name: gingerbread, parent: ginger biscuits }
  - { name: cream biscuits, parent: biscuits, distinct: true, synonyms: [bourbon creams, sandwich cookies] }
  - { name: custard creams, parent: cream biscuits }
  - { name: oat biscuits, parent: biscuits, distinct: true, synonyms: [anzac biscuits, oatmeal raisin cookies] }
  - { name: oatmeal cookies, parent: oat biscuits }
  - { name: fig rolls, parent: biscuits, distinct: true }
  - { name: fig bars, parent: fig rolls }
  - { name: jaffa cakes, parent: biscuits, distinct: true }
  - { name: wafers, parent: biscuits, distinct: true, contains: [tree_nut], synonyms: [wafer biscuits, wafer rolls] }
  - { name: biscotti, parent: biscuits, distinct: true, contains: [tree_nut], synonyms: [amaretti, cantuccini] }
  - { name: peanut butter cookies, parent: biscuits, distinct: true, contains: [peanut] }
  - { name: macarons, contains: [egg, tree_nut, milk], days: { fridge: 7, freezer: 90, cupboard: 7, opened: 3 }, pack: 120 g }
  - { name: macaroons, parent: macarons }
  - { name: ice cream cones, contains: [wheat, soy], icon: 🍦, pack: 60 g, synonyms: [waffle cones] }
  - { name: crackers, contains: [wheat, milk, soy], icon: 🍘, days: { fridge: 240, cupboard: 240, opened: 60 }, pack: 200 g, piece: 7,
      synonyms: [cream crackers, water biscuits, water crackers, saltines, wheat crackers, savoury biscuits, soda crackers, lavosh,
      cracker bread, sandwich crackers, crostini, taralli] }
  - { name: cheese crackers, parent: crackers, distinct: true, synonyms: [cheese biscuits] }
  - { name: cheese straws, parent: cheese crackers }
  - { name: crispbread, contains: [wheat, sesame], icon: 🍘, days: { fridge: 240, cupboard: 240, opened: 60 }, piece: 10,
      synonyms: [rye crispbread] }
  - { name: melba toast, parent: crispbread }
  - { name: oatcakes, contains: [gluten], icon: 🍘, days: { fridge: 180, cupboard: 180 }, piece: 10, carb: 55 }
  - { name: rice cakes, icon: 🍘, days: { fridge: 180, cupboard: 180 }, pack: 130 g, piece: 8, carb: 78, synonyms: [corn thins] }
  - { name: corn cakes, parent: rice cakes }
  - { name: rice crackers, contains: [soy, wheat], icon: 🍘, days: { fridge: 180, cupboard: 180 }, pack: 100 g, carb: 80 }
  - { name: breadsticks, contains: [wheat, sesame], icon: 🥖, days: { fridge: 180, cupboard: 180 }, pack: 125 g, piece: 5,
      synonyms: [grissini, bread sticks, bread twists] }
  - { name: matzo, contains: [wheat], icon: 🍘, days: { fridge: 240, cupboard: 240 }, piece: 28, carb: 80 }
  - { name: stroopwafels, contains: [wheat, egg, milk, soy], icon: 🧇 }
  - { name: animal crackers, parent: biscuits, distinct: true, synonyms: [animal cookies] }
  - { name: sugar cookies, parent: biscuits }
  - { name: fortune cookies, parent: biscuits, distinct: true }
  - { name: rusks, parent: biscuits, distinct: true, synonyms: [cake rusks, toast rusks] }
  - { name: breakfast biscuits, parent: biscuits, distinct: true }
  - { name: nut cookies, parent: biscuits, distinct: true, contains: [tree_nut],
      synonyms: [almond cookies, macadamia cookies, pecan cookies, hazelnut cookies, almond biscuits, florentines] }
  - { name: oyster crackers, parent: crackers }
  - { name: peanut butter crackers, parent: crackers, distinct: true, contains: [peanut] }
  - { name: seed crackers, parent: crackers, contains: [sesame], synonyms: [sesame crackers] }
  - { name: almond flour crackers, contains: [tree_nut], carb: 55 }
