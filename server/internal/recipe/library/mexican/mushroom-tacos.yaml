title: Garlic mushroom tacos
description: Mushrooms seared with garlic and chilli, finished with lime.
aliases: [tacos de hongos]
course: main
servings: 2
readyMinutes: 15
mainIngredient: mushroom
tags: [spicy, light]
ingredients:
  - { food: mushroom, amount: 400 g, note: sliced }
  - { food: tortilla, amount: 4, note: small }
  - { food: chilli, amount: 1, note: sliced }
  - { food: onion, amount: 0.5, note: sliced }
  - { food: garlic, amount: 15 g, display: 3 cloves, note: chopped }
  - { food: cumin, amount: 1 tsp }
  - { food: lime, amount: 0.5 }
  - { food: vegetable oil, amount: 2 tbsp }
  - { food: salt, amount: 0.5 tsp }
steps:
  - text: Heat the oil in a large pan over a high heat. Fry the mushrooms and onion for 7 minutes, until their liquid has gone and they are well browned.
    uses: [vegetable oil, mushroom, onion]
    timer: 7m
  - text: Meanwhile, warm the tortillas in a dry pan and keep them in a tea towel.
    uses: [tortilla]
  - text: Add the garlic, chilli, cumin and salt to the mushrooms and stir for 1 minute.
    uses: [garlic, chilli, cumin, salt]
    timer: 1m
  - text: Squeeze in the lime and pile into the tortillas.
    uses: [lime, tortilla]
