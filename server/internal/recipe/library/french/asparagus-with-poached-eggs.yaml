title: Asparagus with poached eggs
description: Buttered spears to dip into soft yolks.
aliases: [asperges a l'oeuf poche, poached eggs]
course: main
servings: 2
readyMinutes: 15
mainIngredient: asparagus
tags: [light, mild]
ingredients:
  - { food: asparagus, amount: 400 g, note: woody ends snapped off }
  - { food: egg, amount: 4, note: very fresh }
  - { food: butter, amount: 30 g }
  - { food: vinegar, amount: 1 tbsp }
  - { food: salt, amount: 0.5 tsp }
  - { food: black pepper, amount: 0.25 tsp }
steps:
  - text: Fill a wide pan with boiling water from the kettle and boil the asparagus for 3 minutes, until just tender. Lift into a warm dish and toss with the butter and salt.
    uses: [asparagus, butter, salt]
    timer: 3m
  - text: Add the vinegar to the water and lower the heat until it barely trembles.
    uses: [vinegar]
  - text: Crack each egg into a cup and slide it in. Poach for 3 to 4 minutes, until the whites are firm and the yolks still soft.
    uses: [egg]
    timer: 3m
  - text: Drain the eggs on kitchen paper and set them on the asparagus. Spoon over the melted butter and add the pepper.
    uses: [egg, asparagus, black pepper]
