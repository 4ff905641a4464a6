title: Tuna-stuffed avocados
description: Peru's whole avocado halves, heaped with tuna, peas and carrot in lemon mayonnaise.
aliases: [palta rellena, palta reina]
course: main
servings: 2
readyMinutes: 15
mainIngredient: avocado
tags: [light, mild, salad]
ingredients:
  - { food: avocado, amount: 2, note: ripe }
  - { food: tuna, amount: 150 g, note: drained }
  - { food: carrot, amount: 0.5, note: cut into tiny dice }
  - { food: pea, amount: 50 g }
  - { food: mayonnaise, amount: 2 tbsp }
  - { food: lemon, amount: 0.5 }
  - { food: onion, amount: 0.25, note: finely chopped }
  - { food: lettuce, amount: 80 g, note: shredded }
  - { food: salt, amount: 0.25 tsp }
steps:
  - text: Boil the carrot and peas for 3 minutes, until just tender. Cool under the cold tap and drain well.
    uses: [carrot, pea]
    timer: 3m
  - text: Flake the tuna and mix with the cooled vegetables, mayonnaise, onion and a squeeze of the lemon.
    uses: [tuna, mayonnaise, onion, lemon]
  - text: Halve and stone the avocados, then ease each half out of its skin with a large spoon.
    uses: [avocado]
  - text: Sprinkle them with the salt and the juice left in the lemon, and sit them on the lettuce.
    uses: [salt, lemon, lettuce]
  - text: Heap the tuna into the hollows and serve straight away.
