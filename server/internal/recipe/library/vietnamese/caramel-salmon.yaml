title: Vietnamese caramel salmon
description: Salmon braised in a dark, salty-sweet caramel with lots of black pepper.
aliases: [ca kho to, clay pot fish]
course: main
servings: 2
readyMinutes: 25
mainIngredient: salmon
tags: [mild]
ingredients:
  - { food: salmon, amount: 280 g, display: 2 fillets, note: halved }
  - { food: rice, amount: 150 g }
  - { food: sugar, amount: 2 tbsp }
  - { food: fish sauce, amount: 2 tbsp }
  - { food: garlic, amount: 15 g, display: 3 cloves, note: sliced }
  - { food: onion, amount: 0.5, note: thinly sliced }
  - { food: water, amount: 150 ml }
  - { food: black pepper, amount: 0.75 tsp, note: coarsely ground }
  - { food: vegetable oil, amount: 1 tbsp }
steps:
  - text: Boil the rice for 10 to 12 minutes, then drain and keep covered.
    uses: [rice]
    timer: 10m
  - text: Meanwhile, heat the oil and sugar in a small frying pan over a medium heat for 3 minutes, until a deep reddish brown.
    uses: [vegetable oil, sugar]
    timer: 3m
  - text: Stir in the onion and garlic, then add the water and fish sauce, which will spit. Stir until the caramel dissolves.
    uses: [onion, garlic, water, fish sauce]
  - text: Add the salmon and simmer for 9 minutes, turning once, until it flakes and the sauce is syrupy.
    uses: [salmon]
    timer: 9m
  - text: Sprinkle with the black pepper and serve with the rice.
    uses: [black pepper, rice]
