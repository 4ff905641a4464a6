title: Tamagoyaki
description: A slightly sweet omelette rolled up layer by layer and sliced.
aliases: [Japanese rolled omelette]
course: breakfast
servings: 2
readyMinutes: 15
mainIngredient: egg
tags: [mild, light, kid_friendly]
ingredients:
  - { food: egg, amount: 4 }
  - { food: sugar, amount: 2 tsp }
  - { food: soy sauce, amount: 1 tsp }
  - { food: water, amount: 2 tbsp }
  - { food: salt, amount: 0.25 tsp }
  - { food: vegetable oil, amount: 2 tsp }
steps:
  - text: Beat the eggs with the sugar, soy sauce, water and salt.
    uses: [egg, sugar, soy sauce, water, salt]
  - text: Wipe a small non-stick pan with some of the oil and set it over a medium-low heat. Pour in a thin layer of egg and cook for 1 minute, until almost set.
    uses: [vegetable oil, egg]
    timer: 1m
  - text: Roll it up to one side. Wipe with more oil and pour in another layer, lifting the roll so that the egg runs underneath. When almost set, roll back the other way.
    uses: [vegetable oil, egg]
  - text: Repeat until all the egg is used and the roll feels firm. Rest it for 2 minutes, then cut into thick slices.
    uses: [egg]
    timer: 2m
