title: Zaalouk with warm bread
description: Aubergine and tomato cooked down to a soft, garlicky spread for scooping.
aliases: [zalouk, moroccan aubergine salad]
course: main
servings: 2
readyMinutes: 40
mainIngredient: aubergine
tags: [light, mild, one_pot]
ingredients:
  - { food: aubergine, amount: 2, note: half peeled and diced }
  - { food: tomato, amount: 4, note: chopped }
  - { food: garlic, amount: 20 g, display: 4 cloves, note: crushed }
  - { food: cumin, amount: 2 tsp }
  - { food: paprika, amount: 2 tsp }
  - { food: vinegar, amount: 2 tsp }
  - { food: bread, amount: 140 g, display: 4 slices }
  - { food: water, amount: 80 ml }
  - { food: olive oil, amount: 4 tbsp }
  - { food: salt, amount: 0.75 tsp }
steps:
  - text: Put the aubergines, tomatoes, garlic, cumin, paprika, salt, water and most of the oil in a wide pan.
    uses: [aubergine, tomato, garlic, cumin, paprika, salt, water, olive oil]
  - text: Cover and cook over a medium heat for 20 minutes, stirring now and then, until completely soft.
    timer: 20m
  - text: Uncover, crush with a fork and fry for 8 minutes, stirring, until thick and glossy. Stir in the vinegar.
    uses: [vinegar]
    timer: 8m
  - text: Toast the bread. Spread the zaalouk on a plate, pour on the remaining oil and scoop it up warm.
    uses: [bread, olive oil]
