category: Sauces and condiments
defaults:
  aisle: Sauces & oils
  icon: 🫙
  location: cupboard
  days: { fridge: 365, freezer: 180, cupboard: 365, opened: 90 }
  pack: 250 g
  density: 1.1
foods:
  - { name: soy sauce, contains: [soy, wheat], days: { fridge: 1095, cupboard: 1095 }, pack: 250 ml, density: 1.15, carb: 5,
      synonyms: [soya sauce, shoyu, toyo, kicap masin] }
  - { name: light soy sauce, parent: soy sauce }
  - { name: dark soy sauce, parent: soy sauce, carb: 15 }
  - { name: tamari, parent: soy sauce, freeFrom: [wheat, gluten], synonyms: [gluten-free soy sauce, tamari soy sauce] }
  - { name: kecap manis, contains: [soy, wheat], pack: 250 ml, density: 1.35, carb: 60,
      synonyms: [sweet soy sauce, kicap manis, ketjap manis] }
  - { name: coconut aminos, pack: 250 ml, carb: 25 }
  - { name: fish sauce, contains: [fish], days: { cupboard: 730, opened: 365 }, pack: 200 ml, density: 1.2, carb: 4,
      synonyms: [nam pla, nuoc mam, thai fish sauce, asian fish sauce, patis, anchovy sauce] }
  - { name: oyster sauce, contains: [shellfish, soy, wheat], days: { cupboard: 540 }, density: 1.2, carb: 22 }
  - { name: vegetarian oyster sauce, contains: [soy, wheat], density: 1.2, carb: 22, synonyms: [mushroom stir-fry sauce] }
  - { name: mushroom sauce, parent: vegetarian oyster sauce }
  - { name: hoisin sauce, contains: [soy, wheat, sesame], days: { cupboard: 540 }, density: 1.2, carb: 41, synonyms: [hoisin] }
  - { name: char siu sauce, contains: [soy, wheat, honey], density: 1.25, carb: 55 }
  - { name: plum sauce, density: 1.2, carb: 43, synonyms: [duck sauce] }
  - { name: black bean sauce, contains: [soy, wheat], days: { cupboard: 540 }, carb: 18, synonyms: [black bean garlic sauce] }
  - { name: fermented black beans, contains: [soy], density: 0.6, carb: 12, synonyms: [douchi, salted black beans] }
  - { name: black bean paste, contains: [soy, wheat], density: 1.2, carb: 30, synonyms: [chunjang, sweet bean sauce, tianmianjiang] }
  - { name: yellow bean sauce, parent: black bean paste }
  - { name: teriyaki sauce, contains: [soy, wheat, alcohol], density: 1.2, carb: 25, synonyms: [teriyaki, teriyaki marinade] }
  - { name: ponzu, contains: [soy, wheat, fish], pack: 250 ml, carb: 12 }
  - { name: tonkatsu sauce, contains: [soy, wheat, celery], density: 1.2, carb: 30, synonyms: [okonomiyaki sauce, yakisoba sauce] }
  - { name: stir-fry sauce, contains: [soy, wheat, sesame, shellfish, fish], days: { opened: 3 }, pack: 120 g, carb: 25,
      synonyms: [chow mein sauce, pad thai sauce] }
  - { name: sweet and sour sauce, contains: [celery], days: { opened: 3 }, pack: 450 g, carb: 22 }
  - { name: satay sauce, contains: [peanut, soy, wheat], days: { opened: 7 }, carb: 20 }
  - { name: peanut sauce, parent: satay sauce }
  - { name: miso, contains: [soy, gluten], density: 1.15, carb: 21, synonyms: [miso paste, white miso, red miso, white miso paste] }
  - { name: doenjang, contains: [soy, wheat], density: 1.15, carb: 16, synonyms: [korean soybean paste, soybean paste] }
  - { name: gochujang, contains: [soy, wheat], icon: 🌶️, density: 1.25, carb: 45,
      synonyms: [gochujang paste, korean chilli paste, gochujang base, hot pepper paste, korean red pepper paste] }
  - { name: ssamjang, contains: [soy, wheat, sesame], density: 1.2, carb: 32 }
  - { name: doubanjiang, contains: [soy, wheat], icon: 🌶️, density: 1.15, carb: 10,
      synonyms: [chilli bean paste, chilli bean sauce, toban djan] }
  - { name: shrimp paste, contains: [shellfish], pack: 100 g, carb: 3, synonyms: [belacan, kapi, bagoong, terasi] }
  - { name: tamarind paste, days: { cupboard: 180, opened: 60 }, pack: 120 g, density: 1.15, carb: 35,
      synonyms: [tamarind, tamarind concentrate] }
  - { name: mirin, contains: [alcohol], pack: 150 ml, density: 1.15, carb: 43 }
  - { name: shaoxing wine, contains: [alcohol, wheat], pack: 250 ml, density: 1, carb: 4,
      synonyms: [rice wine, chinese rice wine, chinese cooking wine, shaoxing rice wine] }
  - { name: wasabi, contains: [mustard], pack: 43 g, carb: 40, synonyms: [wasabi paste] }
  - { name: hot sauce, icon: 🌶️, days: { opened: 180 }, pack: 150 ml, density: 1.03, carb: 2,
      synonyms: [hot pepper sauce, pepper sauce, tabasco, tabasco sauce, tabasco pepper sauce, louisiana hot sauce, salsa picante,
      habanero sauce, cayenne sauce] }
  - { name: chilli sauce, parent: hot sauce, carb: 15, synonyms: [chili sauce] }
  - { name: sriracha, parent: hot sauce, pack: 435 ml, density: 1.1, carb: 18, synonyms: [sriracha sauce] }
  - { name: peri peri sauce, parent: hot sauce, pack: 250 ml, carb: 4, synonyms: [piri piri sauce] }
  - { name: buffalo sauce, parent: hot sauce, synonyms: [wing sauce, buffalo wing sauce] }
  - { name: sweet chilli sauce, icon: 🌶️, pack: 300 ml, density: 1.25, carb: 48, synonyms: [sweet chili sauce, thai sweet chilli sauce] }
  - { name: chilli paste, icon: 🌶️, pack: 200 g, carb: 7, synonyms: [chili paste, sambal oelek, chili garlic sauce, garlic chili sauce] }
  - { name: chilli garlic sauce, parent: chilli paste }
  - { name: sambal, contains: [shellfish, fish], icon: 🌶️, pack: 200 g, carb: 12, synonyms: [sambal belacan] }
  - { name: thai chilli paste, contains: [shellfish, fish, soy], icon: 🌶️, carb: 40, synonyms: [nam prik pao] }
  - { name: chilli jam, parent: thai chilli paste }
  - { name: chipotle paste, icon: 🌶️, days: { opened: 28 }, pack: 95 g, carb: 14 }
  - { name: harissa, icon: 🌶️, days: { opened: 42 }, pack: 130 g, carb: 8, synonyms: [harissa paste, rose harissa] }
  - { name: aji amarillo paste, icon: 🌶️, days: { opened: 28 }, pack: 210 g, carb: 7, synonyms: [aji amarillo] }
  - { name: aji panca paste, icon: 🌶️, days: { opened: 28 }, pack: 210 g, carb: 8, synonyms: [aji panca] }
  - { name: achiote paste, pack: 100 g, carb: 30 }
  - { name: red pepper paste, icon: 🫑, days: { opened: 28 }, carb: 12, synonyms: [biber salcasi], formerSynonyms: [ajvar] }
  - { name: jerk paste, contains: [soy], icon: 🌶️, pack: 280 g, carb: 12, synonyms: [jerk marinade, jerk sauce] }
  - { name: ginger garlic paste, icon: 🧄, days: { opened: 42 }, pack: 210 g, carb: 12, synonyms: [garlic and ginger paste] }
  - { name: curry paste, contains: [mustard], icon: 🍛, days: { opened: 28 }, pack: 180 g, carb: 11,
      synonyms: [indian curry paste, tikka paste, tikka masala paste, madras paste, tandoori paste, balti paste, rogan josh paste] }
  - { name: korma paste, contains: [mustard, tree_nut], icon: 🍛, days: { opened: 28 }, pack: 180 g, carb: 11 }
  - { name: thai curry paste, contains: [shellfish], icon: 🍛, days: { opened: 28 }, pack: 180 g, carb: 11 }
  - { name: red curry paste, parent: thai curry paste, synonyms: [thai red curry paste] }
  - { name: green curry paste, parent: thai curry paste, distinct: true, synonyms: [thai green curry paste] }
  - { name: yellow curry paste, parent: thai curry paste, distinct: true, synonyms: [thai yellow curry paste] }
  - { name: massaman curry paste, parent: thai curry paste, distinct: true, contains: [peanut], synonyms: [massaman paste] }
  - { name: panang curry paste, parent: thai curry paste, distinct: true, contains: [peanut] }
  - { name: vegan curry paste, parent: thai curry paste, freeFrom: [shellfish],
      synonyms: [vegan thai curry paste, vegan red curry paste, vegan green curry paste] }
  - { name: laksa paste, contains: [shellfish, fish, tree_nut], icon: 🍛, days: { opened: 28 }, pack: 180 g, carb: 11 }
  - { name: tom yum paste, contains: [shellfish, fish, soy], icon: 🍛, days: { opened: 28 }, pack: 180 g, carb: 11 }
  - { name: japanese curry roux, contains: [wheat, soy, milk, mustard, celery], icon: 🍛, days: { opened: 28 }, pack: 92 g, piece: 20,
      carb: 42, synonyms: [curry roux, curry blocks, curry sauce mix] }
  - { name: curry sauce, contains: [milk, tree_nut, mustard], icon: 🍛, days: { opened: 3 }, pack: 450 g, carb: 9,
      synonyms: [tikka masala sauce, korma sauce, butter chicken sauce, simmer sauce, jalfrezi sauce, katsu sauce, madras sauce,
      balti sauce, rogan josh sauce] }
  - { name: ketchup, contains: [celery], icon: 🍅, days: { opened: 180 }, pack: 460 g, density: 1.15, carb: 25,
      synonyms: [tomato ketchup, catsup, sos tomato] }
  - { name: brown sauce, contains: [gluten, wheat], days: { opened: 180 }, pack: 425 g, density: 1.15, carb: 28 }
  - { name: steak sauce, parent: brown sauce }
  - { name: barbecue sauce, contains: [mustard, celery], days: { opened: 120 }, pack: 450 g, density: 1.15, carb: 38,
      synonyms: [bbq sauce] }
  - { name: worcestershire sauce, contains: [fish, gluten], days: { opened: 365 }, pack: 150 ml, carb: 20, synonyms: [worcester sauce] }
  - { name: mayonnaise, contains: [egg, mustard], days: { fridge: 180, cupboard: 180, opened: 60 }, pack: 400 g, density: 0.93, carb: 1.5,
      synonyms: [mayo, japanese mayonnaise, mayonaise, whole egg mayonnaise, whole egg mayo, real mayonnaise, mayonesa] }
  - { name: vegan mayonnaise, parent: mayonnaise, freeFrom: [egg], synonyms: [vegan mayo] }
  - { name: aioli, contains: [egg, mustard], days: { fridge: 180, cupboard: 180, opened: 30 }, density: 0.93, carb: 4,
      synonyms: [garlic mayonnaise] }
  - { name: garlic sauce, parent: aioli }
  - { name: salad cream, contains: [egg, mustard], days: { opened: 60 }, pack: 425 g, density: 1, carb: 18 }
  - { name: tartare sauce, contains: [egg, mustard], days: { opened: 30 }, pack: 180 g, density: 1, carb: 10,
      synonyms: [tartar sauce, remoulade] }
  - { name: burger sauce, contains: [egg, mustard], days: { opened: 30 }, density: 1, carb: 14, synonyms: [fry sauce, marie rose sauce] }
  - { name: thousand island dressing, parent: burger sauce }
  - { name: seafood sauce, parent: burger sauce }
  - { name: cocktail sauce, contains: [fish], days: { opened: 180 }, carb: 26 }
  - { name: hollandaise sauce, contains: [egg, milk, mustard], days: { opened: 3 }, pack: 165 g, density: 1, carb: 4 }
  - { name: bearnaise sauce, parent: hollandaise sauce }
  - { name: mustard, contains: [mustard], days: { opened: 365 }, pack: 200 g, density: 1.05, carb: 3,
      synonyms: [yellow mustard, american mustard, german mustard, brown mustard, spicy brown mustard, deli mustard, stone ground mustard] }
  - { name: dijon mustard, parent: mustard, contains: [sulphites], synonyms: [dijon] }
  - { name: wholegrain mustard, parent: mustard, contains: [sulphites], synonyms: [grainy mustard, creole mustard] }
  - { name: english mustard, parent: mustard, contains: [wheat], pack: 100 g, carb: 13 }
  - { name: honey mustard, contains: [mustard, honey, egg], carb: 25 }
  - { name: horseradish, contains: [egg, milk, mustard, sulphites], pack: 180 g, density: 1, carb: 12,
      synonyms: [horseradish sauce, creamed horseradish, prepared horseradish] }
  - { name: mint sauce, contains: [gluten], icon: 🌿, pack: 165 g, carb: 18 }
  - { name: mint jelly, parent: mint sauce }
  - { name: cranberry sauce, days: { cupboard: 730, opened: 14 }, pack: 200 g, density: 1.15, carb: 38 }
  - { name: salad dressing, contains: [mustard, egg, milk], icon: 🥗, days: { cupboard: 300, opened: 30 }, pack: 250 ml, density: 1, carb: 9,
      synonyms: [dressing] }
  - { name: vinaigrette, parent: salad dressing, distinct: true, contains: [sulphites], freeFrom: [egg, milk] }
  - { name: french dressing, parent: vinaigrette }
  - { name: italian dressing, parent: vinaigrette }
  - { name: balsamic dressing, parent: vinaigrette }
  - { name: ranch dressing, parent: salad dressing, distinct: true, contains: [soy], carb: 5, synonyms: [ranch] }
  - { name: caesar dressing, parent: salad dressing, distinct: true, contains: [fish, rennet], carb: 4 }
  - { name: blue cheese dressing, parent: salad dressing, distinct: true, carb: 5 }
  - { name: sesame dressing, parent: salad dressing, distinct: true, contains: [sesame, soy, wheat], freeFrom: [milk], carb: 18 }
  - { name: sauce, contains: [soy, wheat, milk, celery, mustard], days: { opened: 30 }, carb: 15, synonyms: [cooking sauce] }
  - { name: marinade, contains: [soy, wheat, mustard], days: { opened: 30 }, carb: 20 }
  - { name: pasta sauce, contains: [celery], icon: 🍅, days: { cupboard: 540, opened: 4 }, pack: 500 g, density: 1.03, carb: 7,
      synonyms: [marinara sauce, spaghetti sauce, bolognese sauce, tomato and basil sauce, arrabbiata sauce, tomato pasta sauce,
      napoletana sauce, marinara, vodka sauce, sugo, pomodoro sauce] }
  - { name: pizza sauce, icon: 🍅, days: { cupboard: 540, opened: 4 }, pack: 300 g, density: 1.03, carb: 7 }
  - { name: white sauce, contains: [milk, wheat, egg], days: { opened: 4 }, pack: 450 g, density: 1.03, carb: 6,
      synonyms: [bechamel sauce, lasagne sauce] }
  - { name: alfredo sauce, parent: white sauce }
  - { name: cheese sauce, parent: white sauce }
  - { name: carbonara sauce, contains: [milk, egg, pork, wheat], days: { opened: 3 }, pack: 350 g, carb: 5 }
  - { name: pesto, contains: [milk, tree_nut, egg, rennet], icon: 🌿, days: { fridge: 180, cupboard: 180, opened: 7 }, pack: 190 g, density: 1, carb: 5,
      synonyms: [green pesto, basil pesto, pesto sauce] }
  - { name: red pesto, parent: pesto, carb: 9, synonyms: [sun-dried tomato pesto] }
  - { name: vegan pesto, parent: pesto, freeFrom: [milk, egg, rennet] }
  - { name: tapenade, contains: [fish], icon: 🫒, days: { cupboard: 270, opened: 14 }, pack: 130 g, density: 1, carb: 3 }
  - { name: salsa, icon: 🍅, days: { opened: 14 }, pack: 300 g, density: 1.03, carb: 6,
      synonyms: [tomato salsa, salsa dip, picante sauce] }
  - { name: salsa verde, parent: salsa, distinct: true, synonyms: [tomatillo salsa] }
  - { name: pico de gallo, parent: salsa, aisle: Chilled, location: fridge, days: { fridge: 5, cupboard: 1, opened: 3 },
      synonyms: [fresh salsa] }
  - { name: taco sauce, parent: salsa }
  - { name: enchilada sauce, contains: [wheat], icon: 🌶️, days: { opened: 4 }, pack: 280 g, density: 1.03, carb: 6 }
  - { name: mole, contains: [peanut, tree_nut, sesame, wheat, soy], days: { opened: 30 }, carb: 38, synonyms: [mole paste, mole sauce] }
  - { name: chimichurri, contains: [sulphites], icon: 🌿, days: { opened: 14 }, density: 1, carb: 4 }
  - { name: chutney, contains: [mustard, sulphites], days: { opened: 30 }, pack: 300 g, density: 1.25, carb: 40,
      synonyms: [caramelised onion chutney] }
  - { name: onion chutney, parent: chutney }
  - { name: tomato chutney, parent: chutney }
  - { name: mango chutney, icon: 🥭, days: { opened: 30 }, pack: 360 g, density: 1.3, carb: 58 }
  - { name: sandwich pickle, contains: [gluten, mustard, sulphites, wheat], days: { opened: 42 }, pack: 360 g, density: 1.15, carb: 28,
      synonyms: [sweet pickle, pickle relish, burger relish] }
  - { name: relish, parent: sandwich pickle }
  - { name: piccalilli, parent: sandwich pickle }
  - { name: lime pickle, contains: [mustard], pack: 280 g, carb: 7, synonyms: [achar, achaar, mixed pickle] }
  - { name: mango pickle, parent: lime pickle }
  - { name: tahini, contains: [sesame], days: { opened: 60 }, pack: 300 g, density: 1.02, carb: 12,
      synonyms: [tahini paste, sesame paste] }
  - { name: pomegranate molasses, days: { opened: 365 }, pack: 250 ml, density: 1.35, carb: 65 }
  - { name: lemon juice, icon: 🍋, days: { opened: 60 }, pack: 250 ml, density: 1.03, carb: 6.5 }
  - { name: lime juice, icon: 🍋, days: { opened: 60 }, pack: 250 ml, density: 1.03, carb: 8 }
  - { name: liquid smoke, pack: 100 ml, density: 1 }
  - { name: browning sauce, pack: 150 ml, carb: 40, synonyms: [gravy browning] }
  - { name: dipping sauce, contains: [soy, wheat, sesame], carb: 20, synonyms: [dumpling sauce] }
  - { name: xo sauce, contains: [shellfish, fish, pork, soy, wheat], pack: 200 g, carb: 12 }
  - { name: hot pot base, contains: [soy, wheat, sesame, beef], pack: 200 g, carb: 15, synonyms: [hot pot soup base, soup base] }
  - { name: fermented tofu, contains: [soy, sesame, alcohol], carb: 4, synonyms: [fermented bean curd] }
  - { name: sloppy joe sauce, parent: sauce, distinct: true }
  - { name: peppercorn sauce, parent: sauce, distinct: true, contains: [alcohol], synonyms: [diane sauce] }
  - { name: parsley sauce, parent: white sauce, distinct: true }
  - { name: bread sauce, contains: [wheat, milk], pack: 40 g, carb: 60 }
  - { name: bulgogi sauce, contains: [soy, wheat, sesame], carb: 35, synonyms: [korean bbq sauce, kalbi marinade, bulgogi marinade] }
  - { name: tsuyu, contains: [soy, wheat, fish, alcohol], pack: 500 ml, carb: 18, synonyms: [mentsuyu, noodle soup base] }
  - { name: eel sauce, parent: teriyaki sauce, contains: [fish], synonyms: [unagi sauce] }
  - { name: shacha sauce, contains: [fish, shellfish, soy, sesame, peanut], carb: 8 }
  - { name: liquid seasoning, contains: [soy, wheat], pack: 200 ml, carb: 5, synonyms: [seasoning sauce] }
  - { name: liquid aminos, contains: [soy], pack: 470 ml, carb: 2 }
  - { name: banana ketchup, carb: 28, synonyms: [banana sauce] }
  - { name: chamoy, pack: 350 ml, carb: 12 }
  - { name: sofrito, days: { opened: 14 }, carb: 6, synonyms: [recaito] }
  - { name: mojo, pack: 700 ml, carb: 5, synonyms: [mojo criollo, mojo marinade] }
  - { name: chipotle mayonnaise, parent: mayonnaise, distinct: true,
      synonyms: [chipotle mayo, spicy mayo, sriracha mayo, peri peri mayonnaise] }
  - { name: coleslaw dressing, parent: salad dressing, distinct: true }
  - { name: greek dressing, parent: salad dressing }
  - { name: green goddess dressing, parent: salad dressing, distinct: true, contains: [fish, sesame, soy, wheat],
      synonyms: [goddess dressing] }
  - { name: poppy seed dressing, parent: salad dressing, distinct: true }
  - { name: tomato relish, parent: relish }
  - { name: sweet relish, parent: relish, synonyms: [dill relish] }
  - { name: coriander chutney, parent: chutney, distinct: true, synonyms: [mint chutney, green chutney] }
  - { name: tamarind chutney, parent: chutney, distinct: true, synonyms: [tamarind sauce] }
  - { name: rendang paste, contains: [shellfish, tree_nut], days: { opened: 14 }, pack: 100 g, carb: 15 }
  - { name: zhoug, location: fridge, days: { fridge: 14, freezer: 90, cupboard: 1, opened: 7 }, carb: 4 }
  - { name: romesco sauce, contains: [tree_nut, wheat], days: { opened: 7 }, carb: 8 }
  - { name: ajvar, parent: red pepper paste, distinct: true }
  - { name: pasta bake sauce, parent: pasta sauce, distinct: true, contains: [milk, wheat], synonyms: [stir in sauce] }
