title: Blackened chicken salad
description: Hot, spice-crusted chicken on cold lettuce with a garlic yogurt dressing.
aliases: [cajun chicken]
course: main
servings: 2
readyMinutes: 20
mainIngredient: chicken breast
tags: [spicy, salad, light]
ingredients:
  - { food: chicken breast, amount: 350 g, note: halved horizontally }
  - { food: lettuce, amount: 200 g, note: torn }
  - { food: yogurt, amount: 100 g, note: plain }
  - { food: garlic, amount: 5 g, display: 1 clove, note: grated }
  - { food: paprika, amount: 1 tbsp }
  - { food: oregano, amount: 1 tsp }
  - { food: cayenne pepper, amount: 0.5 tsp }
  - { food: vinegar, amount: 2 tsp }
  - { food: vegetable oil, amount: 2 tbsp }
  - { food: salt, amount: 0.75 tsp }
steps:
  - text: Rub the chicken with the oil, paprika, oregano, cayenne and most of the salt. Wash your hands.
    uses: [chicken breast, vegetable oil, paprika, oregano, cayenne pepper, salt]
  - text: Fry in a heavy pan over a medium-high heat for 8 to 10 minutes, turning once, until dark outside, white throughout and 75°C inside.
    timer: 8m
  - text: Meanwhile, stir the yogurt, garlic, vinegar and remaining salt with a splash of water, until pourable.
    uses: [yogurt, garlic, vinegar, salt]
  - text: Rest the chicken for 3 minutes, then slice it over the lettuce and spoon on the dressing.
    uses: [chicken breast, lettuce]
    timer: 3m
