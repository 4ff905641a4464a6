title: Smashed cucumber salad
description: Craggy chunks of cucumber that soak up a sharp garlic dressing.
aliases: [pai huang gua]
course: side
servings: 2
readyMinutes: 15
mainIngredient: cucumber
tags: [spicy, salad, light]
ingredients:
  - { food: cucumber, amount: 1 }
  - { food: garlic, amount: 10 g, display: 2 cloves, note: crushed }
  - { food: vinegar, amount: 1 tbsp }
  - { food: soy sauce, amount: 1 tbsp }
  - { food: sesame oil, amount: 2 tsp }
  - { food: chilli flake, amount: 0.5 tsp }
  - { food: salt, amount: 0.25 tsp }
steps:
  - text: Hit the cucumber with a rolling pin until it splits along its length, then cut it into bite-sized pieces.
    uses: [cucumber]
  - text: Toss with the salt in a colander and leave for 10 minutes to drain.
    uses: [salt]
    timer: 10m
  - text: Meanwhile, stir together the garlic, vinegar, soy sauce and sesame oil.
    uses: [garlic, vinegar, soy sauce, sesame oil]
  - text: Shake the cucumber dry, toss it in the dressing and sprinkle with the chilli flakes.
    uses: [cucumber, chilli flake]
