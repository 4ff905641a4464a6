title: Guacamole
description: Chunky avocado with lime, chilli and coriander.
aliases: [guac, avocado dip]
course: side
servings: 4
readyMinutes: 10
mainIngredient: avocado
tags: [light, spicy]
ingredients:
  - { food: avocado, amount: 3, note: ripe }
  - { food: lime, amount: 1, note: juiced }
  - { food: onion, amount: 0.25, note: finely chopped }
  - { food: chilli, amount: 1, note: finely chopped }
  - { food: tomato, amount: 1, note: deseeded and diced }
  - { food: coriander, amount: 10 g, display: 1 handful, note: chopped }
  - { food: salt, amount: 0.5 tsp }
steps:
  - text: Crush the onion, chilli and salt in a bowl with the back of a spoon, until juicy.
    uses: [onion, chilli, salt]
  - text: Halve and stone the avocados, scoop in the flesh and mash roughly with a fork.
    uses: [avocado]
  - text: Fold in the lime juice, tomato and coriander.
    uses: [lime, tomato, coriander]
  - text: Taste and serve at once, or press cling film onto the surface to keep it green.
