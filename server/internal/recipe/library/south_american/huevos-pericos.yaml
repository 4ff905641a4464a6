title: Huevos pericos
description: Colombia's red-and-green scrambled eggs with tomato and spring onion.
aliases: [perico, colombian scrambled eggs]
course: breakfast
servings: 2
readyMinutes: 10
mainIngredient: egg
tags: [light, mild, one_pot, kid_friendly]
ingredients:
  - { food: egg, amount: 4 }
  - { food: tomato, amount: 2, note: finely diced }
  - { food: spring onion, amount: 3, note: sliced }
  - { food: butter, amount: 20 g }
  - { food: salt, amount: 0.5 tsp }
steps:
  - text: Melt the butter in a frying pan over a medium heat.
    uses: [butter]
  - text: Cook the spring onions and tomatoes for 4 minutes, until soft and no longer watery.
    uses: [spring onion, tomato]
    timer: 4m
  - text: Beat the eggs with the salt, pour them in and let them begin to set around the edge.
    uses: [egg, salt]
  - text: Fold gently over a low heat for 2 minutes, until just set, and serve at once.
    timer: 2m
