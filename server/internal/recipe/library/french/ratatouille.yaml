title: Ratatouille
description: Summer vegetables browned one by one, then stewed together in olive oil.
aliases: [provencal vegetable stew]
course: main
servings: 4
readyMinutes: 60
mainIngredient: courgette
tags: [light, mild, one_pot]
ingredients:
  - { food: courgette, amount: 2, note: cut into chunks }
  - { food: aubergine, amount: 1, note: cut into chunks }
  - { food: bell pepper, amount: 2, note: cut into chunks }
  - { food: tomato, amount: 500 g, note: chopped }
  - { food: onion, amount: 1, note: sliced }
  - { food: garlic, amount: 15 g, display: 3 cloves, note: sliced }
  - { food: oregano, amount: 2 tsp }
  - { food: olive oil, amount: 6 tbsp }
  - { food: salt, amount: 1 tsp }
steps:
  - text: Heat half the oil in a wide pan over a medium-high heat. Fry the aubergine for 6 minutes, until golden, and tip into a bowl.
    uses: [olive oil, aubergine]
    timer: 6m
  - text: Fry the courgettes in half the remaining oil for 5 minutes, until browned. Add them to the bowl.
    uses: [courgette, olive oil]
    timer: 5m
  - text: Lower the heat to medium and cook the onion and peppers in the last of the oil for 8 minutes, until soft.
    uses: [onion, bell pepper, olive oil]
    timer: 8m
  - text: Add the garlic, tomatoes, oregano, salt and the fried vegetables. Simmer, partly covered, for 25 minutes, until tender and thick. Serve warm.
    uses: [garlic, tomato, oregano, salt]
    timer: 25m
