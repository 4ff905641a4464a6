title: Ful medames
description: Egypt's crushed beans with cumin and lemon, topped with chopped tomato and chilli.
aliases: [foul mudammas, ful, egyptian fava beans]
course: main
servings: 2
readyMinutes: 15
mainIngredient: canned fava beans
tags: [spicy, hearty, one_pot]
ingredients:
  - { food: canned fava beans, amount: 360 g, display: 1.5 tins, note: drained }
  - { food: tomato, amount: 2, note: diced }
  - { food: chilli, amount: 1, note: finely chopped }
  - { food: lemon, amount: 1 }
  - { food: garlic, amount: 10 g, display: 2 cloves, note: crushed }
  - { food: cumin, amount: 1.5 tsp }
  - { food: pitta, amount: 2 }
  - { food: water, amount: 120 ml }
  - { food: olive oil, amount: 3 tbsp }
  - { food: salt, amount: 0.5 tsp }
steps:
  - text: Simmer the beans with the water, cumin and salt over a medium heat for 7 minutes, until very soft.
    uses: [canned fava beans, water, cumin, salt]
    timer: 7m
  - text: Meanwhile, mix the tomatoes and chilli, and warm the pitta in a toaster.
    uses: [tomato, chilli, pitta]
  - text: Crush about half the beans with a fork, then stir in the garlic and the juice of the lemon.
    uses: [garlic, lemon]
  - text: Spoon into bowls, top with the tomato mixture and the oil, and scoop up with the pitta.
    uses: [olive oil]
