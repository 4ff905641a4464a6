title: Basque tuna and potato stew
description: A store-cupboard take on the fishermen's pot of tuna, potatoes and peppers.
aliases: [marmitako]
course: main
servings: 4
readyMinutes: 45
mainIngredient: tuna
tags: [hearty, mild, soup, one_pot]
ingredients:
  - { food: tuna, amount: 300 g, note: drained }
  - { food: potato, amount: 800 g, note: peeled and cut into chunks }
  - { food: bell pepper, amount: 2, note: chopped }
  - { food: tomato, amount: 2, note: grated }
  - { food: onion, amount: 1, note: chopped }
  - { food: garlic, amount: 10 g, display: 2 cloves, note: chopped }
  - { food: paprika, amount: 2 tsp }
  - { food: water, amount: 750 ml }
  - { food: olive oil, amount: 3 tbsp }
  - { food: salt, amount: 1 tsp }
steps:
  - text: Heat the oil in a large pan over a medium heat and soften the onion, peppers and garlic for 8 minutes.
    uses: [olive oil, onion, bell pepper, garlic]
    timer: 8m
  - text: Add the paprika and tomatoes and cook for 3 minutes, until thick.
    uses: [paprika, tomato]
    timer: 3m
  - text: Add the potatoes, water and salt. Simmer, half covered, for 20 minutes, until the potatoes begin to crumble at the edges.
    uses: [potato, water, salt]
    timer: 20m
  - text: Fold in the tuna in large flakes, cover and leave over the lowest heat for 3 minutes, until hot through.
    uses: [tuna]
    timer: 3m
