title: Chicken shawarma
description: Spiced chicken roasted until charred, shaved thin and stuffed into pitta with garlic yogurt.
aliases: [shawarma, shwarma, chicken kebab]
course: main
servings: 4
readyMinutes: 55
mainIngredient: chicken thigh
tags: [hearty, mild]
ingredients:
  - { food: chicken thigh, amount: 650 g, note: boneless and skinless }
  - { food: yogurt, amount: 200 g }
  - { food: lemon, amount: 1 }
  - { food: garlic, amount: 20 g, display: 4 cloves, note: crushed }
  - { food: cumin, amount: 1 tbsp }
  - { food: paprika, amount: 1 tbsp }
  - { food: cinnamon, amount: 0.5 tsp }
  - { food: onion, amount: 1, note: sliced }
  - { food: tomato, amount: 2, note: sliced }
  - { food: pitta, amount: 4 }
  - { food: olive oil, amount: 2 tbsp }
  - { food: salt, amount: 1 tsp }
steps:
  - text: Mix the cumin, paprika, cinnamon, oil and salt with the juice of the lemon, most of the garlic and a large spoonful of the yogurt. Coat the chicken and leave for 15 minutes while the oven heats to 230°C (210°C fan).
    uses: [cumin, paprika, cinnamon, olive oil, salt, lemon, garlic, yogurt, chicken thigh]
    timer: 15m
  - text: Spread the chicken and onion on a tray and roast for 25 minutes, until dark at the edges and cooked through (75°C).
    uses: [onion]
    timer: 25m
  - text: Meanwhile, stir the remaining garlic into the remaining yogurt.
    uses: [garlic, yogurt]
  - text: Slice the chicken thinly and toss it in the juices on the tray. Warm the pitta in the oven for 1 minute.
    uses: [pitta]
    timer: 1m
  - text: Split the pitta and fill with the sauce, chicken, onion and tomatoes.
    uses: [tomato]
