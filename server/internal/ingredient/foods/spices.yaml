category: Spices and seasonings
defaults:
  aisle: Herbs & spices
  icon: 🧂
  location: cupboard
  days: { fridge: 730, freezer: 730, cupboard: 730 }
  pack: 40 g
  density: 0.5
  carb: 25
foods:
  - { name: salt, days: { fridge: 1825, freezer: 1825, cupboard: 1825 }, pack: 750 g, density: 1.2, carb: 0, staple: true,
      synonyms: [table salt, cooking salt, iodized salt, fine salt] }
  - { name: sea salt, parent: salt, pack: 350 g,
      synonyms: [kosher salt, coarse salt, rock salt, sea salt flakes, flaky salt, himalayan salt, pink salt] }
  - { name: black pepper, pack: 50 g, carb: 39, staple: true,
      synonyms: [ground black pepper, ground pepper, cracked black pepper, cracked pepper, black peppercorns, peppercorns, salt and pepper, salt and ground black pepper, pepper grinder] }
  - { name: white pepper, carb: 42, synonyms: [ground white pepper, white peppercorns] }
  - { name: sichuan pepper, density: 0.35, synonyms: [sichuan peppercorns, szechuan pepper, szechwan peppercorns, szechuan peppercorns] }
  - { name: green peppercorns }
  - { name: pink peppercorns, parent: green peppercorns }
  - { name: garlic salt, density: 1.1, carb: 15 }
  - { name: onion salt, parent: garlic salt }
  - { name: celery salt, contains: [celery], density: 1.1, carb: 5 }
  - { name: seasoning, contains: [celery, mustard], pack: 100 g, density: 0.8,
      synonyms: [seasoning salt, seasoned salt, all purpose seasoning, chicken seasoning, steak seasoning, spices, spice mix, seasoning mix,
      spice rub, adobo seasoning, sazon, poultry seasoning, greek seasoning, bbq rub, bbq seasoning, meat masala, chicken masala,
      pav bhaji masala, kitchen king masala, peri peri seasoning, sazonador, herb seasoning, rempah, bumbu, perencah] }
  - { name: msg, pack: 100 g, density: 0.9, carb: 0, synonyms: [monosodium glutamate] }
  - { name: cumin, carb: 34, synonyms: [ground cumin, cumin powder, jeera] }
  - { name: cumin seeds, parent: cumin }
  - { name: ground coriander, carb: 13, synonyms: [coriander powder] }
  - { name: coriander seeds, parent: ground coriander, density: 0.35 }
  - { name: turmeric, density: 0.6, carb: 44, synonyms: [ground turmeric, turmeric powder, tumeric, haldi] }
  - { name: cinnamon, days: { cupboard: 1095 }, density: 0.53, carb: 28, synonyms: [ground cinnamon, cinnamon powder] }
  - { name: cinnamon sticks, parent: cinnamon, piece: 3, synonyms: [cassia bark] }
  - { name: ground ginger, carb: 58, synonyms: [ginger powder, dried ginger] }
  - { name: nutmeg, days: { cupboard: 1095 }, piece: 5, carb: 28, synonyms: [ground nutmeg] }
  - { name: mace, carb: 30 }
  - { name: cloves, piece: 0.1, carb: 32, synonyms: [whole cloves] }
  - { name: ground cloves, parent: cloves }
  - { name: allspice, piece: 0.1, carb: 50, synonyms: [ground allspice, pimento berries, allspice berries] }
  - { name: cardamom, piece: 0.2, carb: 40, synonyms: [cardamom pods, green cardamom, cardamom seeds, elaichi] }
  - { name: ground cardamom, parent: cardamom }
  - { name: black cardamom, parent: cardamom, distinct: true, piece: 1 }
  - { name: star anise, piece: 1, carb: 35 }
  - { name: aniseed, carb: 35, synonyms: [anise seeds] }
  - { name: fennel seeds, carb: 12, synonyms: [ground fennel, saunf] }
  - { name: caraway seeds, carb: 12, synonyms: [caraway] }
  - { name: mustard seeds, contains: [mustard], density: 0.7, carb: 16,
      synonyms: [black mustard seeds, yellow mustard seeds, brown mustard seeds] }
  - { name: mustard powder, contains: [mustard], carb: 16, synonyms: [dry mustard, ground mustard, english mustard powder] }
  - { name: fenugreek, density: 0.75, carb: 34, synonyms: [fenugreek seeds, ground fenugreek] }
  - { name: nigella seeds, density: 0.6, synonyms: [kalonji, black onion seeds] }
  - { name: ajwain, synonyms: [carom seeds] }
  - { name: celery seeds, contains: [celery], carb: 30 }
  - { name: juniper berries, piece: 0.2 }
  - { name: saffron, pack: 1 g, density: 0.14, carb: 61, synonyms: [saffron threads, saffron strands] }
  - { name: sumac }
  - { name: amchur, carb: 65, synonyms: [mango powder, amchoor] }
  - { name: asafoetida, contains: [wheat], carb: 60, synonyms: [hing, asafetida] }
  - { name: annatto, synonyms: [achiote, annatto seeds] }
  - { name: dried limes, piece: 5, synonyms: [black limes, loomi] }
  - { name: grains of paradise, synonyms: [alligator pepper, grains of selim] }
  - { name: file powder, synonyms: [gumbo file] }
  - { name: garlic powder, icon: 🧄, days: { cupboard: 1095 }, density: 0.62, carb: 64, synonyms: [garlic granules, granulated garlic] }
  - { name: onion powder, icon: 🧅, days: { cupboard: 1095 }, carb: 64, synonyms: [onion granules, dried onion] }
  - { name: crispy onions, contains: [wheat], icon: 🧅, days: { cupboard: 180 }, pack: 100 g, density: 0.3, carb: 40,
      synonyms: [fried onions, fried shallots, crispy shallots] }
  - { name: paprika, icon: 🌶️, carb: 20, synonyms: [sweet paprika, hungarian paprika, hot paprika] }
  - { name: smoked paprika, parent: paprika, distinct: true, synonyms: [pimenton] }
  - { name: chilli powder, icon: 🌶️, carb: 20,
      synonyms: [chili powder, red chili powder, red chilli powder, ground chilli, chile powder, hot chili powder, serbuk cili, lal mirch,
      mirch powder, deggi mirch] }
  - { name: cayenne pepper, parent: chilli powder, carb: 29, synonyms: [cayenne, ground red pepper, ground cayenne pepper] }
  - { name: kashmiri chilli powder, parent: chilli powder }
  - { name: chipotle powder, parent: chilli powder, synonyms: [ancho chilli powder, ancho powder] }
  - { name: chilli flakes, icon: 🌶️, density: 0.4, carb: 29,
      synonyms: [chili flakes, red pepper flakes, crushed red pepper, crushed red pepper flakes, crushed chillies,
        hot red pepper flakes, dried chilli flakes, pepper flakes, chili pepper flakes] }
  - { name: aleppo pepper, parent: chilli flakes, synonyms: [pul biber] }
  - { name: gochugaru, icon: 🌶️, pack: 200 g, density: 0.45, carb: 20, synonyms: [korean chilli flakes, korean chilli powder] }
  - { name: dried chillies, icon: 🌶️, piece: 1, carb: 40,
      synonyms: [dried red chillies, dried chili, dried chile, dried red chile peppers, chile de arbol, chile seco, chile pasilla,
      chile morita, chile california, cili kering] }
  - { name: ancho chillies, parent: dried chillies, distinct: true, piece: 15, carb: 30,
      synonyms: [ancho chile, ancho chile pepper, ancho] }
  - { name: guajillo chillies, parent: dried chillies, distinct: true, piece: 7, synonyms: [guajillo chile, guajillo] }
  - { name: curry powder, contains: [mustard], icon: 🍛, pack: 80 g, carb: 15, synonyms: [madras curry powder, mild curry powder] }
  - { name: garam masala, icon: 🍛, days: { cupboard: 365 } }
  - { name: chaat masala, contains: [wheat], icon: 🍛 }
  - { name: tandoori masala, contains: [mustard], icon: 🍛, synonyms: [tandoori spice, tikka seasoning, biryani masala] }
  - { name: sambar powder, contains: [mustard, wheat], icon: 🍛, synonyms: [sambar masala] }
  - { name: chinese five spice, synonyms: [five spice, five-spice powder, chinese five-spice powder] }
  - { name: mixed spice, synonyms: [pumpkin pie spice, gingerbread spice] }
  - { name: pumpkin spice, parent: mixed spice }
  - { name: ras el hanout }
  - { name: baharat, synonyms: [seven spice, lebanese seven spice, shawarma spice] }
  - { name: za'atar, contains: [sesame], carb: 15 }
  - { name: dukkah, contains: [sesame, tree_nut], carb: 10 }
  - { name: berbere }
  - { name: suya spice, contains: [peanut], synonyms: [yaji] }
  - { name: jerk seasoning }
  - { name: cajun seasoning, days: { cupboard: 365 }, density: 0.6, synonyms: [cajun spice, blackening seasoning] }
  - { name: creole seasoning, parent: cajun seasoning }
  - { name: old bay seasoning, contains: [celery, mustard], density: 0.7, carb: 5, synonyms: [seafood seasoning] }
  - { name: taco seasoning, contains: [wheat], days: { cupboard: 365 }, pack: 30 g, density: 0.6, carb: 45,
      synonyms: [taco seasoning mix, mexican seasoning, taco mix] }
  - { name: fajita seasoning, parent: taco seasoning }
  - { name: lemon pepper, density: 0.7 }
  - { name: shichimi togarashi, contains: [sesame], synonyms: [togarashi] }
  - { name: furikake, contains: [sesame, fish, soy] }
  - { name: everything bagel seasoning, contains: [sesame], synonyms: [everything but the bagel, everything seasoning] }
  - { name: nutritional yeast, pack: 125 g, density: 0.3, carb: 15 }
  - { name: oregano, icon: 🌿, days: { fridge: 365, cupboard: 365 }, pack: 12 g, density: 0.2, carb: 22,
      synonyms: [dried oregano, mexican oregano] }
  - { name: mixed herbs, icon: 🌿, days: { fridge: 365, cupboard: 365 }, pack: 12 g, density: 0.2, carb: 22,
      synonyms: [dried herbs, dried mixed herbs] }
  - { name: italian seasoning, parent: mixed herbs, synonyms: [italian herbs] }
  - { name: herbes de provence, parent: mixed herbs }
  - { name: dried basil, icon: 🌿, days: { fridge: 365, cupboard: 365 }, pack: 12 g, density: 0.2, carb: 10 }
  - { name: dried thyme, icon: 🌿, days: { fridge: 365, cupboard: 365 }, pack: 12 g, density: 0.25, carb: 22 }
  - { name: dried rosemary, icon: 🌿, days: { fridge: 365, cupboard: 365 }, pack: 12 g, density: 0.25, carb: 22 }
  - { name: dried parsley, icon: 🌿, days: { fridge: 365, cupboard: 365 }, pack: 12 g, density: 0.1, carb: 22 }
  - { name: dried mint, icon: 🌿, days: { fridge: 365, cupboard: 365 }, pack: 12 g, density: 0.2, carb: 22 }
  - { name: dried dill, icon: 🌿, days: { fridge: 365, cupboard: 365 }, pack: 12 g, density: 0.2, carb: 22 }
  - { name: dried sage, icon: 🌿, days: { fridge: 365, cupboard: 365 }, pack: 12 g, density: 0.2, carb: 22 }
  - { name: dried tarragon, icon: 🌿, days: { fridge: 365, cupboard: 365 }, pack: 12 g, density: 0.2, carb: 22 }
  - { name: marjoram, icon: 🌿, days: { fridge: 365, cupboard: 365 }, pack: 12 g, density: 0.2, carb: 22, synonyms: [dried marjoram] }
  - { name: dried fenugreek leaves, icon: 🌿, days: { fridge: 365, cupboard: 365 }, pack: 12 g, density: 0.2, carb: 22,
      synonyms: [kasuri methi, dried methi] }
  - { name: bay leaves, icon: 🌿, days: { fridge: 365, cupboard: 365 }, pack: 5 g, piece: 0.2, density: 0.2, carb: 49, synonyms: [bay] }
  - { name: bouquet garni, icon: 🌿, days: { fridge: 365, cupboard: 365 }, pack: 12 g, piece: 2, density: 0.2, carb: 22 }
  - { name: nori, icon: 🌿, days: { fridge: 365, cupboard: 365 }, pack: 25 g, piece: 2.5, density: 0.2, carb: 5,
      synonyms: [nori sheets, seaweed, seaweed sheets, gim, laver, sushi nori] }
  - { name: kombu, icon: 🌿, days: { fridge: 365, cupboard: 365 }, piece: 5, density: 0.2, synonyms: [kelp, dried kelp, konbu] }
  - { name: wakame, icon: 🌿, days: { fridge: 365, cupboard: 365 }, density: 0.2, carb: 8, synonyms: [dried seaweed, miyeok] }
  - { name: dried hibiscus, icon: 🌿, days: { fridge: 365, cupboard: 365 }, pack: 100 g, density: 0.2, carb: 22,
      synonyms: [hibiscus flowers, flor de jamaica, jamaica flor] }
  - { name: meat tenderiser, pack: 100 g, synonyms: [meat tenderizer] }
  - { name: pickling spice, contains: [mustard] }
  - { name: black salt, pack: 100 g, carb: 0, synonyms: [kala namak] }
  - { name: chicken salt, parent: seasoning, distinct: true, contains: [wheat, poultry] }
  - { name: ranch seasoning, parent: seasoning, distinct: true, contains: [milk], synonyms: [ranch mix, ranch dip mix] }
  - { name: chilli seasoning, parent: seasoning, distinct: true, contains: [wheat], synonyms: [chili seasoning] }
  - { name: soup seasoning, parent: seasoning, distinct: true, contains: [fish, shellfish, soy],
      synonyms: [sinigang mix, tamarind soup mix] }
  - { name: panch phoron, contains: [mustard] }
  - { name: kokum, pack: 100 g }
  - { name: dried chives }
  - { name: dulse, pack: 40 g }
  - { name: spirulina, pack: 200 g, carb: 20, synonyms: [chlorella] }
  - { name: maca powder, pack: 200 g, carb: 60 }
