title: Menemen
description: Turkish eggs stirred through buttery green pepper, tomato and chilli.
aliases: [turkish scrambled eggs]
course: main
servings: 2
readyMinutes: 15
mainIngredient: egg
tags: [spicy, light, one_pot]
ingredients:
  - { food: egg, amount: 4 }
  - { food: bell pepper, amount: 1, note: green and finely diced }
  - { food: tomato, amount: 3, note: chopped }
  - { food: chilli flake, amount: 1 tsp }
  - { food: oregano, amount: 0.5 tsp }
  - { food: butter, amount: 25 g }
  - { food: salt, amount: 0.5 tsp }
steps:
  - text: Melt the butter in a frying pan over a medium-high heat and fry the pepper for 3 minutes.
    uses: [butter, bell pepper]
    timer: 3m
  - text: Add the tomatoes, chilli flakes, oregano and salt and cook for 5 minutes, until soft and saucy.
    uses: [tomato, chilli flake, oregano, salt]
    timer: 5m
  - text: Lower the heat, crack in the eggs and drag a spoon through them a few times.
    uses: [egg]
  - text: Cook for 2 minutes, until just set but still juicy, and serve from the pan.
    timer: 2m
