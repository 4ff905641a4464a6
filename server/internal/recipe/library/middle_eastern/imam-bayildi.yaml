title: Imam bayildi
description: Silky aubergines filled with sweet onion and tomato and baked in olive oil.
aliases: [turkish stuffed aubergine]
course: main
servings: 3
readyMinutes: 90
mainIngredient: aubergine
tags: [mild, light]
ingredients:
  - { food: aubergine, amount: 3, note: halved lengthways }
  - { food: onion, amount: 2, note: thinly sliced }
  - { food: tomato, amount: 4, note: chopped }
  - { food: garlic, amount: 20 g, display: 4 cloves, note: sliced }
  - { food: oregano, amount: 1 tsp }
  - { food: sugar, amount: 0.5 tsp }
  - { food: water, amount: 100 ml }
  - { food: olive oil, amount: 7 tbsp }
  - { food: salt, amount: 1 tsp }
steps:
  - text: Heat the oven to 200°C (180°C fan). Score the flesh of the aubergines deeply, brush with half the oil and roast, cut side up, in a baking dish for 30 minutes, until soft.
    uses: [aubergine, olive oil]
    timer: 30m
  - text: Meanwhile, cook the onions in the remaining oil over a medium-low heat for 12 minutes, until limp and sweet.
    uses: [onion, olive oil]
    timer: 12m
  - text: Add the garlic, tomatoes, oregano, sugar and salt and simmer for 6 minutes.
    uses: [garlic, tomato, oregano, sugar, salt]
    timer: 6m
  - text: Press a hollow into each aubergine with a spoon and heap in the filling. Pour the water around them and bake for 25 minutes, until collapsing.
    uses: [water]
    timer: 25m
  - text: Cool for 10 minutes, spoon the juices over and serve warm.
    timer: 10m
