title: Dubu jorim
description: Pan-fried tofu braised in soy, garlic and chilli.
aliases: [Korean braised tofu]
course: main
servings: 2
readyMinutes: 20
mainIngredient: tofu
tags: [spicy, light, one_pot]
ingredients:
  - { food: tofu, amount: 400 g, note: firm }
  - { food: onion, amount: 0.5, note: thinly sliced }
  - { food: garlic, amount: 10 g, display: 2 cloves, note: chopped }
  - { food: soy sauce, amount: 2.5 tbsp }
  - { food: chilli flake, amount: 2 tsp, note: mild Korean ones or half as much of the ordinary kind }
  - { food: sugar, amount: 1 tsp }
  - { food: water, amount: 120 ml }
  - { food: vegetable oil, amount: 1.5 tbsp }
steps:
  - text: Cut the tofu into 1 cm slices and pat dry. Mix the soy sauce, garlic, chilli flakes, sugar and water.
    uses: [tofu, soy sauce, garlic, chilli flake, sugar, water]
  - text: Heat the oil in a non-stick pan over a medium-high heat and fry the tofu for 7 minutes, turning once, until golden.
    uses: [vegetable oil, tofu]
    timer: 7m
  - text: Tuck the onion between the slices and pour over the sauce.
    uses: [onion]
  - text: Simmer over a medium heat for 6 minutes, basting, until only a few spoonfuls of sauce remain.
    timer: 6m
