title: Arroz chaufa
description: Lima's dark, savoury fried rice with chicken, red pepper and ribbons of omelette.
aliases: [chaufa, peruvian fried rice]
course: main
servings: 3
readyMinutes: 30
mainIngredient: chicken thigh
tags: [mild, kid_friendly]
ingredients:
  - { food: chicken thigh, amount: 350 g, note: boneless and diced }
  - { food: rice, amount: 220 g, note: long-grain }
  - { food: egg, amount: 3, note: beaten }
  - { food: bell pepper, amount: 1, note: finely diced }
  - { food: spring onion, amount: 4, note: sliced }
  - { food: garlic, amount: 10 g, display: 2 cloves, note: chopped }
  - { food: soy sauce, amount: 4 tbsp }
  - { food: cumin, amount: 0.5 tsp }
  - { food: vegetable oil, amount: 3 tbsp }
steps:
  - text: Boil the rice for 10 minutes, until barely tender. Drain and spread on a tray to steam dry.
    uses: [rice]
    timer: 10m
  - text: Heat a little of the oil in a wok over a medium-high heat. Swirl in the eggs and cook for 2 minutes, until set. Slide out and cut into strips.
    uses: [vegetable oil, egg]
    timer: 2m
  - text: Turn the heat to high and stir-fry the chicken and cumin in the remaining oil for 6 minutes, until browned and no longer pink inside.
    uses: [chicken thigh, cumin, vegetable oil]
    timer: 6m
  - text: Add the pepper and garlic and toss for 1 minute.
    uses: [bell pepper, garlic]
    timer: 1m
  - text: Add the rice and soy sauce and toss for 3 minutes, until steaming hot. Fold in the egg and spring onions.
    uses: [soy sauce, spring onion]
    timer: 3m
