category: Soft drinks
defaults:
  aisle: Drinks
  icon: 🥤
  location: cupboard
  days: { fridge: 270, freezer: 180, cupboard: 270, opened: 3 }
  pack: 2 l
  density: 1.03
foods:
  - { name: water, icon: 💧, days: { fridge: 730, freezer: 730, cupboard: 730, opened: 0 }, density: 1, staple: true,
      synonyms: [tap water, cold water, warm water, hot water, boiling water, ice water, bottled water, still water, spring water,
      mineral water, drinking water, purified water, alkaline water, artesian water, air mineral, distilled water, electrolyte water] }
  - { name: sparkling water, icon: 💧, density: 1,
      synonyms: [soda water, club soda, seltzer, carbonated water, sparkling mineral water, seltzer water, agua mineral] }
  - { name: aloe drink, pack: 500 ml, carb: 8, synonyms: [aloe vera drink] }
  - { name: milk tea, contains: [milk], icon: 🧋, days: { opened: 1 }, pack: 500 ml, carb: 12, synonyms: [bubble tea, boba tea] }
  - { name: flavoured water, icon: 💧, pack: 1 l, synonyms: [flavored water] }
  - { name: vitamin water, parent: flavoured water }
  - { name: ice, aisle: Frozen, icon: 🧊, location: freezer, days: { fridge: 1, freezer: 365, cupboard: 1, opened: 0 }, pack: 2 kg, piece: 25, density: 0.92, staple: true,
      synonyms: [ice cubes, crushed ice] }
  - { name: tonic water, pack: 1 l, carb: 8, synonyms: [tonic] }
  - { name: coconut water, icon: 🥥, days: { fridge: 360, cupboard: 360, opened: 2 }, pack: 1 l, carb: 4 }
  - { name: soft drink, carb: 10,
      synonyms: [soda, fizzy drink, pop, soda pop, orange soda, cream soda, lemon lime soda, orangeade, grape soda, lemon soda,
      prebiotic soda, refresco, carbonated drink, creaming soda, lemon lime bitters, sarsaparilla] }
  - { name: cola, parent: soft drink, distinct: true, synonyms: [diet cola] }
  - { name: lemonade, parent: soft drink, distinct: true, icon: 🍋, synonyms: [pink lemonade] }
  - { name: limeade, parent: lemonade }
  - { name: ginger beer, parent: soft drink, distinct: true }
  - { name: ginger ale, parent: soft drink, distinct: true, pack: 1 l }
  - { name: root beer, parent: soft drink }
  - { name: energy drink, pack: 500 ml, carb: 11 }
  - { name: sports drink, pack: 500 ml, carb: 6, synonyms: [isotonic drink, electrolyte drink] }
  - { name: fruit squash, contains: [sulphites], days: { opened: 30 }, pack: 1 l, density: 1.1, carb: 25,
      synonyms: [cordial, orange squash, blackcurrant squash, high juice, dilute, barley water, lemon squash, lime cordial,
      summer fruits squash, apple and blackcurrant squash, blackcurrant cordial, orange cordial] }
  - { name: elderflower cordial, contains: [sulphites], days: { opened: 30 }, pack: 500 ml, density: 1.2, carb: 60 }
  - { name: drink mix, days: { cupboard: 540, opened: 30 }, pack: 200 g, carb: 90,
      synonyms: [water enhancer, electrolyte mix, lemonade mix, powdered drink] }
  - { name: iced tea, pack: 1.5 l, carb: 7, synonyms: [ice tea] }
  - { name: sweet tea, parent: iced tea }
  - { name: kombucha, location: fridge, days: { fridge: 60, cupboard: 2 }, pack: 330 ml, carb: 3 }
  - { name: malt drink, contains: [gluten], pack: 330 ml, carb: 14 }
  - { name: protein shake, contains: [milk, soy], days: { opened: 2 }, pack: 330 ml, carb: 6,
      synonyms: [protein drink, nutrition shake, meal replacement] }
  - { name: juice, aisle: Chilled, icon: 🧃, location: fridge, days: { fridge: 21, cupboard: 1, opened: 7 }, pack: 1 l, density: 1.04,
      carb: 11, synonyms: [fruit juice, tropical juice, juice drink, fruit drink, nectar, juice boxes, juice blend, berry juice,
      breakfast juice, jugo], formerSynonyms: [ginger shot, juice shot] }
  - { name: orange juice, parent: juice, distinct: true, icon: 🍊, carb: 10, synonyms: [oj] }
  - { name: apple juice, parent: juice, distinct: true, icon: 🍎 }
  - { name: apple cider, parent: apple juice }
  - { name: pineapple juice, parent: juice, distinct: true, icon: 🍍, carb: 13 }
  - { name: cranberry juice, parent: juice, distinct: true, carb: 12 }
  - { name: grape juice, parent: juice, distinct: true, icon: 🍇, carb: 15 }
  - { name: grapefruit juice, parent: juice, distinct: true, carb: 9 }
  - { name: mango juice, parent: juice, distinct: true, icon: 🥭, carb: 13, synonyms: [mango nectar] }
  - { name: guava juice, parent: juice, distinct: true, carb: 13 }
  - { name: guava nectar, parent: guava juice }
  - { name: peach juice, parent: juice, distinct: true, icon: 🍑, carb: 13, synonyms: [peach nectar, apricot nectar] }
  - { name: cherry juice, parent: juice, distinct: true, icon: 🍒, carb: 13 }
  - { name: pomegranate juice, parent: juice, distinct: true, carb: 13 }
  - { name: prune juice, parent: juice, distinct: true, carb: 17 }
  - { name: fruit punch, parent: juice }
  - { name: tomato juice, icon: 🍅, days: { fridge: 365, cupboard: 365, opened: 7 }, pack: 1 l, density: 1.04, carb: 3.5 }
  - { name: vegetable juice, contains: [celery], aisle: Chilled, icon: 🥕, location: fridge, days: { fridge: 21, cupboard: 1, opened: 7 }, pack: 1 l, density: 1.04, carb: 6,
      synonyms: [green juice] }
  - { name: carrot juice, parent: vegetable juice }
  - { name: smoothie, aisle: Chilled, icon: 🧃, location: fridge, days: { fridge: 10, cupboard: 1 }, pack: 750 ml, density: 1.04, carb: 12,
      synonyms: [fruit smoothie] }
  - { name: iced coffee, contains: [milk], aisle: Chilled, icon: ☕, location: fridge, days: { fridge: 21, cupboard: 1, opened: 2 },
      pack: 250 ml, density: 1.04, carb: 9, synonyms: [cappuccino, mocha, coffee drink, canned coffee] }
  - { name: latte, parent: iced coffee }
  - { name: cold brew coffee, parent: iced coffee, synonyms: [cold brew] }
  - { name: horchata, contains: [milk, tree_nut], location: fridge, days: { fridge: 10, freezer: 60, cupboard: 1, opened: 5 }, pack: 1 l,
      carb: 12 }
  - { name: agua fresca, location: fridge, days: { fridge: 5, freezer: 60, cupboard: 1, opened: 3 }, pack: 1 l, carb: 9 }
  - { name: cocktail mixer, pack: 1 l, carb: 25, synonyms: [margarita mix, daiquiri mix, sweet and sour mix] }
  - { name: bloody mary mix, contains: [celery, fish], icon: 🍅, pack: 1 l, carb: 5 }
  - { name: clamato, contains: [shellfish, celery], icon: 🍅, pack: 1 l, carb: 6, synonyms: [clamato juice] }
  - { name: yerba mate, pack: 460 ml, carb: 6 }
  - { name: sparkling juice, parent: soft drink, distinct: true, contains: [sulphites], pack: 750 ml, synonyms: [sparkling cider,
      sparkling apple juice, sparkling grape juice] }
  - { name: passion fruit juice, parent: juice, distinct: true, synonyms: [passion fruit drink, passion fruit nectar] }
  - { name: lychee juice, parent: juice, distinct: true, synonyms: [lychee drink] }
  - { name: watermelon juice, parent: juice, distinct: true }
  - { name: pear juice, parent: juice, distinct: true, synonyms: [pear nectar] }
  - { name: blackcurrant juice, parent: juice, distinct: true, synonyms: [blackcurrant drink] }
  - { name: beetroot juice, parent: juice, distinct: true, synonyms: [beet juice] }
  - { name: sugarcane juice, parent: juice, distinct: true, synonyms: [sugar cane drink] }
  - { name: breakfast drink, contains: [milk, soy, gluten], icon: 🥛, pack: 750 ml, carb: 12, synonyms: [liquid breakfast] }
  - { name: ginger shots, parent: juice, distinct: true, location: fridge, days: { fridge: 21, freezer: 90, cupboard: 1, opened: 2 },
      pack: 60 ml, carb: 10, synonyms: [juice shot, wellness shot, turmeric shot] }
