category: Alcohol
defaults:
  aisle: Drinks
  icon: 🍷
  location: cupboard
  days: { fridge: 365, freezer: 90, cupboard: 365 }
  pack: 750 ml
  density: 1
foods:
  - { name: wine, contains: [alcohol, sulphites], days: { opened: 3 }, carb: 2.6, synonyms: [cooking wine] }
  - { name: red wine, parent: wine, distinct: true, days: { fridge: 1095, cupboard: 1095 },
      synonyms: [dry red wine, merlot, cabernet sauvignon, cabernet, shiraz, malbec, pinot noir, rioja, chianti, zinfandel, tempranillo,
      red blend, cabernet merlot, shiraz cabernet, barolo, nebbiolo, lambrusco, barbera, vin rouge, vino tinto] }
  - { name: white wine, parent: wine, distinct: true,
      synonyms: [dry white wine, sauvignon blanc, chardonnay, pinot grigio, pinot gris, riesling, chenin blanc, moscato, vinho verde,
      muscadet, verdejo, gruner veltliner, vin blanc, vino blanco] }
  - { name: rose wine, parent: wine, distinct: true, synonyms: [rose, white zinfandel, rosado, rosato] }
  - { name: sparkling wine, parent: wine, distinct: true, icon: 🍾, days: { opened: 1 }, synonyms: [brut] }
  - { name: prosecco, parent: sparkling wine }
  - { name: champagne, parent: sparkling wine }
  - { name: cava, parent: sparkling wine }
  - { name: mulled wine, parent: wine, distinct: true, carb: 12 }
  - { name: sangria, parent: mulled wine }
  - { name: sherry, contains: [alcohol, sulphites], days: { opened: 28 }, carb: 4, synonyms: [dry sherry] }
  - { name: port, contains: [alcohol, sulphites], days: { opened: 28 }, carb: 12 }
  - { name: marsala, contains: [alcohol, sulphites], days: { opened: 60 }, carb: 12, synonyms: [marsala wine] }
  - { name: madeira, parent: marsala }
  - { name: vermouth, contains: [alcohol, sulphites], days: { opened: 60 }, carb: 5, synonyms: [dry vermouth] }
  - { name: sake, contains: [alcohol], icon: 🍶, days: { opened: 28 }, pack: 300 ml, carb: 5, synonyms: [cooking sake] }
  - { name: soju, parent: sake }
  - { name: beer, contains: [alcohol, gluten, wheat], icon: 🍺, days: { fridge: 180, cupboard: 180, opened: 1 }, pack: 1760 ml, piece: 440,
      carb: 3.5, synonyms: [ipa, pale ale, craft beer, cerveza, biere, hefeweizen, wheat beer, hazy ipa, saison, xpa] }
  - { name: lager, parent: beer, synonyms: [pilsner] }
  - { name: ale, parent: beer, pack: 500 ml, synonyms: [bitter] }
  - { name: stout, parent: beer, distinct: true, synonyms: [porter] }
  - { name: alcohol-free beer, contains: [gluten, wheat], icon: 🍺, days: { fridge: 180, cupboard: 180, opened: 1 }, pack: 1320 ml, carb: 5,
      synonyms: [non-alcoholic beer] }
  - { name: cider, contains: [alcohol, sulphites], icon: 🍺, days: { opened: 1 }, pack: 500 ml, carb: 4,
      synonyms: [hard cider, dry cider, perry] }
  - { name: hard seltzer, contains: [alcohol], icon: 🍹, days: { opened: 1 }, pack: 330 ml, carb: 5, synonyms: [alcopop, hard lemonade,
      hard tea, vodka cooler], formerSynonyms: [cocktail, premixed cocktail] }
  - { name: vodka, contains: [alcohol], icon: 🥃, days: { fridge: 1825, freezer: 1825, cupboard: 1825 }, pack: 700 ml, density: 0.94 }
  - { name: gin, contains: [alcohol], icon: 🥃, days: { fridge: 1825, freezer: 1825, cupboard: 1825 }, pack: 700 ml, density: 0.94 }
  - { name: rum, contains: [alcohol], icon: 🥃, days: { fridge: 1825, freezer: 1825, cupboard: 1825 }, pack: 700 ml, density: 0.94,
      synonyms: [dark rum, white rum, spiced rum, cachaca] }
  - { name: whisky, contains: [alcohol], icon: 🥃, days: { fridge: 1825, freezer: 1825, cupboard: 1825 }, pack: 700 ml, density: 0.94,
      synonyms: [whiskey, scotch] }
  - { name: bourbon, parent: whisky, synonyms: [bourbon whiskey] }
  - { name: brandy, contains: [alcohol], icon: 🥃, days: { fridge: 1825, freezer: 1825, cupboard: 1825 }, pack: 700 ml, density: 0.94,
      synonyms: [calvados, kirsch, pisco] }
  - { name: cognac, parent: brandy }
  - { name: tequila, contains: [alcohol], icon: 🥃, days: { fridge: 1825, freezer: 1825, cupboard: 1825 }, pack: 700 ml, density: 0.94 }
  - { name: mezcal, parent: tequila }
  - { name: liqueur, contains: [alcohol], icon: 🥃, days: { fridge: 1825, freezer: 1825, cupboard: 1825 }, pack: 700 ml, density: 1.05, carb: 28,
      synonyms: [orange liqueur, triple sec, coffee liqueur, schnapps, aperitif] }
  - { name: limoncello, parent: liqueur }
  - { name: amaretto, contains: [alcohol, tree_nut], icon: 🥃, days: { fridge: 1825, freezer: 1825, cupboard: 1825 }, pack: 700 ml, density: 1.08, carb: 35 }
  - { name: cream liqueur, contains: [alcohol, milk], icon: 🥃, days: { fridge: 180, freezer: 1825, cupboard: 180 }, pack: 700 ml, density: 1.05, carb: 24,
      synonyms: [irish cream] }
  - { name: shochu, parent: sake, distinct: true }
  - { name: baijiu, contains: [alcohol, wheat], icon: 🥃, pack: 500 ml }
  - { name: plum wine, contains: [alcohol, sulphites], carb: 20, synonyms: [umeshu] }
  - { name: makgeolli, contains: [alcohol, wheat], icon: 🍶, location: fridge, days: { fridge: 30, freezer: 30, cupboard: 1, opened: 3 },
      carb: 4 }
  - { name: mead, contains: [alcohol, honey, sulphites], carb: 10 }
  - { name: dessert wine, parent: wine, distinct: true, carb: 14, synonyms: [ice wine, sauternes] }
  - { name: alcohol-free wine, contains: [sulphites], days: { opened: 3 }, carb: 5, synonyms: [non-alcoholic wine] }
  - { name: shandy, parent: beer, distinct: true, synonyms: [radler] }
  - { name: premixed cocktail, parent: hard seltzer, distinct: true,
      synonyms: [cocktail, gin and tonic, bourbon and cola, rum and cola, vodka soda] }
