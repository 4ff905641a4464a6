title: Vegetable pulao
description: Fluffy spiced rice steamed with carrots, green beans and peas.
aliases: [pilau rice, vegetable pilau]
course: main
servings: 3
readyMinutes: 40
mainIngredient: rice
tags: [mild, kid_friendly, one_pot]
ingredients:
  - { food: carrot, amount: 2, note: diced }
  - { food: green bean, amount: 120 g, note: cut into short lengths }
  - { food: pea, amount: 120 g }
  - { food: rice, amount: 250 g, note: basmati }
  - { food: onion, amount: 1, note: sliced }
  - { food: cumin, amount: 2 tsp }
  - { food: garam masala, amount: 2 tsp }
  - { food: water, amount: 450 ml }
  - { food: salt, amount: 1 tsp }
  - { food: vegetable oil, amount: 3 tbsp }
steps:
  - text: Rinse the rice until the water runs clear, then leave it to drain.
    uses: [rice]
  - text: Heat the oil in a heavy pan over a medium heat and fry the onion for 7 minutes, until golden.
    uses: [vegetable oil, onion]
    timer: 7m
  - text: Add the cumin, garam masala, carrots and green beans and stir for 2 minutes.
    uses: [cumin, garam masala, carrot, green bean]
    timer: 2m
  - text: Stir in the rice, peas, salt and water. Bring to the boil, cover tightly and cook over the lowest heat for 12 minutes.
    uses: [rice, pea, salt, water]
    timer: 12m
  - text: Leave off the heat, still covered, for 5 minutes, then fluff with a fork.
    timer: 5m
