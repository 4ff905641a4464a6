title: Falafel with tahini sauce
description: Crisp, herb-green chickpea patties, made from tins so that there is no overnight soak.
aliases: [felafel]
course: main
servings: 4
readyMinutes: 55
mainIngredient: chickpea
tags: [mild]
ingredients:
  - { food: chickpea, amount: 480 g, display: 2 tins, note: drained }
  - { food: onion, amount: 0.5, note: chopped }
  - { food: garlic, amount: 15 g, display: 3 cloves }
  - { food: parsley, amount: 30 g }
  - { food: cumin, amount: 2 tsp }
  - { food: flour, amount: 50 g }
  - { food: tahini, amount: 4 tbsp }
  - { food: lemon, amount: 1 }
  - { food: water, amount: 4 tbsp }
  - { food: vegetable oil, amount: 120 ml, note: for frying }
  - { food: salt, amount: 1 tsp }
steps:
  - text: Dry the chickpeas very well in a cloth. Pulse in a food processor with the onion, garlic, parsley, cumin and salt until coarse and sandy, not smooth.
    uses: [chickpea, onion, garlic, parsley, cumin, salt]
  - text: Stir in the flour, press firmly into patties about 5 cm across and chill for 20 minutes.
    uses: [flour]
    timer: 20m
  - text: Whisk the tahini with the juice of the lemon and the water. It will stiffen first, then turn smooth and pourable.
    uses: [tahini, lemon, water]
  - text: Heat the oil in a frying pan over a medium-high heat until a crumb sizzles at once. Fry the patties in batches for 3 minutes a side, turning only once, until deep brown.
    uses: [vegetable oil]
    timer: 3m
  - text: Drain on kitchen paper and serve hot, with the sauce.
