title: Courgette frittata
description: A thick, golden round of eggs and sweet fried courgette, good warm or cold.
aliases: [frittata, zucchini frittata]
course: main
servings: 3
readyMinutes: 30
mainIngredient: courgette
tags: [light, mild, one_pot]
ingredients:
  - { food: courgette, amount: 2, note: thinly sliced }
  - { food: egg, amount: 6 }
  - { food: onion, amount: 0.5, note: thinly sliced }
  - { food: cheese, amount: 50 g, note: grated }
  - { food: olive oil, amount: 2 tbsp }
  - { food: salt, amount: 0.5 tsp }
  - { food: black pepper, amount: 0.25 tsp }
steps:
  - text: Heat the oil in a 24 cm ovenproof frying pan over a medium-high heat. Fry the courgettes and onion for 10 minutes, until golden and dry.
    uses: [olive oil, courgette, onion]
    timer: 10m
  - text: Beat the eggs with the salt, pepper and half the cheese. Heat the grill to high.
    uses: [egg, salt, black pepper, cheese]
  - text: Pour in the eggs, lower the heat and cook for 6 minutes, until set at the edges and underneath.
    uses: [egg]
    timer: 6m
  - text: Scatter with the remaining cheese and grill for 3 minutes, until puffed and firm in the centre. Mind the hot handle, and cut into wedges.
    uses: [cheese]
    timer: 3m
