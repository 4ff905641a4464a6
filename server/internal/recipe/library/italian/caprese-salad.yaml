title: Caprese salad
description: Ripe tomato, milky mozzarella and basil, with nothing to cook.
aliases: [tomato and mozzarella salad, insalata caprese]
course: main
servings: 2
readyMinutes: 10
mainIngredient: mozzarella
tags: [salad, light, mild]
ingredients:
  - { food: mozzarella, amount: 250 g }
  - { food: tomato, amount: 400 g, note: at room temperature }
  - { food: basil, amount: 10 g, display: 1 handful }
  - { food: olive oil, amount: 2 tbsp }
  - { food: salt, amount: 0.5 tsp }
  - { food: black pepper, amount: 0.25 tsp }
steps:
  - text: Slice the tomatoes thickly, sprinkle with the salt and leave for 5 minutes to draw out their juices.
    uses: [tomato, salt]
    timer: 5m
  - text: Drain the mozzarella, pat it dry and slice it to the same thickness.
    uses: [mozzarella]
  - text: Overlap the tomatoes and mozzarella on a platter and tuck the basil leaves between them.
    uses: [tomato, mozzarella, basil]
  - text: Spoon over the tomato juices and the oil, and finish with the pepper.
    uses: [olive oil, black pepper]
