title: Pork banh mi
description: A crackly baguette filled with caramelised pork, quick pickle and coriander.
aliases: [banh mi, Vietnamese sandwich]
course: main
servings: 2
readyMinutes: 30
mainIngredient: pork
tags: [spicy]
ingredients:
  - { food: pork, amount: 280 g, note: shoulder steaks sliced thinly }
  - { food: baguette, amount: 250 g }
  - { food: carrot, amount: 1, note: cut into matchsticks }
  - { food: cucumber, amount: 0.25, note: cut into strips }
  - { food: coriander, amount: 10 g, display: 1 handful }
  - { food: chilli, amount: 1, note: sliced }
  - { food: mayonnaise, amount: 2 tbsp }
  - { food: garlic, amount: 10 g, display: 2 cloves, note: grated }
  - { food: soy sauce, amount: 1.5 tbsp }
  - { food: sugar, amount: 1.5 tbsp }
  - { food: vinegar, amount: 3 tbsp }
  - { food: vegetable oil, amount: 1 tbsp }
steps:
  - text: Toss the carrot with the vinegar and half the sugar. In another bowl, mix the pork, garlic, soy sauce and remaining sugar. Leave both for 15 minutes while the oven heats to 180°C (160°C fan).
    uses: [carrot, vinegar, sugar, pork, garlic, soy sauce]
    timer: 15m
  - text: Heat the oil in a frying pan over a high heat and fry the pork for 5 minutes, until caramelised with no pink inside.
    uses: [vegetable oil, pork]
    timer: 5m
  - text: Warm the baguette in the oven for 3 minutes, until crisp. Cut into lengths, split and spread with the mayonnaise.
    uses: [baguette, mayonnaise]
    timer: 3m
  - text: Fill with the pork, drained carrot, cucumber, chilli and coriander.
    uses: [pork, carrot, cucumber, chilli, coriander]
