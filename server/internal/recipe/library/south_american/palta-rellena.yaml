title: Tuna-stuffed avocados
description: Ripe avocado halves heaped with lemony tuna, as served all along the Pacific coast.
aliases: [palta rellena, palta reina]
course: main
servings: 2
readyMinutes: 10
mainIngredient: avocado
tags: [light, mild, salad]
ingredients:
  - { food: avocado, amount: 2, note: ripe }
  - { food: tuna, amount: 150 g, note: drained }
  - { food: mayonnaise, amount: 2 tbsp }
  - { food: lemon, amount: 0.5 }
  - { food: onion, amount: 0.25, note: finely chopped }
  - { food: lettuce, amount: 80 g, note: shredded }
  - { food: salt, amount: 0.25 tsp }
steps:
  - text: Flake the tuna and mix with the mayonnaise, onion and a squeeze of the lemon.
    uses: [tuna, mayonnaise, onion, lemon]
  - text: Halve and stone the avocados, then ease each half out of its skin with a large spoon.
    uses: [avocado]
  - text: Sprinkle them with the salt and the juice left in the lemon, and sit them on the lettuce.
    uses: [salt, lemon, lettuce]
  - text: Heap the tuna into the hollows and serve straight away.
