title: Meatball and egg tagine
description: Tiny cumin meatballs simmered in fresh tomato sauce, with eggs set between them.
aliases: [kefta mkaouara, kefta tagine]
course: main
servings: 4
readyMinutes: 45
mainIngredient: beef mince
tags: [hearty, mild, one_pot]
ingredients:
  - { food: beef mince, amount: 450 g }
  - { food: tomato, amount: 7, note: grated }
  - { food: egg, amount: 4 }
  - { food: onion, amount: 1, note: grated }
  - { food: garlic, amount: 15 g, display: 3 cloves, note: crushed }
  - { food: cumin, amount: 1 tbsp }
  - { food: paprika, amount: 1 tbsp }
  - { food: olive oil, amount: 2 tbsp }
  - { food: salt, amount: 1.5 tsp }
steps:
  - text: Put the tomatoes, garlic and oil in a wide, lidded pan with half the onion, cumin, paprika and salt. Simmer over a medium heat for 12 minutes, until thickened.
    uses: [tomato, garlic, olive oil, onion, cumin, paprika, salt]
    timer: 12m
  - text: Meanwhile, knead the beef mince with the remaining onion, cumin, paprika and salt. Roll into balls the size of large marbles.
    uses: [beef mince, onion, cumin, paprika, salt]
  - text: Drop them into the sauce, cover and simmer for 10 minutes, turning once, until no pink remains inside.
    timer: 10m
  - text: Crack the eggs into the gaps, cover again and cook for 5 minutes, until the whites are set.
    uses: [egg]
    timer: 5m
