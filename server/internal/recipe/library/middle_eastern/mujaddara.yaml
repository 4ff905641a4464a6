title: Mujaddara
description: Cumin-scented lentils and rice under a heap of dark, sweet fried onions.
aliases: [mejadra, mujadara, lentils and rice]
course: main
servings: 4
readyMinutes: 55
mainIngredient: lentil
tags: [hearty, mild]
ingredients:
  - { food: lentil, amount: 200 g, note: dried brown or green }
  - { food: rice, amount: 200 g, note: rinsed }
  - { food: onion, amount: 4, note: thinly sliced }
  - { food: cumin, amount: 1 tbsp }
  - { food: water, amount: 450 ml }
  - { food: olive oil, amount: 6 tbsp }
  - { food: salt, amount: 1.5 tsp }
  - { food: black pepper, amount: 0.5 tsp }
steps:
  - text: Boil the lentils for 15 minutes, until almost tender. Drain.
    uses: [lentil]
    timer: 15m
  - text: Meanwhile, fry the onions in the oil in a wide, lidded pan over a medium-high heat for 20 minutes, stirring often, until dark brown. Lift half on to kitchen paper to crisp.
    uses: [onion, olive oil]
    timer: 20m
  - text: Stir the cumin, rice, salt and black pepper into the pan. Add the lentils and water and bring to the boil.
    uses: [cumin, rice, salt, black pepper, water]
  - text: Cover and cook over the lowest heat for 15 minutes, until the liquid is absorbed.
    timer: 15m
  - text: Rest, still covered, for 5 minutes. Fluff with a fork and top with the crisp onions.
    timer: 5m
