title: Gaji bokkeum
description: Silky strips of aubergine stir-fried with garlic, soy and chilli.
aliases: [Korean aubergine stir fry]
course: side
servings: 2
readyMinutes: 15
mainIngredient: aubergine
tags: [spicy, light, one_pot]
ingredients:
  - { food: aubergine, amount: 2, note: cut into finger-sized strips }
  - { food: garlic, amount: 15 g, display: 3 cloves, note: chopped }
  - { food: spring onion, amount: 2, note: sliced }
  - { food: soy sauce, amount: 2 tbsp }
  - { food: chilli flake, amount: 1 tsp }
  - { food: sugar, amount: 1 tsp }
  - { food: water, amount: 3 tbsp }
  - { food: vegetable oil, amount: 3 tbsp }
steps:
  - text: Mix the soy sauce, chilli flakes, sugar and water.
    uses: [soy sauce, chilli flake, sugar, water]
  - text: Heat the oil in a large wok over a high heat and stir-fry the aubergines for 6 minutes, until browned and limp.
    uses: [vegetable oil, aubergine]
    timer: 6m
  - text: Add the garlic and spring onions and stir for 30 seconds.
    uses: [garlic, spring onion]
    timer: 30s
  - text: Pour in the sauce and toss over a medium heat for 2 minutes, until absorbed and the aubergine is soft right through.
    uses: [aubergine]
    timer: 2m
