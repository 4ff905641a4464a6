title: Farmer's potato and bacon omelette
description: Fried potatoes, bacon and onion held together by softly set eggs.
aliases: [bauernfruhstuck, hoppelpoppel, farmer's breakfast]
course: main
servings: 2
readyMinutes: 30
mainIngredient: potato
tags: [hearty, mild, kid_friendly]
ingredients:
  - { food: potato, amount: 450 g, note: in 5 mm slices }
  - { food: bacon, amount: 100 g, note: diced }
  - { food: egg, amount: 4 }
  - { food: onion, amount: 1, note: chopped }
  - { food: butter, amount: 20 g }
  - { food: salt, amount: 0.25 tsp }
  - { food: black pepper, amount: 0.25 tsp }
steps:
  - text: Boil the potatoes for 6 minutes, until barely tender. Drain and let them steam dry.
    uses: [potato]
    timer: 6m
  - text: Melt the butter in a large frying pan over a medium-high heat and fry the potatoes for 6 minutes, turning once, until golden.
    uses: [butter]
    timer: 6m
  - text: Add the bacon and onion and fry for 5 minutes, until the bacon is crisp.
    uses: [bacon, onion]
    timer: 5m
  - text: Beat the eggs with the salt and black pepper and pour them in. Cover and cook over a low heat for 4 minutes, until set, then fold on to a plate.
    uses: [egg, salt, black pepper]
    timer: 4m
