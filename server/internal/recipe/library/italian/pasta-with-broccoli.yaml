title: Pasta with broccoli and garlic
description: Broccoli cooked soft and crushed with garlic and oil into its own sauce.
aliases: [orecchiette ai broccoli, broccoli pasta]
course: main
servings: 2
readyMinutes: 25
mainIngredient: broccoli
tags: [mild, kid_friendly]
ingredients:
  - { food: broccoli, amount: 400 g, note: in small florets with the stalk diced }
  - { food: pasta, amount: 200 g }
  - { food: garlic, amount: 20 g, display: 4 cloves, note: sliced }
  - { food: olive oil, amount: 4 tbsp }
  - { food: salt, amount: 1 tsp }
  - { food: black pepper, amount: 0.5 tsp }
steps:
  - text: Boil the broccoli in a large pan of water with the salt for 5 minutes, until soft. Lift it out with a slotted spoon.
    uses: [broccoli, salt]
    timer: 5m
  - text: Boil the pasta in the same water for 10 minutes, until just tender.
    uses: [pasta]
    timer: 10m
  - text: Meanwhile, sizzle the garlic in the oil over a medium heat until pale gold. Add the broccoli and a ladle of the cooking water and cook for 6 minutes, crushing it to a rough sauce.
    uses: [garlic, olive oil, broccoli]
    timer: 6m
  - text: Drain the pasta, keeping a little water, and toss it with the sauce and pepper. Loosen with the water if it looks dry.
    uses: [pasta, black pepper]
