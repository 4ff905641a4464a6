category: Bread
defaults:
  aisle: Bakery
  icon: 🍞
  location: cupboard
  days: { fridge: 14, freezer: 90, cupboard: 5, thawed: 3 }
  pack: 800 g
  carb: 45
foods:
  - { name: bread, contains: [wheat, soy], piece: 38, density: 0.25,
      synonyms: [loaf, sliced bread, sandwich bread, toastie loaf, toast, toast bread, sliced loaf, pan bread, sandwich loaf, cob loaf,
      white cob] }
  - { name: white bread, parent: bread, synonyms: [white loaf, farmhouse loaf, bloomer, tiger loaf] }
  - { name: tiger bread, parent: white bread }
  - { name: italian bread, parent: white bread }
  - { name: wholemeal bread, parent: bread, carb: 37,
      synonyms: [whole wheat bread, wheat bread, wholegrain bread, wholemeal loaf, wholewheat loaf] }
  - { name: brown bread, parent: wholemeal bread }
  - { name: seeded bread, parent: bread, contains: [sesame], carb: 38, synonyms: [seeded loaf, multiseed bread, grain bread] }
  - { name: multigrain bread, parent: seeded bread }
  - { name: granary bread, parent: seeded bread }
  - { name: sourdough bread, parent: bread, freeFrom: [soy], days: { cupboard: 4 }, pack: 500 g, piece: 50, carb: 49,
      synonyms: [sourdough, sourdough loaf, crusty bread, country bread, boule, sour dough] }
  - { name: gluten-free bread, parent: bread, contains: [egg], freeFrom: [wheat, gluten], pack: 500 g }
  - { name: rye bread, parent: bread, distinct: true, freeFrom: [soy], days: { cupboard: 7 }, pack: 500 g, carb: 42,
      synonyms: [dark rye bread] }
  - { name: pumpernickel, parent: rye bread }
  - { name: soda bread, parent: bread, distinct: true, contains: [milk], freeFrom: [soy], days: { cupboard: 3 }, pack: 400 g,
      synonyms: [wheaten bread, brown soda bread] }
  - { name: baguette, parent: bread, distinct: true, freeFrom: [soy], icon: 🥖, days: { fridge: 3, cupboard: 2 }, pack: 1 pcs, piece: 250, carb: 52,
      synonyms: [french bread, french stick, baton, demi baguette] }
  - { name: ciabatta, parent: bread, distinct: true, freeFrom: [soy], icon: 🥖, days: { cupboard: 3 }, pack: 1 pcs, piece: 270, carb: 48,
      synonyms: [ciabatta rolls, panini rolls, ciabatta baguette, ciabatta loaf] }
  - { name: focaccia, contains: [wheat], days: { cupboard: 3 }, pack: 1 pcs, piece: 300 }
  - { name: brioche, contains: [wheat, egg, milk], days: { cupboard: 7 }, pack: 400 g, piece: 35, carb: 50, synonyms: [brioche loaf] }
  - { name: challah, parent: brioche }
  - { name: fruit loaf, contains: [wheat, milk, soy], days: { cupboard: 7 }, pack: 400 g, piece: 35, carb: 55,
      synonyms: [cinnamon raisin bread] }
  - { name: raisin bread, parent: fruit loaf }
  - { name: malt loaf, parent: fruit loaf }
  - { name: cornbread, contains: [wheat, milk, egg], days: { cupboard: 3 }, pack: 400 g, synonyms: [corn bread] }
  - { name: bread rolls, contains: [wheat, soy], icon: 🥖, days: { cupboard: 4 }, pack: 6 pcs, piece: 65, carb: 48,
      synonyms: [rolls, buns, baps, hoagie rolls, kaiser rolls, crusty rolls, bolillos, barm cakes, sandwich thins, bread buns, soft rolls,
      floury baps, blaa, sausage buns] }
  - { name: burger buns, parent: bread rolls, contains: [sesame], icon: 🍔, synonyms: [hamburger buns] }
  - { name: hot dog buns, parent: bread rolls, icon: 🌭, synonyms: [hot dog rolls, finger rolls] }
  - { name: brioche buns, parent: bread rolls, contains: [egg, milk], days: { cupboard: 7 }, pack: 4 pcs }
  - { name: brioche rolls, parent: brioche buns }
  - { name: dinner rolls, parent: bread rolls }
  - { name: sub rolls, parent: bread rolls }
  - { name: bao buns, contains: [wheat], aisle: Frozen, location: freezer, days: { fridge: 3, freezer: 240, cupboard: 1 }, pack: 6 pcs, piece: 35,
      synonyms: [steamed buns, bao, mantou] }
  - { name: bagels, contains: [wheat, sesame], icon: 🥯, pack: 5 pcs, piece: 85, carb: 50 }
  - { name: english muffins, contains: [wheat, soy, milk], pack: 4 pcs, piece: 65, carb: 42,
      synonyms: [toasting muffins, breakfast muffins] }
  - { name: crumpets, contains: [wheat], pack: 6 pcs, piece: 55, carb: 38 }
  - { name: pikelets, parent: crumpets }
  - { name: garlic bread, contains: [wheat, milk], aisle: Chilled, icon: 🥖, location: fridge, days: { fridge: 5, cupboard: 1 },
      pack: 200 g, piece: 200, carb: 42, synonyms: [garlic baguette, garlic slices, garlic toast, cheese garlic bread] }
  - { name: pitta bread, contains: [wheat], icon: 🫓, days: { cupboard: 7 }, pack: 6 pcs, piece: 60, carb: 52,
      synonyms: [pitta, pita, pita bread, pita pockets] }
  - { name: naan, contains: [wheat, milk], icon: 🫓, days: { cupboard: 7 }, pack: 2 pcs, piece: 130, carb: 48,
      synonyms: [naan bread, garlic naan] }
  - { name: flatbread, contains: [wheat], icon: 🫓, days: { cupboard: 7 }, pack: 4 pcs, piece: 80, carb: 50,
      synonyms: [khobez, lebanese bread, flat bread, piadina, pide, sangak] }
  - { name: lavash, parent: flatbread }
  - { name: turkish bread, parent: flatbread }
  - { name: chapatis, contains: [wheat], icon: 🫓, days: { cupboard: 7 }, pack: 6 pcs, piece: 45, carb: 44 }
  - { name: roti, parent: chapatis, synonyms: [roti canai, roti prata] }
  - { name: parathas, contains: [wheat, milk], aisle: Frozen, icon: 🫓, location: freezer, days: { fridge: 3, freezer: 240, cupboard: 1 },
      pack: 5 pcs, piece: 80, carb: 42, synonyms: [parotta, thepla, kulcha] }
  - { name: tortillas, contains: [wheat], icon: 🫓, days: { fridge: 60, freezer: 180, cupboard: 30 }, pack: 8 pcs, piece: 60, carb: 48,
      synonyms: [soft taco tortillas, street taco tortillas, burrito tortillas, fajita tortillas] }
  - { name: flour tortillas, parent: tortillas, synonyms: [wheat tortillas] }
  - { name: corn tortillas, parent: tortillas, distinct: true, freeFrom: [wheat, gluten], days: { cupboard: 25 }, pack: 12 pcs, piece: 26, carb: 39 }
  - { name: taco shells, aisle: 'Pasta, rice & grains', icon: 🌮, days: { fridge: 180, cupboard: 180, opened: 14 }, pack: 12 pcs, piece: 13, carb: 57,
      synonyms: [tostada shells] }
  - { name: tostadas, parent: taco shells }
  - { name: poppadoms, aisle: 'Pasta, rice & grains', icon: 🫓, days: { fridge: 120, cupboard: 120, opened: 7 }, pack: 8 pcs, piece: 9,
      carb: 42, synonyms: [papadums, papad, appalam] }
  - { name: croutons, contains: [wheat, milk], aisle: Sauces & oils, icon: 🥗, days: { fridge: 150, cupboard: 150, opened: 30 }, pack: 100 g, density: 0.2, carb: 65 }
  - { name: bread dough, contains: [wheat], aisle: Frozen, location: freezer, days: { fridge: 3, freezer: 240, cupboard: 1 }, pack: 450 g,
      synonyms: [dough] }
  - { name: tortilla wraps, parent: tortillas, synonyms: [wraps, sandwich wraps] }
  - { name: potato bread, parent: bread, distinct: true, synonyms: [potato farls, potato scones] }
  - { name: cheese bread, parent: bread, distinct: true, contains: [milk, egg], pack: 400 g, synonyms: [pao de queijo] }
  - { name: milk bread, parent: bread, contains: [milk, egg], pack: 400 g, synonyms: [shokupan, milk loaf] }
  - { name: olive bread, parent: bread, distinct: true, pack: 400 g }
  - { name: pretzel buns, parent: bread rolls, contains: [milk], synonyms: [pretzel rolls] }
  - { name: soft pretzels, contains: [wheat, milk], icon: 🥨, pack: 4 pcs, piece: 85, carb: 60 }
  - { name: arepas, icon: 🫓, location: fridge, days: { fridge: 7, freezer: 90, cupboard: 1, opened: 3 }, pack: 400 g, carb: 35,
      synonyms: [sopes, gorditas] }
  - { name: injera, contains: [wheat], icon: 🫓, pack: 500 g, carb: 35 }
  - { name: cheese rolls, parent: bread rolls, distinct: true, contains: [milk], synonyms: [cheese topped rolls, cheese buns] }
  - { name: hawaiian rolls, parent: bread rolls, contains: [milk, egg] }
  - { name: sesame bagels, parent: bagels, contains: [sesame], synonyms: [everything bagels, sesame seed bagels] }
