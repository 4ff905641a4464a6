title: Chicken tinga
description: Shredded chicken and soft onions in a smoky chipotle sauce.
aliases: [tinga de pollo, chipotle chicken]
course: main
servings: 4
readyMinutes: 45
mainIngredient: chicken thigh
tags: [spicy, one_pot]
ingredients:
  - { food: chicken thigh, amount: 700 g, note: boneless and skinless }
  - { food: canned tomato, amount: 400 g, display: 1 tin }
  - { food: chipotle paste, amount: 2 tbsp }
  - { food: onion, amount: 2, note: thinly sliced }
  - { food: garlic, amount: 15 g, display: 3 cloves, note: chopped }
  - { food: oregano, amount: 1 tsp }
  - { food: water, amount: 120 ml }
  - { food: vegetable oil, amount: 2 tbsp }
  - { food: salt, amount: 1 tsp }
steps:
  - text: Heat the oil in a wide pan over a medium heat and cook the onions for 8 minutes, until soft and golden.
    uses: [vegetable oil, onion]
    timer: 8m
  - text: Stir in the garlic, chipotle paste and oregano, then the tomatoes, water and salt.
    uses: [garlic, chipotle paste, oregano, canned tomato, water, salt]
  - text: Add the chicken, cover and simmer for 22 to 25 minutes, until tender, with no pink and at least 75°C inside.
    uses: [chicken thigh]
    timer: 22m
  - text: Shred the chicken with two forks, return it to the pan and simmer uncovered for 5 minutes, until the sauce clings.
    uses: [chicken thigh]
    timer: 5m
