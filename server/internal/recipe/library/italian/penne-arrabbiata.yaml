title: Penne all'arrabbiata
description: Pasta in a fierce Roman sauce of tomato, garlic and chilli.
aliases: [arrabbiata, spicy tomato pasta]
course: main
servings: 2
readyMinutes: 25
mainIngredient: canned tomato
tags: [spicy]
ingredients:
  - { food: penne, amount: 200 g }
  - { food: canned tomato, amount: 400 g, display: 1 tin }
  - { food: garlic, amount: 15 g, display: 3 cloves, note: sliced }
  - { food: chilli flake, amount: 1 tsp }
  - { food: olive oil, amount: 3 tbsp }
  - { food: salt, amount: 1.25 tsp }
steps:
  - text: Warm the oil, garlic and chilli flakes in a frying pan over a medium heat for 2 minutes, until the garlic is just golden.
    uses: [olive oil, garlic, chilli flake]
    timer: 2m
  - text: Add the tomatoes and a good pinch of the salt. Simmer for 15 minutes, crushing them with a spoon, until thick.
    uses: [canned tomato, salt]
    timer: 15m
  - text: Meanwhile, boil the penne with the remaining salt for 10 minutes, until just tender. Save a cup of the water and drain.
    uses: [penne, salt]
    timer: 10m
  - text: Toss the penne in the sauce over the heat, adding a splash of the water so that it coats every piece.
    uses: [penne]
