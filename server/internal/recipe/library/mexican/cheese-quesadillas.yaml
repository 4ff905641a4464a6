title: Cheese quesadillas
description: Crisp folded tortillas with melted cheese and sweet fried onion.
aliases: [quesadilla]
course: main
servings: 2
readyMinutes: 15
mainIngredient: cheese
tags: [mild, kid_friendly, one_pot]
ingredients:
  - { food: tortilla, amount: 4 }
  - { food: cheese, amount: 160 g, note: grated }
  - { food: onion, amount: 0.5, note: thinly sliced }
  - { food: cumin, amount: 0.5 tsp }
  - { food: vegetable oil, amount: 2 tsp }
steps:
  - text: Fry the onion and cumin in the oil in a large pan over a medium-high heat for 3 minutes, until golden at the edges.
    uses: [onion, cumin, vegetable oil]
    timer: 3m
  - text: Scatter the onion and cheese over one half of each tortilla and fold them shut.
    uses: [onion, cheese, tortilla]
  - text: Wipe the pan and lower the heat to medium. Cook two at a time for 4 minutes, turning once, until crisp and melted inside.
    timer: 4m
  - text: Repeat with the rest, then cut into wedges.
