title: Pinchos morunos
description: Andalusian pork skewers rubbed with cumin, paprika and chilli.
aliases: [pinchitos, moorish pork skewers]
course: main
servings: 4
readyMinutes: 50
mainIngredient: pork chop
tags: [spicy, light]
ingredients:
  - { food: pork chop, amount: 600 g, note: boneless and cut into 2 cm cubes }
  - { food: garlic, amount: 15 g, display: 3 cloves, note: crushed }
  - { food: paprika, amount: 1 tbsp }
  - { food: cumin, amount: 2 tsp }
  - { food: chilli flake, amount: 1 tsp }
  - { food: lemon, amount: 1 }
  - { food: olive oil, amount: 3 tbsp }
  - { food: salt, amount: 1 tsp }
steps:
  - text: Stir the garlic, paprika, cumin, chilli flakes, oil and salt with the juice of half the lemon.
    uses: [garlic, paprika, cumin, chilli flake, olive oil, salt, lemon]
  - text: Rub the paste into the pork and marinate in the fridge for 30 minutes. Soak wooden skewers meanwhile.
    uses: [pork chop]
    timer: 30m
  - text: Thread on to skewers and set a griddle or heavy frying pan over a medium-high heat.
  - text: Cook for 8 to 10 minutes, turning often, until charred outside and no longer pink within. Squeeze the rest of the lemon over.
    uses: [lemon]
    timer: 8m
