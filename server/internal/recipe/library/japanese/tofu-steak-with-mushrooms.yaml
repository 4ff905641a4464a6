title: Tofu steak with garlic mushrooms
description: Golden slabs of tofu under a pile of soy-glazed mushrooms.
aliases: [tofu suteki, teriyaki tofu]
course: main
servings: 2
readyMinutes: 15
mainIngredient: tofu
tags: [mild, light, one_pot]
ingredients:
  - { food: tofu, amount: 400 g, note: firm }
  - { food: mushroom, amount: 150 g, note: sliced }
  - { food: garlic, amount: 10 g, display: 2 cloves, note: sliced }
  - { food: soy sauce, amount: 2 tbsp }
  - { food: sugar, amount: 1 tsp }
  - { food: water, amount: 2 tbsp }
  - { food: vegetable oil, amount: 2 tbsp }
steps:
  - text: Cut the tofu into slabs 2 cm thick and press them dry with kitchen paper.
    uses: [tofu]
  - text: Heat half the oil in a non-stick pan over a medium-high heat. Fry the tofu for 6 minutes, turning once, until golden. Move to plates.
    uses: [vegetable oil, tofu]
    timer: 6m
  - text: Add the remaining oil and fry the mushrooms and garlic for 4 minutes, until browned.
    uses: [vegetable oil, mushroom, garlic]
    timer: 4m
  - text: Add the soy sauce, sugar and water, let it bubble up and spoon over the tofu.
    uses: [soy sauce, sugar, water, tofu]
