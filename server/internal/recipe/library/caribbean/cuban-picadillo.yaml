title: Cuban picadillo
description: Savoury mince with salty olives and sweet raisins, over rice.
aliases: [picadillo]
course: main
servings: 4
readyMinutes: 35
mainIngredient: beef mince
tags: [mild, hearty, kid_friendly]
ingredients:
  - { food: beef mince, amount: 500 g }
  - { food: canned tomato, amount: 400 g, display: 1 tin }
  - { food: bell pepper, amount: 1, note: diced }
  - { food: onion, amount: 1, note: chopped }
  - { food: garlic, amount: 20 g, display: 4 cloves, note: chopped }
  - { food: olive, amount: 60 g, note: green and sliced }
  - { food: raisin, amount: 40 g }
  - { food: cumin, amount: 2 tsp }
  - { food: oregano, amount: 2 tsp, note: dried }
  - { food: rice, amount: 300 g }
  - { food: salt, amount: 0.75 tsp }
  - { food: vegetable oil, amount: 1 tbsp }
steps:
  - text: Heat the oil in a wide pan over a medium heat and soften the onion and bell pepper for 5 minutes.
    uses: [vegetable oil, onion, bell pepper]
    timer: 5m
  - text: Raise the heat, add the mince and fry for 6 minutes, until no pink remains. Stir in the garlic, cumin, oregano and salt.
    uses: [beef mince, garlic, cumin, oregano, salt]
    timer: 6m
  - text: Add the tomatoes, olives and raisins and simmer over a low heat for 12 minutes, until thick.
    uses: [canned tomato, olive, raisin]
    timer: 12m
  - text: Meanwhile, boil the rice for 10 to 12 minutes. Drain and spoon the picadillo over it.
    uses: [rice]
    timer: 10m
