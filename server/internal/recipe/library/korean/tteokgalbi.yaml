title: Tteokgalbi
description: Juicy soy and garlic beef patties with a shiny, sweet glaze.
aliases: [Korean beef patties]
course: main
servings: 4
readyMinutes: 30
mainIngredient: beef mince
tags: [mild, kid_friendly]
ingredients:
  - { food: beef mince, amount: 500 g }
  - { food: onion, amount: 0.5, note: grated }
  - { food: garlic, amount: 20 g, display: 4 cloves, note: grated }
  - { food: soy sauce, amount: 3 tbsp }
  - { food: sugar, amount: 1.5 tbsp }
  - { food: sesame oil, amount: 2 tsp }
  - { food: water, amount: 3 tbsp }
  - { food: black pepper, amount: 0.5 tsp }
  - { food: vegetable oil, amount: 1 tbsp }
steps:
  - text: Squeeze the onion dry. Knead it with the mince, garlic, sesame oil, black pepper and two thirds each of the soy sauce and sugar for 2 minutes, until sticky.
    uses: [onion, beef mince, garlic, sesame oil, black pepper, soy sauce, sugar]
    timer: 2m
  - text: Shape into patties 1.5 cm thick, two for each person, and press a dimple into each.
  - text: Heat the oil in a wide pan over a medium heat and fry the patties for 8 minutes, turning once.
    uses: [vegetable oil]
    timer: 8m
  - text: Add the water and the remaining soy sauce and sugar. Bubble for 3 minutes, turning, until glazed with no pink in the centre.
    uses: [water, soy sauce, sugar]
    timer: 3m
