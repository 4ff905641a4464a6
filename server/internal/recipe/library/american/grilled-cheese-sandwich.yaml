title: Grilled cheese sandwich
description: Buttery, crisp bread around a molten middle.
aliases: [cheese toastie, toasted cheese sandwich]
course: main
servings: 2
readyMinutes: 12
mainIngredient: cheese
tags: [mild, kid_friendly, one_pot]
ingredients:
  - { food: bread, amount: 160 g, display: 4 slices }
  - { food: cheese, amount: 130 g, note: grated }
  - { food: butter, amount: 25 g, note: soft }
  - { food: black pepper, amount: 0.25 tsp }
steps:
  - text: Spread the butter over one side of each slice of bread, right to the edges.
    uses: [butter, bread]
  - text: Lay half the slices, buttered side down, in a cold frying pan. Pile on the cheese, add the pepper and top with the other slices, buttered side up.
    uses: [cheese, black pepper]
  - text: Cook over a medium-low heat for 4 minutes, pressing with a spatula, until golden underneath.
    timer: 4m
  - text: Turn carefully and cook for 3 minutes, until the second side is crisp and the cheese oozes. Cut in half to serve.
    timer: 3m
