title: Smothered potatoes
description: Potatoes and onions browned, then steamed until they make their own gravy.
aliases: [cajun potatoes, potatoes and onions]
course: main
servings: 2
readyMinutes: 35
mainIngredient: potato
tags: [hearty, mild, one_pot, kid_friendly]
ingredients:
  - { food: potato, amount: 700 g, note: sliced 5 mm thick }
  - { food: onion, amount: 1, note: sliced }
  - { food: garlic, amount: 10 g, display: 2 cloves, note: chopped }
  - { food: paprika, amount: 2 tsp }
  - { food: oregano, amount: 0.5 tsp }
  - { food: water, amount: 150 ml }
  - { food: vegetable oil, amount: 3 tbsp }
  - { food: salt, amount: 0.75 tsp }
  - { food: black pepper, amount: 0.5 tsp }
steps:
  - text: Heat the oil in a wide, heavy pan over a medium-high heat. Fry the potatoes for 8 minutes, turning a few times, until patched with gold.
    uses: [vegetable oil, potato]
    timer: 8m
  - text: Add the onion and fry for 4 minutes, until softening.
    uses: [onion]
    timer: 4m
  - text: Add the garlic, paprika, oregano, salt, pepper and water, scraping the base of the pan.
    uses: [garlic, paprika, oregano, salt, black pepper, water]
  - text: Cover and cook on a low heat for 15 minutes, turning once, until the slices are soft and beginning to break.
    timer: 15m
