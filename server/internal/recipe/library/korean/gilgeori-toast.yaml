title: Gilgeori toast
description: A buttery toasted sandwich of cabbage omelette, ketchup and a pinch of sugar.
aliases: [Korean street toast, Korean egg sandwich]
course: breakfast
servings: 2
readyMinutes: 15
mainIngredient: egg
tags: [mild, kid_friendly]
ingredients:
  - { food: egg, amount: 3 }
  - { food: bread, amount: 160 g, display: 4 slices }
  - { food: cabbage, amount: 100 g, note: finely shredded }
  - { food: carrot, amount: 0.5, note: grated }
  - { food: butter, amount: 30 g }
  - { food: ketchup, amount: 2 tbsp }
  - { food: sugar, amount: 1 tsp }
  - { food: salt, amount: 0.25 tsp }
steps:
  - text: Beat the eggs with the salt and stir in the cabbage and carrot.
    uses: [egg, salt, cabbage, carrot]
  - text: Melt half the butter in a wide pan over a medium heat and fry the bread for 3 minutes, turning once, until golden. Set aside.
    uses: [butter, bread]
    timer: 3m
  - text: Melt the remaining butter and spoon in the egg mixture as squares the size of the slices. Cook for 5 minutes, turning once, until set.
    uses: [butter, egg]
    timer: 5m
  - text: Lay each omelette on a slice of bread, add the sugar and ketchup and close with a second slice.
    uses: [bread, sugar, ketchup]
