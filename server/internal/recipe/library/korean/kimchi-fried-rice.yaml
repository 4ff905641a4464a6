title: Kimchi fried rice
description: Rice fried in butter with sour, spicy kimchi and crowned with an egg.
aliases: [kimchi bokkeumbap]
course: main
servings: 2
readyMinutes: 30
mainIngredient: kimchi
tags: [spicy]
ingredients:
  - { food: kimchi, amount: 200 g, note: chopped and juice kept }
  - { food: rice, amount: 150 g }
  - { food: egg, amount: 2 }
  - { food: onion, amount: 0.5, note: chopped }
  - { food: soy sauce, amount: 1 tbsp }
  - { food: butter, amount: 20 g }
  - { food: vegetable oil, amount: 1 tbsp }
steps:
  - text: Boil the rice for 10 minutes, until just tender. Drain and spread out to steam dry.
    uses: [rice]
    timer: 10m
  - text: Melt the butter in a wide pan over a medium-high heat and fry the onion and kimchi for 4 minutes, until the edges brown.
    uses: [butter, onion, kimchi]
    timer: 4m
  - text: Add the rice, soy sauce and the kimchi juice. Toss, press flat and leave for 3 minutes to crisp underneath.
    uses: [rice, soy sauce]
    timer: 3m
  - text: In a second pan, fry the eggs in the oil over a medium heat for 3 minutes, until the whites are set. Put one on each serving.
    uses: [egg, vegetable oil]
    timer: 3m
