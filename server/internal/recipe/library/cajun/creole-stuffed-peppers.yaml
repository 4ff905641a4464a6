title: Creole stuffed peppers
description: Sweet peppers filled with seasoned beef and rice and baked until slumped.
aliases: [stuffed bell peppers]
course: main
servings: 4
readyMinutes: 65
mainIngredient: bell pepper
tags: [hearty, mild]
ingredients:
  - { food: bell pepper, amount: 4, note: halved and deseeded }
  - { food: beef mince, amount: 400 g }
  - { food: rice, amount: 110 g }
  - { food: tomato, amount: 3, note: chopped }
  - { food: onion, amount: 1, note: finely chopped }
  - { food: garlic, amount: 15 g, display: 3 cloves, note: chopped }
  - { food: paprika, amount: 2 tsp }
  - { food: oregano, amount: 2 tsp }
  - { food: vegetable oil, amount: 1 tbsp }
  - { food: salt, amount: 1.25 tsp }
steps:
  - text: Heat the oven to 200°C (180°C fan). Rub the peppers with the oil and bake, cut side up, for 20 minutes, until softening.
    uses: [bell pepper, vegetable oil]
    timer: 20m
  - text: Meanwhile, boil the rice for 10 minutes, until just tender, and drain.
    uses: [rice]
    timer: 10m
  - text: Fry the mince and onion in a dry pan over a medium-high heat for 8 minutes, until browned with no pink left.
    uses: [beef mince, onion]
    timer: 8m
  - text: Add the garlic, tomatoes, paprika, oregano and salt and cook for 4 minutes, until juicy. Stir in the rice.
    uses: [garlic, tomato, paprika, oregano, salt, rice]
    timer: 4m
  - text: Pack the filling into the peppers and bake for 20 minutes, until browned on top and piping hot.
    uses: [bell pepper]
    timer: 20m
