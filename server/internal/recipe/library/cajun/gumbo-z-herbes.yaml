title: Gumbo z'herbes
description: The meatless Lenten gumbo, thick with slow-cooked greens.
aliases: [green gumbo, vegan gumbo]
course: main
servings: 4
readyMinutes: 65
mainIngredient: spinach
tags: [soup, spicy]
ingredients:
  - { food: spinach, amount: 400 g, note: chopped }
  - { food: cabbage, amount: 300 g, note: shredded }
  - { food: onion, amount: 1, note: chopped }
  - { food: garlic, amount: 20 g, display: 4 cloves, note: chopped }
  - { food: flour, amount: 50 g }
  - { food: paprika, amount: 1 tbsp }
  - { food: cayenne pepper, amount: 0.5 tsp }
  - { food: rice, amount: 240 g }
  - { food: vegetable stock, amount: 1100 ml }
  - { food: vegetable oil, amount: 4 tbsp }
  - { food: salt, amount: 0.5 tsp }
steps:
  - text: Stir the oil and flour in a heavy pan over a medium heat for 12 to 15 minutes, without stopping, until a deep, nutty brown. It is very hot, so avoid splashes.
    uses: [vegetable oil, flour]
    timer: 12m
  - text: Add the onion and cabbage and stir for 5 minutes, until wilted.
    uses: [onion, cabbage]
    timer: 5m
  - text: Add the garlic, paprika, cayenne and salt, then gradually stir in the stock.
    uses: [garlic, paprika, cayenne pepper, salt, vegetable stock]
  - text: Stir in the spinach and simmer, partly covered, for 30 minutes, until the greens are very soft.
    uses: [spinach]
    timer: 30m
  - text: Meanwhile, boil the rice for 10 to 12 minutes, until tender. Drain and serve a scoop in each bowl of gumbo.
    uses: [rice]
    timer: 10m
