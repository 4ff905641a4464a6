title: Tofu in tomato sauce
description: Fried tofu simmered in fresh tomatoes, an everyday Hanoi supper.
aliases: [dau hu sot ca chua]
course: main
servings: 2
readyMinutes: 25
mainIngredient: tofu
tags: [mild, light, kid_friendly, one_pot]
ingredients:
  - { food: tofu, amount: 400 g, note: firm and cut into 3 cm cubes }
  - { food: tomato, amount: 4, note: chopped }
  - { food: garlic, amount: 15 g, display: 3 cloves, note: chopped }
  - { food: spring onion, amount: 2, note: sliced }
  - { food: soy sauce, amount: 1.5 tbsp }
  - { food: sugar, amount: 1 tsp }
  - { food: water, amount: 80 ml }
  - { food: vegetable oil, amount: 3 tbsp }
steps:
  - text: Pat the tofu dry. Heat the oil in a non-stick pan over a medium-high heat and fry it for 8 minutes, turning, until golden. Lift out.
    uses: [tofu, vegetable oil]
    timer: 8m
  - text: Add the garlic and tomatoes and cook over a medium heat for 5 minutes, crushing them to a sauce.
    uses: [garlic, tomato]
    timer: 5m
  - text: Return the tofu with the soy sauce, sugar and water. Simmer for 5 minutes, until thick.
    uses: [tofu, soy sauce, sugar, water]
    timer: 5m
  - text: Stir in the spring onions and serve.
    uses: [spring onion]
