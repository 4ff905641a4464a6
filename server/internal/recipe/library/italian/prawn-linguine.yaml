title: Prawn linguine
description: Garlicky prawns and fresh tomato, tangled through linguine.
aliases: [linguine ai gamberi, shrimp pasta]
course: main
servings: 2
readyMinutes: 20
mainIngredient: prawn
tags: [mild]
ingredients:
  - { food: prawn, amount: 220 g, note: raw and peeled }
  - { food: linguine, amount: 200 g }
  - { food: tomato, amount: 250 g, note: chopped }
  - { food: garlic, amount: 15 g, display: 3 cloves, note: sliced }
  - { food: olive oil, amount: 3 tbsp }
  - { food: salt, amount: 1 tsp }
  - { food: black pepper, amount: 0.25 tsp }
steps:
  - text: Boil the linguine in plenty of water with most of the salt for 9 minutes, until just tender. Save a cup of the water and drain.
    uses: [linguine, salt]
    timer: 9m
  - text: Meanwhile, sizzle the garlic in the oil over a medium heat until pale gold. Add the tomatoes and remaining salt and cook for 5 minutes, until they collapse.
    uses: [garlic, olive oil, tomato, salt]
    timer: 5m
  - text: Add the prawns and cook for 3 minutes, turning, until pink and opaque throughout.
    uses: [prawn]
    timer: 3m
  - text: Toss in the linguine with the pepper and a splash of the saved water, until glossy.
    uses: [linguine, black pepper]
