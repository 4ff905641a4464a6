title: Seville spinach and chickpeas
description: Chickpeas and spinach bound with pounded fried bread, garlic and cumin.
aliases: [espinacas con garbanzos]
course: main
servings: 2
readyMinutes: 15
mainIngredient: chickpea
tags: [light, mild, one_pot]
ingredients:
  - { food: chickpea, amount: 240 g, display: 1 tin, note: drained }
  - { food: spinach, amount: 250 g }
  - { food: bread, amount: 35 g, display: 1 slice, note: torn }
  - { food: garlic, amount: 15 g, display: 3 cloves, note: sliced }
  - { food: cumin, amount: 1 tsp }
  - { food: paprika, amount: 1 tsp }
  - { food: vinegar, amount: 2 tsp }
  - { food: water, amount: 100 ml }
  - { food: olive oil, amount: 3 tbsp }
  - { food: salt, amount: 0.5 tsp }
steps:
  - text: Heat the oil in a large frying pan over a medium heat and fry the bread and garlic for 3 minutes, until golden.
    uses: [olive oil, bread, garlic]
    timer: 3m
  - text: Scoop them out and pound or blend to a rough paste with the cumin, paprika, vinegar, salt and water.
    uses: [cumin, paprika, vinegar, salt, water]
  - text: Add the spinach to the pan and turn for 2 minutes, until wilted.
    uses: [spinach]
    timer: 2m
  - text: Stir in the chickpeas and the paste and simmer for 4 minutes, until thick and hot.
    uses: [chickpea]
    timer: 4m
