title: Spaghetti bolognese
description: Beef simmered with tomato and carrot until rich, tossed through spaghetti.
aliases: [spag bol, ragu, pasta with meat sauce]
course: main
servings: 4
readyMinutes: 55
mainIngredient: beef mince
tags: [hearty, mild, kid_friendly]
ingredients:
  - { food: beef mince, amount: 500 g }
  - { food: spaghetti, amount: 360 g }
  - { food: canned tomato, amount: 800 g, display: 2 tins }
  - { food: onion, amount: 1, note: finely chopped }
  - { food: carrot, amount: 1, note: finely chopped }
  - { food: garlic, amount: 10 g, display: 2 cloves, note: chopped }
  - { food: oregano, amount: 1 tsp }
  - { food: parmesan, amount: 30 g, note: grated }
  - { food: olive oil, amount: 2 tbsp }
  - { food: salt, amount: 1.5 tsp }
steps:
  - text: Warm the oil in a wide pan over a medium heat. Cook the onion and carrot for 7 minutes, until soft.
    uses: [olive oil, onion, carrot]
    timer: 7m
  - text: Turn the heat up, add the mince and fry for 7 minutes, breaking it up, until browned with no pink left.
    uses: [beef mince]
    timer: 7m
  - text: Stir in the garlic, oregano, tomatoes and half the salt. Simmer on a low heat, partly covered, for 30 minutes, until thick.
    uses: [garlic, oregano, canned tomato, salt]
    timer: 30m
  - text: While the sauce finishes, boil the spaghetti with the remaining salt for 9 to 10 minutes, until just tender. Save a cup of the water and drain.
    uses: [spaghetti, salt]
    timer: 9m
  - text: Toss the spaghetti with the sauce, loosening it with a splash of that water, and top with the parmesan.
    uses: [spaghetti, parmesan]
