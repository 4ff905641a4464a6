title: Chicken tagine with lemon and olives
description: Golden chicken braised in a melting onion sauce with ginger, lemon and green olives.
aliases: [tagine, tajine, djaj mqualli, moroccan chicken]
course: main
servings: 4
readyMinutes: 70
mainIngredient: chicken thigh
tags: [mild, one_pot]
ingredients:
  - { food: chicken thigh, amount: 900 g, note: on the bone }
  - { food: onion, amount: 2, note: finely chopped }
  - { food: garlic, amount: 20 g, display: 4 cloves, note: crushed }
  - { food: lemon, amount: 1 }
  - { food: olive, amount: 100 g, note: green }
  - { food: ginger, amount: 15 g, note: grated }
  - { food: turmeric, amount: 1 tsp }
  - { food: cumin, amount: 1 tsp }
  - { food: water, amount: 250 ml }
  - { food: olive oil, amount: 3 tbsp }
  - { food: salt, amount: 1 tsp }
steps:
  - text: Rub the chicken with the garlic, ginger, turmeric, cumin and salt.
    uses: [chicken thigh, garlic, ginger, turmeric, cumin, salt]
  - text: Heat the oil in a heavy, lidded pan over a medium heat and brown the chicken for 8 minutes. Lift out.
    uses: [olive oil]
    timer: 8m
  - text: Soften the onions in the same pan for 7 minutes. Thinly slice half the lemon.
    uses: [onion, lemon]
    timer: 7m
  - text: Return the chicken with the lemon slices and water. Cover and simmer over a low heat for 35 minutes, until it pulls from the bone and the juices run clear.
    uses: [water]
    timer: 35m
  - text: Add the olives and bubble uncovered for 8 minutes, until the sauce is thick. Sharpen with the juice of the remaining lemon.
    uses: [olive, lemon]
    timer: 8m
