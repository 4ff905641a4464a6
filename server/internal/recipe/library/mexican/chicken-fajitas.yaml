title: Chicken fajitas
description: Sizzling strips of chicken with charred peppers and onion, to roll at the table.
aliases: [fajitas]
course: main
servings: 4
readyMinutes: 30
mainIngredient: chicken breast
tags: [mild, kid_friendly]
ingredients:
  - { food: chicken breast, amount: 550 g, note: cut into strips }
  - { food: bell pepper, amount: 3, note: sliced }
  - { food: onion, amount: 1, note: sliced }
  - { food: tortilla, amount: 8 }
  - { food: lime, amount: 1, note: juiced }
  - { food: cumin, amount: 2 tsp }
  - { food: paprika, amount: 1 tbsp }
  - { food: garlic, amount: 10 g, display: 2 cloves, note: grated }
  - { food: vegetable oil, amount: 3 tbsp }
  - { food: salt, amount: 1 tsp }
steps:
  - text: Toss the chicken with the cumin, paprika, garlic, salt, half the lime juice and half the oil.
    uses: [chicken breast, cumin, paprika, garlic, salt, lime, vegetable oil]
  - text: Heat the remaining oil in a large pan over a high heat. Fry the peppers and onion for 6 minutes, until charred but still a little crisp. Tip onto a plate.
    uses: [vegetable oil, bell pepper, onion]
    timer: 6m
  - text: Fry the chicken in one layer over a medium-high heat for 7 to 8 minutes, turning, until browned, white throughout and 75°C inside.
    uses: [chicken breast]
    timer: 7m
  - text: Return the vegetables, add the remaining lime juice and toss until sizzling.
    uses: [lime]
  - text: Warm the tortillas in a dry pan and bring everything to the table to fill and roll.
    uses: [tortilla]
