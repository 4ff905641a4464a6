title: Greek salad
description: Ripe tomatoes, cucumber and olives under a slab of oregano-dusted feta.
aliases: [horiatiki, village salad]
course: main
servings: 2
readyMinutes: 10
mainIngredient: tomato
tags: [salad, light, mild]
ingredients:
  - { food: tomato, amount: 4, note: ripe }
  - { food: cucumber, amount: 0.5 }
  - { food: onion, amount: 0.5, note: red if you have it }
  - { food: feta, amount: 150 g }
  - { food: olive, amount: 60 g, note: Kalamata if possible }
  - { food: oregano, amount: 1 tsp }
  - { food: olive oil, amount: 3 tbsp }
  - { food: vinegar, amount: 1 tbsp }
  - { food: salt, amount: 0.25 tsp }
steps:
  - text: Slice the onion very thinly and toss it with the vinegar in a wide bowl. Leave for 5 minutes to take off its raw edge.
    uses: [onion, vinegar]
    timer: 5m
  - text: Meanwhile, cut the tomatoes into chunky wedges and the cucumber into thick half-moons.
    uses: [tomato, cucumber]
  - text: Add them to the bowl with the olives, the salt and half the oil, and toss gently.
    uses: [olive, salt, olive oil]
  - text: Lay the feta on top in slabs, rub the oregano over it and pour on the rest of the oil.
    uses: [feta, oregano, olive oil]
