title: Crisp lemongrass tofu
description: Golden tofu showered with fried lemongrass, chilli and salt.
aliases: [dau hu chien sa ot, lemongrass tofu]
course: main
servings: 2
readyMinutes: 20
mainIngredient: tofu
tags: [spicy, light, one_pot]
ingredients:
  - { food: tofu, amount: 400 g, note: firm }
  - { food: lemongrass, amount: 2, note: tender part very finely chopped }
  - { food: chilli, amount: 2, note: finely chopped }
  - { food: garlic, amount: 10 g, display: 2 cloves, note: chopped }
  - { food: cucumber, amount: 0.5, note: sliced }
  - { food: salt, amount: 0.75 tsp }
  - { food: vegetable oil, amount: 3 tbsp }
steps:
  - text: Cut the tofu into fingers, pat very dry and sprinkle with half the salt.
    uses: [tofu, salt]
  - text: Heat the oil in a non-stick pan over a medium-high heat and fry the tofu for 7 minutes, turning, until crisp.
    uses: [vegetable oil, tofu]
    timer: 7m
  - text: Lower the heat to medium. Add the lemongrass, chillies, garlic and remaining salt and stir for 2 minutes, until golden and dry.
    uses: [lemongrass, chilli, garlic, salt]
    timer: 2m
  - text: Pile onto plates with every crumb from the pan, and the cucumber alongside.
    uses: [cucumber]
