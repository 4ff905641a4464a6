title: Pineapple fried rice
description: Yellow curried rice with caramelised pineapple and toasted cashews.
aliases: [khao pad sapparot]
course: main
servings: 2
readyMinutes: 25
mainIngredient: pineapple
tags: [mild, kid_friendly]
ingredients:
  - { food: pineapple, amount: 220 g, note: diced }
  - { food: rice, amount: 150 g }
  - { food: cashew, amount: 50 g }
  - { food: bell pepper, amount: 1, note: diced }
  - { food: onion, amount: 1, note: chopped }
  - { food: curry powder, amount: 2 tsp }
  - { food: soy sauce, amount: 2 tbsp }
  - { food: vegetable oil, amount: 2 tbsp }
steps:
  - text: Boil the rice for 10 minutes, until just tender. Drain and spread out to steam dry.
    uses: [rice]
    timer: 10m
  - text: Heat the oil in a wok over a medium heat and fry the cashews for 1 minute, until golden. Scoop out.
    uses: [vegetable oil, cashew]
    timer: 1m
  - text: Turn the heat to high and stir-fry the onion, bell pepper and pineapple for 4 minutes, until browned at the edges.
    uses: [onion, bell pepper, pineapple]
    timer: 4m
  - text: Add the rice, curry powder and soy sauce and toss for 3 minutes, until hot and evenly yellow. Scatter with the cashews.
    uses: [rice, curry powder, soy sauce, cashew]
    timer: 3m
