title: Oi muchim
description: Crunchy cucumber coins in a red, sweet and sour dressing.
aliases: [Korean cucumber salad]
course: side
servings: 2
readyMinutes: 15
mainIngredient: cucumber
tags: [spicy, salad, light]
ingredients:
  - { food: cucumber, amount: 1, note: cut into 5 mm rounds }
  - { food: onion, amount: 0.25, note: thinly sliced }
  - { food: garlic, amount: 5 g, display: 1 clove, note: grated }
  - { food: chilli flake, amount: 1.5 tsp, note: mild Korean ones or half as much of the ordinary kind }
  - { food: vinegar, amount: 1 tbsp }
  - { food: sugar, amount: 1 tsp }
  - { food: sesame seed, amount: 1 tsp }
  - { food: salt, amount: 0.5 tsp }
steps:
  - text: Toss the cucumber with the salt and leave for 10 minutes.
    uses: [cucumber, salt]
    timer: 10m
  - text: Meanwhile, stir the garlic, chilli flakes, vinegar and sugar in a bowl until the sugar dissolves.
    uses: [garlic, chilli flake, vinegar, sugar]
  - text: Drain the cucumber, pat it dry and toss in the dressing with the onion.
    uses: [cucumber, onion]
  - text: Sprinkle with the sesame seeds and serve while crisp.
    uses: [sesame seed]
