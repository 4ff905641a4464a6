title: Smoked salmon and scrambled eggs
description: Slowly stirred, creamy eggs with ribbons of smoked salmon.
aliases: [scrambled eggs]
course: main
servings: 2
readyMinutes: 10
mainIngredient: egg
tags: [light, mild, one_pot]
ingredients:
  - { food: egg, amount: 5 }
  - { food: smoked salmon, amount: 100 g, note: torn into ribbons }
  - { food: butter, amount: 25 g }
  - { food: black pepper, amount: 0.25 tsp }
steps:
  - text: Beat the eggs with a fork until evenly yellow.
    uses: [egg]
  - text: Melt half the butter in a non-stick pan over a medium-low heat.
    uses: [butter]
  - text: Add the eggs and stir slowly with a spatula for 3 to 4 minutes, until they form soft curds and no liquid runs.
    uses: [egg]
    timer: 3m
  - text: Take off the heat and stir in the remaining butter. Serve straight away with the smoked salmon and pepper.
    uses: [butter, smoked salmon, black pepper]
