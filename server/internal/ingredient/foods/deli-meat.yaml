category: Cooked and cured meat
defaults:
  aisle: Chilled
  icon: 🥓
  location: fridge
  days: { fridge: 7, freezer: 30, cupboard: 1, opened: 3, thawed: 2 }
  pack: 150 g
  carb: 1
foods:
  - { name: bacon, contains: [pork], aisle: Meat & fish, days: { opened: 7 }, pack: 300 g, piece: 28,
      synonyms: [bacon rashers, rashers, back bacon, streaky bacon, smoked bacon, unsmoked bacon, middle bacon, bacon medallions,
      shortcut bacon, rindless bacon, shoulder bacon, side bacon] }
  - { name: lardons, parent: bacon, pack: 200 g, piece: 0, synonyms: [bacon lardons] }
  - { name: bacon bits, parent: lardons }
  - { name: pancetta, parent: bacon, days: { fridge: 21 }, pack: 130 g, piece: 8 }
  - { name: guanciale, parent: bacon, days: { fridge: 21 }, piece: 0 }
  - { name: canadian bacon, parent: bacon }
  - { name: turkey bacon, contains: [poultry], days: { fridge: 14, opened: 7 }, pack: 200 g, piece: 22, synonyms: [turkey rashers] }
  - { name: gammon, contains: [pork], aisle: Meat & fish, icon: 🍖, pack: 750 g, piece: 220,
      synonyms: [gammon steak, gammon joint, ham joint, bacon joint, ham fillet] }
  - { name: ham steak, parent: gammon }
  - { name: ham hock, contains: [pork], aisle: Meat & fish, icon: 🍖, pack: 700 g, piece: 700, synonyms: [smoked ham hock] }
  - { name: ham, contains: [pork], icon: 🍖, piece: 25,
      synonyms: [cooked ham, smoked ham, deli ham, black forest ham, leg ham, wiltshire ham, shaved ham, ham off the bone, maple ham,
      tavern ham, spiral ham, half ham] }
  - { name: honey roast ham, parent: ham, contains: [honey], carb: 3, synonyms: [honey ham] }
  - { name: breaded ham, parent: ham, contains: [wheat], carb: 3, synonyms: [crumbed ham] }
  - { name: prosciutto, contains: [pork], days: { fridge: 60 }, pack: 80 g, piece: 14, carb: 0, synonyms: [prosciutto crudo, cured ham] }
  - { name: serrano ham, parent: prosciutto, synonyms: [jamon, jamon serrano, iberico ham] }
  - { name: speck, parent: prosciutto }
  - { name: salami, contains: [pork, milk, mustard], days: { fridge: 21, opened: 7 }, pack: 100 g, piece: 6,
      synonyms: [genoa salami, milano salami, saucisson, soppressata, sopressa, finocchiona, fuet, salame, hard salami, pepper salami] }
  - { name: pepperoni, contains: [pork, beef, mustard], days: { fridge: 21, opened: 7 }, pack: 100 g, piece: 3, carb: 2 }
  - { name: chorizo, contains: [pork, milk], icon: 🌭, days: { fridge: 30, opened: 7 }, pack: 225 g, piece: 60, carb: 2,
      synonyms: [cooking chorizo, chorizo sausage, chorizo ring] }
  - { name: nduja, contains: [pork], days: { fridge: 60, opened: 14 }, pack: 90 g, density: 1 }
  - { name: smoked sausage, contains: [pork, mustard, beef], icon: 🌭, days: { fridge: 14, opened: 7 }, pack: 300 g, piece: 100, carb: 3,
      synonyms: [polish sausage, smoked pork sausage, kolbassa, knockwurst, ring sausage, rookworst], formerSynonyms: [summer sausage] }
  - { name: andouille sausage, parent: smoked sausage, synonyms: [andouille], freeFrom: [beef] }
  - { name: kielbasa, parent: smoked sausage, freeFrom: [beef] }
  - { name: kabanos, parent: smoked sausage, synonyms: [kabana], freeFrom: [beef] }
  - { name: chinese sausage, contains: [pork, soy, wheat, alcohol], icon: 🌭, days: { fridge: 90, opened: 21 }, pack: 350 g, piece: 35, carb: 15,
      synonyms: [lap cheong] }
  - { name: hot dogs, contains: [pork, beef, poultry, milk, mustard, celery], icon: 🌭, days: { fridge: 14, opened: 7 }, pack: 350 g,
      piece: 45, carb: 3, synonyms: [wieners, franks, beef franks, saveloys, frankfurters, weiners, cocktail franks, cocktail frankfurts,
      frankfurts] }
  - { name: mortadella, contains: [pork, tree_nut], piece: 15 }
  - { name: bologna, contains: [pork, beef, poultry, milk], days: { fridge: 14 }, piece: 25, carb: 4,
      synonyms: [polony, devon, luncheon sausage] }
  - { name: pastrami, contains: [beef, mustard], days: { fridge: 21 }, pack: 110 g, piece: 15, synonyms: [salt beef] }
  - { name: roast beef, contains: [beef], days: { fridge: 5 }, pack: 100 g, piece: 25, synonyms: [cooked beef] }
  - { name: bresaola, contains: [beef], days: { fridge: 30 }, pack: 80 g, piece: 8 }
  - { name: cooked chicken, contains: [poultry], icon: 🍗, days: { fridge: 4, freezer: 120 }, pack: 300 g, carb: 0,
      synonyms: [deli chicken, chicken slices, shredded chicken, grilled chicken, chicken tikka pieces, chicken bites, flamegrilled chicken,
      chicken breast slices, oven roasted chicken, pulled chicken] }
  - { name: roast chicken, parent: cooked chicken }
  - { name: rotisserie chicken, parent: cooked chicken, synonyms: [lemon pepper rotisserie chicken] }
  - { name: cooked turkey, contains: [poultry], icon: 🦃, piece: 20,
      synonyms: [sliced turkey, turkey slices, deli turkey, roast turkey, smoked turkey, turkey ham, oven roasted turkey, honey turkey,
      roasted turkey breast, smoked turkey breast] }
  - { name: deli meat, contains: [pork, beef, poultry, milk], piece: 15,
      synonyms: [lunch meat, cold cuts, charcuterie, antipasto, cooked meat, sliced meats, continental meats, antipasti, strasburg,
      strassburg, luncheon roll, olive loaf, chicken loaf] }
  - { name: pulled pork, contains: [pork, mustard], icon: 🍖, pack: 380 g, carb: 8 }
  - { name: pate, contains: [pork, poultry, milk, egg, wheat], pack: 170 g, carb: 3,
      synonyms: [liver pate, brussels pate, chicken liver pate, terrine, rillettes] }
  - { name: liverwurst, parent: pate, synonyms: [braunschweiger] }
  - { name: pork floss, contains: [pork, soy, wheat], aisle: Snacks, location: cupboard, days: { fridge: 180, cupboard: 180, opened: 30 }, pack: 115 g, carb: 30 }
  - { name: parma ham, parent: prosciutto }
  - { name: pepperoni sticks, parent: pepperoni, synonyms: [pepperettes, salami sticks] }
  - { name: capicola, parent: prosciutto, distinct: true, synonyms: [coppa, capocollo] }
  - { name: haslet, parent: deli meat, distinct: true, contains: [wheat, soy, sulphites], freeFrom: [beef, poultry, milk] }
  - { name: head cheese, parent: deli meat, distinct: true, contains: [gelatin], synonyms: [brawn] }
  - { name: scrapple, contains: [pork, wheat], pack: 450 g, carb: 12 }
  - { name: salt pork, contains: [pork], days: { fridge: 30, opened: 14 }, pack: 340 g, synonyms: [fatback] }
  - { name: longganisa, contains: [pork, soy, wheat], days: { fridge: 3, freezer: 60 }, pack: 340 g, carb: 12, synonyms: [longaniza] }
  - { name: linguica, parent: smoked sausage, contains: [milk], synonyms: [portuguese sausage], freeFrom: [beef] }
  - { name: char siu, contains: [pork, soy, wheat, honey, sesame, alcohol], days: { fridge: 3 }, pack: 300 g, carb: 12,
      synonyms: [barbecue pork, bbq pork, char siew] }
  - { name: roast duck, contains: [poultry, soy, wheat, sesame], icon: 🦆, days: { fridge: 3 }, pack: 600 g, carb: 4,
      synonyms: [peking duck, crispy duck, aromatic duck, bbq duck] }
  - { name: pork roll, contains: [pork], days: { fridge: 30, opened: 7 }, pack: 340 g, synonyms: [taylor ham] }
  - { name: vietnamese ham, contains: [pork, fish], days: { fridge: 14 }, pack: 400 g, carb: 4, synonyms: [cha lua, gio lua] }
  - { name: tocino, contains: [pork, soy], days: { fridge: 3, freezer: 120 }, pack: 340 g, carb: 20 }
  - { name: sucuk, contains: [beef], days: { fridge: 60, opened: 14 }, pack: 250 g, synonyms: [sujuk, soujouk] }
  - { name: hot link sausages, parent: smoked sausage, synonyms: [hot links] }
  - { name: summer sausage, parent: smoked sausage, days: { fridge: 90, opened: 21 } }
