title: Egg bhurji
description: Street-stall scrambled eggs with onion, tomato and green chilli.
aliases: [anda bhurji, masala scrambled eggs]
course: main
servings: 2
readyMinutes: 15
mainIngredient: egg
tags: [spicy, light, one_pot]
ingredients:
  - { food: egg, amount: 5 }
  - { food: onion, amount: 1, note: finely chopped }
  - { food: tomato, amount: 2, note: chopped }
  - { food: chilli, amount: 1, note: finely chopped }
  - { food: cumin, amount: 1 tsp }
  - { food: butter, amount: 25 g }
  - { food: salt, amount: 0.5 tsp }
steps:
  - text: Melt the butter in a frying pan over a medium-high heat. Fry the onion, chilli and cumin for 4 minutes, until the onion is golden at the edges.
    uses: [butter, onion, chilli, cumin]
    timer: 4m
  - text: Add the tomatoes and cook for 3 minutes, until pulpy.
    uses: [tomato]
    timer: 3m
  - text: Meanwhile, beat the eggs with the salt.
    uses: [egg, salt]
  - text: Turn the heat to medium, pour in the eggs and stir briskly for 2 minutes, until set in small, moist curds.
    uses: [egg]
    timer: 2m
