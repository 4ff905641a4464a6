title: Carrot and coriander soup
description: Sweet carrots with gentle spice and a handful of fresh coriander.
aliases: [carrot soup]
course: main
servings: 4
readyMinutes: 35
mainIngredient: carrot
tags: [soup, light, mild, one_pot]
ingredients:
  - { food: carrot, amount: 750 g, note: thinly sliced }
  - { food: onion, amount: 1, note: chopped }
  - { food: garlic, amount: 10 g, display: 2 cloves, note: sliced }
  - { food: cumin, amount: 1 tsp }
  - { food: coriander, amount: 15 g, display: 1 handful, note: chopped }
  - { food: vegetable stock, amount: 1100 ml }
  - { food: olive oil, amount: 2 tbsp }
  - { food: salt, amount: 0.5 tsp }
steps:
  - text: Warm the oil in a large pan over a medium heat and cook the onion with the salt for 5 minutes, until soft.
    uses: [olive oil, onion, salt]
    timer: 5m
  - text: Add the carrots, garlic and cumin and stir for 2 minutes, until fragrant.
    uses: [carrot, garlic, cumin]
    timer: 2m
  - text: Pour in the stock, cover and simmer for 18 minutes, until the carrots are completely soft.
    uses: [vegetable stock]
    timer: 18m
  - text: Blend off the heat until smooth. Stir in the coriander just before serving.
    uses: [coriander]
