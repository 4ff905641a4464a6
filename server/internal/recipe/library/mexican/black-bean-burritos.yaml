title: Black bean burritos
description: Big toasted parcels of smoky beans, rice, avocado and tomato.
aliases: [burrito, bean burrito]
course: main
servings: 4
readyMinutes: 30
mainIngredient: black bean
tags: [hearty, mild, kid_friendly]
ingredients:
  - { food: black bean, amount: 480 g, display: 2 tins, note: drained }
  - { food: tortilla, amount: 4, note: large }
  - { food: rice, amount: 140 g }
  - { food: avocado, amount: 1, note: sliced }
  - { food: tomato, amount: 2, note: diced }
  - { food: onion, amount: 1, note: chopped }
  - { food: cumin, amount: 2 tsp }
  - { food: paprika, amount: 2 tsp }
  - { food: water, amount: 120 ml }
  - { food: vegetable oil, amount: 2 tbsp }
  - { food: salt, amount: 1 tsp }
steps:
  - text: Boil the rice in plenty of water for 10 to 12 minutes, until tender. Drain.
    uses: [rice]
    timer: 10m
  - text: Meanwhile, fry the onion in the oil over a medium heat for 6 minutes, until golden.
    uses: [onion, vegetable oil]
    timer: 6m
  - text: Add the cumin, paprika, beans, water and salt. Simmer for 5 minutes, crushing half the beans, until thick.
    uses: [cumin, paprika, black bean, water, salt]
    timer: 5m
  - text: Warm the tortillas so that they bend. Pile the rice, beans, avocado and tomatoes down the middle, fold in the sides and roll tightly.
    uses: [tortilla, rice, black bean, avocado, tomato]
  - text: Toast in a dry pan over a medium heat for 2 minutes, seam side down first, until sealed and golden.
    timer: 2m
