title: French toast
description: Stale bread soaked in egg and milk, fried golden and topped with banana.
aliases: [pain perdu, eggy bread]
course: breakfast
servings: 2
readyMinutes: 15
mainIngredient: bread
tags: [mild, kid_friendly, one_pot]
ingredients:
  - { food: bread, amount: 180 g, display: 4 slices, note: thick and a day old }
  - { food: egg, amount: 2 }
  - { food: milk, amount: 130 ml }
  - { food: sugar, amount: 20 g }
  - { food: cinnamon, amount: 0.5 tsp }
  - { food: butter, amount: 25 g }
  - { food: banana, amount: 1, note: sliced }
steps:
  - text: Whisk the eggs, milk, cinnamon and half the sugar in a shallow dish.
    uses: [egg, milk, cinnamon, sugar]
  - text: Soak the bread for 1 minute, turning once, until heavy but not falling apart.
    uses: [bread]
    timer: 1m
  - text: Melt the butter in a large frying pan over a medium heat. Fry the bread for 6 minutes, turning once, until golden and set in the middle.
    uses: [butter, bread]
    timer: 6m
  - text: Top with the banana and sprinkle with the remaining sugar.
    uses: [banana, sugar]
