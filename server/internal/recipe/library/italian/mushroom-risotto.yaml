title: Mushroom risotto
description: Creamy, slowly stirred rice with deeply browned mushrooms.
aliases: [risotto, risotto ai funghi]
course: main
servings: 4
readyMinutes: 45
mainIngredient: mushroom
tags: [hearty, mild, one_pot]
ingredients:
  - { food: mushroom, amount: 450 g, note: sliced }
  - { food: risotto rice, amount: 300 g }
  - { food: onion, amount: 1, note: finely chopped }
  - { food: garlic, amount: 10 g, display: 2 cloves, note: chopped }
  - { food: vegetable stock, amount: 1200 ml, note: hot }
  - { food: butter, amount: 50 g }
  - { food: vegetarian hard cheese, amount: 60 g, note: grated }
  - { food: olive oil, amount: 2 tbsp }
  - { food: black pepper, amount: 0.5 tsp }
steps:
  - text: Fry the mushrooms in the oil in a wide pan over a high heat for 7 minutes, until well browned. Tip onto a plate.
    uses: [mushroom, olive oil]
    timer: 7m
  - text: Lower the heat to medium. Melt half the butter and cook the onion and garlic for 5 minutes, until soft.
    uses: [butter, onion, garlic]
    timer: 5m
  - text: Add the rice and stir for 1 minute, until the grains are glossy.
    uses: [risotto rice]
    timer: 1m
  - text: Add the stock a ladle at a time, stirring and letting each be absorbed, for 18 to 20 minutes, until the rice is creamy with a slight bite.
    uses: [vegetable stock]
    timer: 18m
  - text: Off the heat, beat in the mushrooms, cheese, pepper and remaining butter. Cover for 2 minutes, then serve.
    uses: [mushroom, vegetarian hard cheese, black pepper, butter]
    timer: 2m
