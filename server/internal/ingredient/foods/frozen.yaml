category: Frozen food
defaults:
  aisle: Frozen
  icon: 🧊
  location: freezer
  days: { fridge: 2, freezer: 270, cupboard: 1, thawed: 1 }
  pack: 500 g
  carb: 22
foods:
  - { name: oven chips, contains: [wheat], icon: 🍟, days: { freezer: 360 }, pack: 900 g,
      synonyms: [french fries, fries, frozen chips, potato fries, shoestring fries, steak fries, crinkle cut fries, waffle fries,
      skinny fries, straight cut fries, shoestrings, frites, beer batter chips, straight chips, crinkle chips, thick cut chips, oven fries,
      skin on fries, gastro chips, triple cooked chips, seasoned fries] }
  - { name: curly fries, parent: oven chips }
  - { name: sweet potato fries, icon: 🍟, days: { freezer: 360 } }
  - { name: potato wedges, contains: [wheat], icon: 🥔, days: { freezer: 360 }, pack: 750 g, synonyms: [wedges, jojos, jojo potatoes] }
  - { name: hash browns, icon: 🥔, days: { freezer: 360 }, pack: 700 g, piece: 45,
      synonyms: [potato gems, rosti, hashbrown patties, potato patties, home fries, potatoes obrien] }
  - { name: tater tots, parent: hash browns, synonyms: [potato puffs] }
  - { name: roast potatoes, contains: [wheat], icon: 🥔, days: { freezer: 360 }, pack: 800 g }
  - { name: potato waffles, contains: [wheat, milk], icon: 🥔, days: { freezer: 360 }, synonyms: [croquettes, potato smiles] }
  - { name: potato croquettes, parent: potato waffles }
  - { name: potato skins, contains: [milk, pork], icon: 🥔, pack: 250 g, synonyms: [loaded skins, loaded potato skins] }
  - { name: breaded mushrooms, contains: [wheat, milk], pack: 250 g }
  - { name: onion rings, contains: [wheat], icon: 🧅, carb: 32 }
  - { name: yorkshire puddings, contains: [wheat, egg, milk], pack: 12 pcs, piece: 20, carb: 35 }
  - { name: chicken nuggets, contains: [poultry, wheat, milk, soy, egg], icon: 🍗, days: { freezer: 90 }, piece: 18, carb: 16,
      synonyms: [nuggets, chicken dippers, chicken fries, dino nuggets, chicken fingers, chicken poppers] }
  - { name: fish fingers, contains: [fish, wheat], icon: 🐟, pack: 10 pcs, piece: 28, carb: 20, synonyms: [fish sticks, cod fish fingers] }
  - { name: breaded fish, contains: [fish, wheat, milk, mustard], icon: 🐟, pack: 4 pcs, piece: 125, carb: 18, synonyms: [crumbed fish] }
  - { name: battered fish, parent: breaded fish }
  - { name: battered cod, parent: breaded fish }
  - { name: breaded cod, parent: breaded fish }
  - { name: breaded haddock, parent: breaded fish }
  - { name: battered haddock, parent: breaded fish }
  - { name: scampi, contains: [shellfish, wheat, egg], icon: 🦐, pack: 220 g, synonyms: [popcorn shrimp, popcorn prawns] }
  - { name: breaded prawns, parent: scampi }
  - { name: tempura prawns, parent: scampi }
  - { name: dumplings, contains: [wheat, soy, sesame, pork, shellfish, egg], icon: 🥟, pack: 400 g, piece: 20, carb: 25,
      synonyms: [potstickers, dim sims, mandu, momos, pelmeni, shao mai, siomai] }
  - { name: gyoza, parent: dumplings }
  - { name: wontons, parent: dumplings }
  - { name: dim sum, parent: dumplings }
  - { name: pork buns, parent: dumplings, synonyms: [siopao, char siu bao, bbq pork buns] }
  - { name: spring rolls, contains: [wheat, soy, sesame, egg], icon: 🥟, pack: 300 g, piece: 30, carb: 28 }
  - { name: egg rolls, parent: spring rolls }
  - { name: pierogi, contains: [wheat, milk, egg], icon: 🥟, piece: 38, carb: 30, synonyms: [perogies, pyrohy, vareniki] }
  - { name: corn dogs, contains: [wheat, milk, egg, soy, pork, poultry], icon: 🌭, piece: 75, carb: 26 }
  - { name: mozzarella sticks, contains: [milk, wheat, egg], icon: 🧀, pack: 250 g, piece: 22, carb: 26 }
  - { name: jalapeno poppers, parent: mozzarella sticks }
  - { name: pizza rolls, contains: [wheat, milk, soy, pork], icon: 🍕, carb: 30, synonyms: [pizza bites], formerSynonyms: [pizza pockets] }
  - { name: acai, icon: 🫐, pack: 400 g, carb: 4, synonyms: [acai puree] }
  - { name: prawn toast, contains: [shellfish, wheat, sesame, egg, soy], icon: 🦐, pack: 200 g }
  - { name: fish and chips, parent: breaded fish, distinct: true }
  - { name: soup dumplings, parent: dumplings, synonyms: [xiao long bao] }
  - { name: vegetable dumplings, parent: dumplings, distinct: true, freeFrom: [pork, meat, shellfish],
      synonyms: [vegetable gyoza, veggie dumplings] }
  - { name: lumpia, parent: spring rolls, contains: [pork, shellfish] }
  - { name: crab rangoon, contains: [shellfish, fish, wheat, milk, egg, soy], pack: 250 g }
  - { name: scallion pancakes, contains: [wheat, soy, sesame], icon: 🫓, carb: 40, synonyms: [green onion pancakes, spring onion pancakes] }
  - { name: glutinous rice balls, contains: [sesame, peanut], icon: 🍡, pack: 400 g, carb: 50, synonyms: [tang yuan, sesame balls] }
  - { name: hush puppies, contains: [wheat, milk, egg], carb: 42 }
  - { name: arancini, contains: [wheat, milk, egg, celery, beef], pack: 250 g, carb: 28, synonyms: [risotto balls] }
  - { name: fish burgers, parent: breaded fish, distinct: true, contains: [egg] }
  - { name: calamari rings, contains: [shellfish, wheat, egg, milk], pack: 300 g, synonyms: [salt and pepper squid, crumbed calamari] }
  - { name: vegetable fingers, contains: [wheat, milk, egg, soy], pack: 280 g, synonyms: [veggie fingers, veggie nuggets, veggie bites] }
  - { name: potato pancakes, contains: [wheat, egg], icon: 🥔, synonyms: [latkes, potato cakes, aloo tikki] }
  - { name: fried plantains, icon: 🍌, carb: 40, synonyms: [tostones, maduros] }
  - { name: smoothie mix, icon: 🍓, carb: 11, synonyms: [smoothie blend] }
  - { name: french toast sticks, contains: [wheat, egg, milk, soy], icon: 🍞, carb: 40 }
