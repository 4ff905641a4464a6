title: Spanakorizo
description: Soft, lemony rice with a whole heap of spinach folded through it.
aliases: [greek spinach rice]
course: main
servings: 3
readyMinutes: 35
mainIngredient: spinach
tags: [light, mild, one_pot]
ingredients:
  - { food: spinach, amount: 450 g, note: roughly chopped }
  - { food: rice, amount: 200 g }
  - { food: onion, amount: 1, note: finely chopped }
  - { food: garlic, amount: 10 g, display: 2 cloves, note: chopped }
  - { food: lemon, amount: 1 }
  - { food: olive oil, amount: 5 tbsp }
  - { food: water, amount: 550 ml }
  - { food: salt, amount: 1 tsp }
  - { food: black pepper, amount: 0.5 tsp }
steps:
  - text: Warm most of the oil in a large pan over a medium heat and soften the onion and garlic for 5 minutes.
    uses: [olive oil, onion, garlic]
    timer: 5m
  - text: Add the spinach in handfuls and stir for 2 minutes, until it collapses.
    uses: [spinach]
    timer: 2m
  - text: Stir in the rice, water, salt and black pepper. Bring to the boil, cover and cook over a low heat for 16 to 18 minutes, stirring once, until tender and still moist.
    uses: [rice, water, salt, black pepper]
    timer: 16m
  - text: Off the heat, stir in the juice of the lemon, cover and rest for 5 minutes. Finish with the remaining oil.
    uses: [lemon, olive oil]
    timer: 5m
