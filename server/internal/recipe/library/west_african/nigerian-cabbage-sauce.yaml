title: Nigerian cabbage sauce with rice
description: Cabbage and carrot cooked briefly in curried tomato, so that they keep their bite.
aliases: [cabbage stew]
course: main
servings: 2
readyMinutes: 25
mainIngredient: cabbage
tags: [mild, light]
ingredients:
  - { food: cabbage, amount: 350 g, note: shredded }
  - { food: carrot, amount: 1, note: cut into thin strips }
  - { food: tomato, amount: 2, note: chopped }
  - { food: onion, amount: 1, note: sliced }
  - { food: curry powder, amount: 2 tsp }
  - { food: rice, amount: 150 g }
  - { food: salt, amount: 0.75 tsp }
  - { food: vegetable oil, amount: 3 tbsp }
steps:
  - text: Boil the rice for 10 to 12 minutes, then drain and keep covered.
    uses: [rice]
    timer: 10m
  - text: Meanwhile, heat the oil in a wide pan over a medium-high heat. Fry the onion and tomatoes for 5 minutes, until pulpy.
    uses: [vegetable oil, onion, tomato]
    timer: 5m
  - text: Stir in the curry powder and salt, then the carrot and cabbage.
    uses: [curry powder, salt, carrot, cabbage]
  - text: Toss for 4 minutes, until wilted but still a little crunchy. Serve over the rice.
    uses: [rice]
    timer: 4m
