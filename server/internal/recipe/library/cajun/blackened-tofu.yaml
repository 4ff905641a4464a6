title: Blackened tofu with spinach
description: Slabs of tofu in a smoky, hot crust, on garlicky wilted spinach.
aliases: [cajun tofu]
course: main
servings: 2
readyMinutes: 15
mainIngredient: tofu
tags: [spicy, light, one_pot]
ingredients:
  - { food: tofu, amount: 400 g, note: firm }
  - { food: spinach, amount: 200 g }
  - { food: paprika, amount: 1 tbsp }
  - { food: oregano, amount: 1 tsp }
  - { food: cayenne pepper, amount: 0.5 tsp }
  - { food: garlic, amount: 10 g, display: 2 cloves, note: sliced }
  - { food: vegetable oil, amount: 3 tbsp }
  - { food: salt, amount: 0.75 tsp }
steps:
  - text: Cut the tofu into 1 cm slabs and press them dry in a tea towel.
    uses: [tofu]
  - text: Mix the paprika, oregano, cayenne and most of the salt, and press the tofu into it on both sides.
    uses: [paprika, oregano, cayenne pepper, salt, tofu]
  - text: Heat most of the oil in a large pan over a medium-high heat. Fry the tofu for 6 minutes, turning once, until dark and crusted. Lift out.
    uses: [vegetable oil, tofu]
    timer: 6m
  - text: Add the remaining oil and salt, the garlic and the spinach. Toss for 2 minutes, until wilted, and serve under the tofu.
    uses: [vegetable oil, salt, garlic, spinach]
    timer: 2m
