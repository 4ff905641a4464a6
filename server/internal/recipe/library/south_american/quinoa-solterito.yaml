title: Quinoa solterito
description: Arequipa's bright chopped salad of sweetcorn, tomato and chilli, with quinoa and avocado.
aliases: [solterito, peruvian quinoa salad]
course: main
servings: 3
readyMinutes: 30
mainIngredient: quinoa
tags: [salad, light, spicy]
ingredients:
  - { food: quinoa, amount: 150 g }
  - { food: sweetcorn, amount: 160 g }
  - { food: tomato, amount: 3, note: diced }
  - { food: avocado, amount: 1, note: diced }
  - { food: onion, amount: 0.5, note: finely diced }
  - { food: chilli, amount: 1, note: finely chopped }
  - { food: lime, amount: 2 }
  - { food: olive oil, amount: 3 tbsp }
  - { food: salt, amount: 0.75 tsp }
steps:
  - text: Rinse the quinoa well and boil for 12 minutes, until the grains show their little tails.
    uses: [quinoa]
    timer: 12m
  - text: Add the sweetcorn and cook for 2 minutes more. Drain in a sieve, rinse cold and shake dry.
    uses: [sweetcorn]
    timer: 2m
  - text: Meanwhile, steep the onion and chilli in the juice of the limes with the salt.
    uses: [onion, chilli, lime, salt]
  - text: Toss everything with the tomatoes and oil, and fold in the avocado last.
    uses: [tomato, olive oil, avocado]
