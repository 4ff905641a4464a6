title: Lecsó
description: Hungary's summer stew of peppers, tomatoes and onions, red with paprika.
aliases: [lecso, lecho, hungarian pepper stew]
course: main
servings: 3
readyMinutes: 40
mainIngredient: bell pepper
tags: [light, mild, one_pot]
ingredients:
  - { food: bell pepper, amount: 5, note: in wide strips }
  - { food: tomato, amount: 4, note: chopped }
  - { food: onion, amount: 2, note: sliced }
  - { food: garlic, amount: 10 g, display: 2 cloves, note: sliced }
  - { food: paprika, amount: 1 tbsp, note: sweet }
  - { food: vegetable oil, amount: 4 tbsp }
  - { food: salt, amount: 1 tsp }
steps:
  - text: Cook the onions in the oil in a wide, lidded pan over a medium heat for 7 minutes, until pale gold.
    uses: [onion, vegetable oil]
    timer: 7m
  - text: Off the heat, stir in the garlic and paprika.
    uses: [garlic, paprika]
  - text: Add the peppers and salt, cover and cook over a medium-low heat for 10 minutes, until they begin to slump.
    uses: [bell pepper, salt]
    timer: 10m
  - text: Add the tomatoes and simmer uncovered for 12 minutes, until saucy but with the peppers still in pieces.
    uses: [tomato]
    timer: 12m
