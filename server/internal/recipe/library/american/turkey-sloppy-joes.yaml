title: Turkey sloppy joes
description: Sweet and tangy turkey mince spilling out of soft buns.
aliases: [sloppy joe]
course: main
servings: 4
readyMinutes: 30
mainIngredient: turkey mince
tags: [kid_friendly, mild, one_pot]
ingredients:
  - { food: turkey mince, amount: 500 g }
  - { food: burger bun, amount: 4, note: split }
  - { food: ketchup, amount: 120 g }
  - { food: onion, amount: 1, note: finely chopped }
  - { food: paprika, amount: 2 tsp }
  - { food: vinegar, amount: 1 tbsp }
  - { food: water, amount: 150 ml }
  - { food: vegetable oil, amount: 1 tbsp }
  - { food: salt, amount: 0.5 tsp }
steps:
  - text: Heat the oil in a frying pan over a medium-high heat and fry the onion for 3 minutes, until softening.
    uses: [vegetable oil, onion]
    timer: 3m
  - text: Add the turkey, paprika and salt. Fry for 6 minutes, breaking it up, until no pink remains.
    uses: [turkey mince, paprika, salt]
    timer: 6m
  - text: Stir in the ketchup, vinegar and water. Simmer on a medium-low heat for 10 minutes, until thick enough to mound on a spoon.
    uses: [ketchup, vinegar, water]
    timer: 10m
  - text: Toast the buns under a hot grill and fill them generously.
    uses: [burger bun]
