category: Ready meals
defaults:
  aisle: Chilled
  icon: 🍱
  location: fridge
  days: { fridge: 4, freezer: 90, cupboard: 1, opened: 2, thawed: 1 }
  pack: 400 g
  carb: 14
foods:
  - { name: ready meal, contains: [wheat, milk, egg, soy, celery, meat], synonyms: [microwave meal, entree, dinner kit, ready to eat meal] }
  - { name: frozen ready meal, parent: ready meal, aisle: Frozen, location: freezer, days: { fridge: 2, freezer: 120 },
      synonyms: [frozen meal, frozen dinner, tv dinner, frozen entree] }
  - { name: meal kit, parent: ready meal }
  - { name: pizza, contains: [wheat, milk, pork], icon: 🍕, days: { freezer: 360 }, pack: 1 pcs, piece: 380, carb: 28,
      synonyms: [pizza slice, flatbread pizza, hawaiian pizza, pizza subs, cauliflower crust pizza, take and bake pizza, stonebaked pizza,
      deep pan pizza, bbq chicken pizza, french bread pizza] }
  - { name: cheese pizza, parent: pizza, distinct: true, freeFrom: [pork, meat], synonyms: [margherita, four cheese pizza, veggie pizza] }
  - { name: margherita pizza, parent: cheese pizza }
  - { name: vegetable pizza, parent: cheese pizza }
  - { name: pepperoni pizza, parent: pizza, distinct: true, contains: [beef, mustard],
      synonyms: [meat feast pizza, ham and pineapple pizza, supreme pizza, sausage pizza] }
  - { name: chicken pizza, parent: pizza, distinct: true, contains: [poultry] }
  - { name: lasagne, contains: [wheat, milk, egg, celery, beef, pork], icon: 🍝, synonyms: [lasagna, beef lasagne, beef lasagna] }
  - { name: vegetable lasagne, parent: lasagne, distinct: true, freeFrom: [beef, pork, meat], synonyms: [vegetable lasagna] }
  - { name: macaroni cheese, contains: [wheat, milk, mustard], icon: 🍝,
      synonyms: [mac and cheese, macaroni and cheese, mac n cheese, mac n chs, shells and cheddar, macaroni dinner, cheddar mac,
      white cheddar mac] }
  - { name: spaghetti bolognese, contains: [wheat, milk, celery, beef, pork], icon: 🍝, synonyms: [spaghetti and meatballs] }
  - { name: spaghetti carbonara, contains: [wheat, milk, egg, pork], icon: 🍝, synonyms: [carbonara] }
  - { name: pasta bake, contains: [wheat, milk, celery, poultry], icon: 🍝 }
  - { name: risotto, contains: [milk, celery, alcohol, poultry], icon: 🍚 }
  - { name: paella, contains: [shellfish, fish, poultry, pork, celery], icon: 🥘 }
  - { name: moussaka, contains: [wheat, milk, egg, lamb] }
  - { name: cottage pie, contains: [milk, wheat, celery, beef, lamb], icon: 🥧 }
  - { name: shepherd's pie, parent: cottage pie }
  - { name: fish pie, contains: [fish, shellfish, milk, wheat, mustard], icon: 🥧 }
  - { name: curry, contains: [milk, tree_nut, mustard, poultry, wheat], icon: 🍛, synonyms: [tikka masala, korma, jalfrezi, rogan josh,
      thai green curry, katsu curry, tikka masala curry, madras curry, balti, vindaloo, bhuna, dopiaza, massaman curry, saag aloo,
      tarka dal], formerSynonyms: [saag paneer, palak paneer, chana masala, dal makhani] }
  - { name: chicken curry, parent: curry, synonyms: [chicken balti, chicken jalfrezi, chicken madras, chicken katsu curry] }
  - { name: chicken tikka masala, parent: curry }
  - { name: chicken korma, parent: curry }
  - { name: butter chicken, parent: curry }
  - { name: biryani, parent: curry }
  - { name: chilli con carne, contains: [beef, wheat], icon: 🍲, synonyms: [chili con carne, chili with beans, beef chili] }
  - { name: stew, contains: [beef, wheat, celery], icon: 🍲, synonyms: [casserole, goulash, lancashire hotpot] }
  - { name: beef stew, parent: stew }
  - { name: sweet and sour chicken, contains: [poultry, wheat, soy, egg] }
  - { name: orange chicken, parent: sweet and sour chicken }
  - { name: chow mein, contains: [wheat, soy, egg, sesame, poultry, shellfish, peanut, fish], icon: 🍜,
      synonyms: [lo mein, singapore noodles] }
  - { name: pad thai, parent: chow mein }
  - { name: fried rice, contains: [egg, soy, wheat, sesame], icon: 🍚, carb: 28, synonyms: [egg fried rice] }
  - { name: savoury rice, contains: [celery, wheat, soy], aisle: 'Pasta, rice & grains', icon: 🍚, location: cupboard, days: { fridge: 180, cupboard: 180 }, pack: 250 g, carb: 30,
      synonyms: [rice mix, spanish rice, mexican rice, flavoured rice] }
  - { name: burritos, contains: [wheat, milk, beef, poultry, pork], icon: 🌯, carb: 25, formerSynonyms: [chimichangas] }
  - { name: enchiladas, parent: burritos }
  - { name: quesadillas, parent: burritos }
  - { name: taquitos, parent: burritos, synonyms: [flautas] }
  - { name: tamales, parent: burritos }
  - { name: taco kit, contains: [wheat], aisle: 'Pasta, rice & grains', icon: 🌮, location: cupboard, days: { fridge: 180, cupboard: 180 },
      carb: 45, synonyms: [fajita kit, enchilada kit, burrito kit, taco dinner kit, nacho kit] }
  - { name: mashed potato, contains: [milk], icon: 🥔, synonyms: [mash] }
  - { name: instant mashed potato, contains: [milk, sulphites], aisle: 'Pasta, rice & grains', icon: 🥔, location: cupboard, days: { fridge: 300, freezer: 300, cupboard: 300, opened: 180 }, pack: 176 g, density: 0.3, carb: 74,
      synonyms: [instant potatoes, potato flakes, instant mash] }
  - { name: potato gratin, contains: [milk], icon: 🥔, synonyms: [dauphinoise potatoes, scalloped potatoes] }
  - { name: cauliflower cheese, contains: [milk, wheat, mustard], icon: 🥦, carb: 6 }
  - { name: spanish omelette, contains: [egg, milk], icon: 🍳, days: { fridge: 7 }, carb: 10 }
  - { name: frittata, parent: spanish omelette }
  - { name: omelette, parent: spanish omelette }
  - { name: egg bites, parent: spanish omelette }
  - { name: quiche, contains: [wheat, milk, egg, pork], icon: 🥧, days: { freezer: 60 }, carb: 19, synonyms: [quiche lorraine] }
  - { name: meat pie, contains: [wheat, milk, egg, beef, celery], icon: 🥧, carb: 22,
      synonyms: [beef pie, steak and ale pie, steak and kidney pie, mince and cheese pie, party pies, scotch pie, steak and cheese pie,
      tourtiere] }
  - { name: steak pie, parent: meat pie }
  - { name: chicken pie, contains: [wheat, milk, egg, poultry, celery], icon: 🥧, carb: 22,
      synonyms: [chicken pot pie, pot pie, chicken and mushroom pie] }
  - { name: pork pie, contains: [wheat, egg, pork], icon: 🥧, days: { fridge: 7 }, pack: 300 g, carb: 24 }
  - { name: sausage rolls, contains: [wheat, milk, egg, pork, mustard, sulphites], icon: 🥐, pack: 4 pcs, piece: 60, carb: 26,
      synonyms: [party sausage rolls, mini sausage rolls] }
  - { name: pasty, contains: [wheat, milk, egg, beef], icon: 🥟, pack: 1 pcs, piece: 200, carb: 25, synonyms: [cornish pasty, steak bake,
      cheese and onion pasty, bridie], formerSynonyms: [jamaican patty, curry puffs] }
  - { name: empanadas, parent: pasty }
  - { name: samosas, contains: [wheat, mustard], icon: 🥟, pack: 4 pcs, piece: 50, carb: 28 }
  - { name: onion bhajis, contains: [wheat], icon: 🧅, pack: 4 pcs, piece: 50, carb: 22, synonyms: [bhajis] }
  - { name: pakoras, parent: onion bhajis }
  - { name: chicken kiev, contains: [poultry, wheat, milk, pork], icon: 🍗, days: { fridge: 2 }, pack: 2 pcs, piece: 130, carb: 12,
      synonyms: [chicken kyiv], formerSynonyms: [chicken cordon bleu] }
  - { name: breaded chicken, contains: [poultry, wheat, egg, milk, celery], icon: 🍗, days: { fridge: 2 }, pack: 350 g, carb: 15,
      synonyms: [schnitzel, southern fried chicken, crumbed chicken, crispy chicken, chicken katsu, karaage, chicken grills] }
  - { name: chicken schnitzel, parent: breaded chicken }
  - { name: chicken goujons, parent: breaded chicken }
  - { name: chicken strips, parent: breaded chicken }
  - { name: fried chicken, parent: breaded chicken }
  - { name: popcorn chicken, parent: breaded chicken }
  - { name: chicken burgers, contains: [poultry, wheat, egg], icon: 🍔, days: { fridge: 2 }, pack: 4 pcs, piece: 95, carb: 15,
      synonyms: [chicken patties, burger ayam] }
  - { name: fishcakes, contains: [fish, wheat, milk, egg, mustard], icon: 🐟, pack: 2 pcs, piece: 135, carb: 18,
      synonyms: [salmon fishcakes, cod fishcakes, fish cakes] }
  - { name: crab cakes, contains: [shellfish, wheat, egg, mustard], icon: 🦀, pack: 2 pcs, piece: 85, carb: 10 }
  - { name: fish balls, contains: [fish, wheat, soy, egg], icon: 🍢, pack: 200 g, piece: 15, carb: 12, synonyms: [bebola ikan, kamaboko],
      formerSynonyms: [korean fish cakes, eomuk] }
  - { name: meatloaf, contains: [beef, pork, wheat, egg, milk], carb: 8, synonyms: [meat loaf] }
  - { name: calzone, contains: [wheat, milk, pork], icon: 🍕, pack: 1 pcs, piece: 250, carb: 28, synonyms: [stromboli] }
  - { name: tacos, contains: [wheat, milk, beef, poultry, pork], icon: 🌮, carb: 20, synonyms: [fajitas] }
  - { name: noodle soup, contains: [wheat, soy, fish, shellfish, egg, beef, poultry], icon: 🍜, carb: 9,
      synonyms: [pho, laksa, ramen bowl] }
  - { name: congee, contains: [poultry, soy, sesame], icon: 🥣, carb: 10, synonyms: [rice porridge] }
  - { name: dosa batter, icon: 🥞, days: { fridge: 7 }, pack: 900 g, carb: 25, synonyms: [idli batter, dosa, idli] }
  - { name: chicken satay, contains: [poultry, peanut, soy, wheat], icon: 🍢, pack: 200 g, carb: 7, synonyms: [satay] }
  - { name: rice balls, contains: [fish, soy, wheat, sesame], icon: 🍙, days: { fridge: 1 }, pack: 2 pcs, piece: 100, carb: 35,
      synonyms: [onigiri] }
  - { name: chicken tikka, contains: [poultry, milk, mustard], icon: 🍗, carb: 3, synonyms: [tandoori chicken] }
  - { name: chicken bake, parent: pasty, contains: [poultry, pork] }
  - { name: chicken alfredo, parent: pasta bake, contains: [egg], synonyms: [fettuccine alfredo] }
  - { name: cheeseburger, contains: [beef, wheat, milk, egg, sesame, mustard, soy], icon: 🍔, pack: 1 pcs, piece: 170, carb: 25 }
  - { name: salmon en croute, contains: [fish, wheat, milk, egg], icon: 🐟, days: { fridge: 2 }, carb: 18 }
  - { name: lunch kit, contains: [wheat, milk, soy, pork, poultry, beef], days: { fridge: 30, opened: 1 }, pack: 100 g, carb: 22 }
  - { name: pasta side, contains: [wheat, milk, soy, celery, egg, poultry], aisle: 'Pasta, rice & grains', icon: 🍝, location: cupboard,
      days: { fridge: 365, freezer: 365, cupboard: 365 }, pack: 120 g, carb: 68 }
  - { name: beef curry, parent: curry, distinct: true, contains: [beef], synonyms: [beef rendang] }
  - { name: lamb curry, parent: curry, distinct: true, contains: [lamb], synonyms: [lamb rogan josh] }
  - { name: vegetable curry, parent: curry, distinct: true, freeFrom: [poultry, meat], synonyms: [chickpea curry, lentil curry, aloo gobi] }
  - { name: teriyaki chicken, contains: [poultry, soy, wheat, sesame], synonyms: [chicken teriyaki] }
  - { name: kung pao chicken, contains: [poultry, soy, wheat, peanut, sesame] }
  - { name: general tso chicken, parent: sweet and sour chicken, contains: [sesame], synonyms: [sesame chicken, general tao chicken] }
  - { name: chicken parmigiana, parent: breaded chicken, distinct: true, synonyms: [chicken parmesan, chicken parmi] }
  - { name: beef stroganoff, contains: [beef, milk, wheat, mustard, egg] }
  - { name: beef wellington, contains: [beef, wheat, milk, egg, mustard, pork] }
  - { name: salisbury steak, contains: [beef, pork, wheat, milk, soy, egg], carb: 7 }
  - { name: carnitas, contains: [pork], days: { fridge: 7 }, carb: 1, synonyms: [pork carnitas] }
  - { name: barbacoa, contains: [beef, lamb], days: { fridge: 7 }, carb: 2, synonyms: [birria] }
  - { name: stuffed peppers, contains: [beef, milk, wheat], icon: 🫑, carb: 10 }
  - { name: stuffed mushrooms, contains: [milk, wheat], icon: 🍄, pack: 250 g, carb: 7 }
  - { name: cabbage rolls, contains: [beef, pork, egg, celery, wheat], carb: 10 }
  - { name: baked ziti, parent: pasta bake, contains: [beef, pork, egg] }
  - { name: aubergine parmigiana, contains: [milk, wheat, egg, rennet], icon: 🍆, synonyms: [eggplant parmesan, eggplant parmigiana] }
  - { name: spanakopita, contains: [wheat, milk, egg, sesame], carb: 25, synonyms: [spinach pie] }
  - { name: vegetable pie, contains: [wheat, milk, egg, celery, mustard], icon: 🥧, carb: 25, synonyms: [cheese and onion pie] }
  - { name: pupusas, contains: [milk, pork], icon: 🫓, carb: 28 }
  - { name: tteokbokki, contains: [wheat, soy, fish], carb: 45, synonyms: [topokki] }
  - { name: japchae, contains: [soy, wheat, sesame, egg, beef], carb: 28 }
  - { name: nasi lemak, contains: [fish, shellfish, peanut, egg, poultry], days: { fridge: 1 }, carb: 25 }
  - { name: jambalaya, contains: [pork, poultry, shellfish, celery], carb: 18 }
  - { name: ratatouille, carb: 6 }
  - { name: bento, contains: [wheat, soy, egg, sesame, fish, poultry, pork, shellfish], days: { fridge: 1 }, carb: 22,
      synonyms: [bento box] }
  - { name: fish tofu, parent: fish balls }
  - { name: prawn balls, parent: fish balls, distinct: true, contains: [shellfish],
      synonyms: [shrimp balls, lobster balls, cuttlefish balls, squid balls] }
  - { name: salmon burgers, contains: [fish, wheat, egg], icon: 🐟, piece: 110, carb: 4, synonyms: [salmon patties] }
  - { name: breakfast burritos, parent: burritos, distinct: true, contains: [egg, soy] }
  - { name: vegetable mash, contains: [milk], icon: 🥕, carb: 8,
      synonyms: [carrot and parsnip mash, carrot and swede mash, root vegetable mash, sweet potato mash] }
  - { name: crispy pancakes, contains: [wheat, milk, egg, beef, pork, poultry], aisle: Frozen, location: freezer,
      days: { fridge: 2, freezer: 180, cupboard: 1 }, pack: 230 g, carb: 24 }
  - { name: stuffed chicken, contains: [poultry, milk, wheat, pork], days: { fridge: 2 }, carb: 4,
      synonyms: [stuffed chicken breasts, hunters chicken] }
  - { name: toad in the hole, contains: [pork, wheat, egg, milk, sulphites], carb: 20 }
  - { name: pizza pockets, contains: [wheat, milk, soy, pork, beef, egg, poultry], aisle: Frozen, icon: 🍕, location: freezer,
      days: { fridge: 2, freezer: 180, cupboard: 1 }, pack: 255 g, piece: 127, carb: 30, synonyms: [hot pockets] }
  - { name: chicken cordon bleu, parent: chicken kiev, distinct: true, contains: [egg] }
  - { name: jamaican patties, parent: pasty, distinct: true, synonyms: [jamaican beef patties] }
  - { name: curry puffs, parent: pasty, distinct: true, contains: [poultry], synonyms: [karipap] }
  - { name: chimichangas, parent: burritos }
  - { name: palak paneer, parent: curry, distinct: true, freeFrom: [poultry, meat], synonyms: [saag paneer] }
  - { name: chana masala, parent: curry, distinct: true, freeFrom: [poultry, meat] }
  - { name: dal makhani, parent: curry, distinct: true, freeFrom: [poultry, meat] }
  - { name: korean fish cakes, parent: fish balls, synonyms: [eomuk, fish cake sheets] }
