title: Pork-stuffed tomatoes
description: Tomatoes packed with peppery pork and braised in their own juice.
aliases: [ca chua nhoi thit]
course: main
servings: 2
readyMinutes: 35
mainIngredient: pork mince
tags: [mild, kid_friendly, one_pot]
ingredients:
  - { food: tomato, amount: 4, note: large and firm }
  - { food: pork mince, amount: 250 g }
  - { food: onion, amount: 0.5, note: finely chopped }
  - { food: garlic, amount: 10 g, display: 2 cloves, note: chopped }
  - { food: soy sauce, amount: 2 tbsp }
  - { food: sugar, amount: 1 tsp }
  - { food: water, amount: 80 ml }
  - { food: black pepper, amount: 0.5 tsp }
  - { food: vegetable oil, amount: 1 tbsp }
steps:
  - text: Halve the tomatoes through their middles and scoop out the pulp. Chop it and keep it.
    uses: [tomato]
  - text: Mix the pork, onion, black pepper and half the soy sauce, and press firmly into the shells.
    uses: [pork mince, onion, black pepper, soy sauce]
  - text: Heat the oil in a lidded frying pan over a medium heat. Fry the tomatoes meat side down for 5 minutes, until browned, then turn them.
    uses: [vegetable oil, tomato]
    timer: 5m
  - text: Add the pulp, garlic, sugar, water and remaining soy sauce. Cover and simmer for 12 minutes, until the filling is firm with no pink in the centre.
    uses: [garlic, sugar, water, soy sauce]
    timer: 12m
  - text: Spoon the sauce over to serve.
