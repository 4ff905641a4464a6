title: Persian spinach and herb omelette
description: A thick, bright green omelette with just enough egg to hold the leaves together.
aliases: [kuku sabzi, kookoo]
course: main
servings: 3
readyMinutes: 30
mainIngredient: egg
tags: [light, mild, one_pot]
ingredients:
  - { food: egg, amount: 6 }
  - { food: spinach, amount: 200 g }
  - { food: coriander, amount: 30 g }
  - { food: spring onion, amount: 4 }
  - { food: turmeric, amount: 0.5 tsp }
  - { food: flour, amount: 1 tbsp }
  - { food: olive oil, amount: 3 tbsp }
  - { food: salt, amount: 0.75 tsp }
steps:
  - text: Dry the spinach, coriander and spring onions well and chop them finely.
    uses: [spinach, coriander, spring onion]
  - text: Beat the eggs with the flour, turmeric and salt, then stir in the chopped leaves.
    uses: [egg, flour, turmeric, salt]
  - text: Heat the oil in a 24 cm non-stick frying pan over a medium-low heat. Pour in the mixture, level it, cover and cook for 10 minutes, until almost set on top.
    uses: [olive oil]
    timer: 10m
  - text: Cut into quarters, turn each over and cook uncovered for 4 minutes, until firm right through.
    timer: 4m
