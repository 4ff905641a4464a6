title: Patatas bravas
description: Crunchy roast potato chunks under a smoky, fiery red sauce.
aliases: [bravas]
course: main
servings: 2
readyMinutes: 50
mainIngredient: potato
tags: [spicy]
ingredients:
  - { food: potato, amount: 750 g, note: in 3 cm chunks }
  - { food: canned tomato, amount: 200 g, display: 0.5 tin }
  - { food: onion, amount: 0.5, note: finely chopped }
  - { food: garlic, amount: 10 g, display: 2 cloves, note: crushed }
  - { food: paprika, amount: 2 tsp, note: smoked if possible }
  - { food: chilli flake, amount: 1 tsp }
  - { food: vinegar, amount: 2 tsp }
  - { food: olive oil, amount: 4 tbsp }
  - { food: salt, amount: 1 tsp }
steps:
  - text: Heat the oven to 220°C (200°C fan). Boil the potatoes for 5 minutes, drain and shake to roughen the edges.
    uses: [potato]
    timer: 5m
  - text: Toss on a tray with most of the oil and salt. Roast for 30 to 35 minutes, turning once, until crisp and deep gold.
    uses: [olive oil, salt]
    timer: 30m
  - text: Meanwhile, soften the onion and garlic in the remaining oil over a medium heat for 5 minutes.
    uses: [onion, garlic, olive oil]
    timer: 5m
  - text: Stir in the paprika and chilli flakes, then the tomatoes, vinegar and remaining salt. Simmer for 8 minutes and blend or mash until smooth.
    uses: [paprika, chilli flake, canned tomato, vinegar, salt]
    timer: 8m
  - text: Spoon the sauce over the potatoes at the last moment, so that they stay crisp.
