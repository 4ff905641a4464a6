title: Sweet potato and chickpea tagine
description: Sweet potato, chickpeas and kale in a gently spiced cinnamon and tomato sauce.
aliases: [vegetable tagine, vegan tagine]
course: main
servings: 4
readyMinutes: 45
mainIngredient: sweet potato
tags: [mild, hearty, one_pot]
ingredients:
  - { food: sweet potato, amount: 700 g, note: peeled and cut into chunks }
  - { food: chickpea, amount: 240 g, display: 1 tin, note: drained }
  - { food: canned tomato, amount: 400 g, display: 1 tin }
  - { food: kale, amount: 120 g, note: stalks removed and shredded }
  - { food: onion, amount: 1, note: sliced }
  - { food: garlic, amount: 15 g, display: 3 cloves, note: chopped }
  - { food: cumin, amount: 2 tsp }
  - { food: paprika, amount: 2 tsp }
  - { food: cinnamon, amount: 0.5 tsp }
  - { food: water, amount: 350 ml }
  - { food: olive oil, amount: 3 tbsp }
  - { food: salt, amount: 1 tsp }
steps:
  - text: Soften the onion in the oil in a large, lidded pan over a medium heat for 6 minutes.
    uses: [onion, olive oil]
    timer: 6m
  - text: Stir in the garlic, cumin, paprika and cinnamon and cook for 1 minute.
    uses: [garlic, cumin, paprika, cinnamon]
    timer: 1m
  - text: Add the sweet potatoes, chickpeas, tomatoes, water and salt. Cover and simmer for 18 minutes, until a knife slides in easily.
    uses: [sweet potato, chickpea, canned tomato, water, salt]
    timer: 18m
  - text: Pile the kale on top, cover and cook for 5 minutes, then fold it through gently.
    uses: [kale]
    timer: 5m
