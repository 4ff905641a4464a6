title: Pisto manchego
description: La Mancha's slow-fried courgette, peppers and tomato, cooked down until sweet.
aliases: [pisto, spanish ratatouille]
course: main
servings: 3
readyMinutes: 50
mainIngredient: courgette
tags: [light, mild, one_pot]
ingredients:
  - { food: courgette, amount: 2, note: diced }
  - { food: bell pepper, amount: 2, note: diced }
  - { food: tomato, amount: 5, note: grated }
  - { food: onion, amount: 1, note: diced }
  - { food: garlic, amount: 10 g, display: 2 cloves, note: chopped }
  - { food: olive oil, amount: 5 tbsp }
  - { food: salt, amount: 1 tsp }
steps:
  - text: Warm the oil in a wide pan over a medium heat and cook the onion and peppers for 10 minutes, until soft but not brown.
    uses: [olive oil, onion, bell pepper]
    timer: 10m
  - text: Add the garlic, courgettes and salt and cook for 8 minutes, stirring now and then.
    uses: [garlic, courgette, salt]
    timer: 8m
  - text: Stir in the tomatoes, lower the heat and simmer uncovered for 20 minutes.
    uses: [tomato]
    timer: 20m
  - text: It is ready when a spoon drawn across the pan leaves a clear trail. Serve hot or at room temperature.
