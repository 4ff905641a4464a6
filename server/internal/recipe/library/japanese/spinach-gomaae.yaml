title: Spinach gomaae
description: Blanched spinach in a nutty dressing of freshly ground sesame.
aliases: [horenso no gomaae, sesame spinach]
course: side
servings: 2
readyMinutes: 10
mainIngredient: spinach
tags: [mild, light, salad]
ingredients:
  - { food: spinach, amount: 300 g }
  - { food: sesame seed, amount: 3 tbsp }
  - { food: soy sauce, amount: 1 tbsp }
  - { food: sugar, amount: 2 tsp }
steps:
  - text: Toast the sesame seeds in a dry pan over a medium heat for 2 minutes, shaking, until golden.
    uses: [sesame seed]
    timer: 2m
  - text: Crush them coarsely in a mortar and stir in the soy sauce and sugar.
    uses: [soy sauce, sugar]
  - text: Boil the spinach for 30 seconds, cool it in cold water and squeeze it as dry as you can.
    uses: [spinach]
    timer: 30s
  - text: Cut into short lengths, loosen the leaves and toss with the dressing.
