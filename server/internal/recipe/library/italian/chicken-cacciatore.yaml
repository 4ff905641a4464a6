title: Chicken cacciatore
description: Thighs braised with tomato and peppers until they fall from the bone.
aliases: [pollo alla cacciatora, hunter's chicken]
course: main
servings: 4
readyMinutes: 60
mainIngredient: chicken thigh
tags: [hearty, mild, one_pot]
ingredients:
  - { food: chicken thigh, amount: 900 g, note: bone in }
  - { food: canned tomato, amount: 400 g, display: 1 tin }
  - { food: bell pepper, amount: 2, note: sliced }
  - { food: onion, amount: 1, note: sliced }
  - { food: garlic, amount: 15 g, display: 3 cloves, note: sliced }
  - { food: oregano, amount: 2 tsp }
  - { food: vinegar, amount: 1 tbsp }
  - { food: water, amount: 100 ml }
  - { food: olive oil, amount: 1 tbsp }
  - { food: salt, amount: 1 tsp }
steps:
  - text: Season the chicken with the salt. Fry in the oil in a wide pan over a medium-high heat for 10 minutes, mostly skin side down, until deep golden. Lift out.
    uses: [chicken thigh, salt, olive oil]
    timer: 10m
  - text: Pour off most of the fat. Cook the onion and peppers over a medium heat for 6 minutes, until soft.
    uses: [onion, bell pepper]
    timer: 6m
  - text: Stir in the garlic, oregano and vinegar, then the tomatoes and water, scraping the base of the pan.
    uses: [garlic, oregano, vinegar, canned tomato, water]
  - text: Return the chicken, skin side up. Simmer, partly covered, for 30 to 35 minutes, until the sauce is thick and the meat is at least 75°C, with no pink at the bone.
    uses: [chicken thigh]
    timer: 30m
