title: Borscht
description: Ukraine's ruby-red, sweet and sour soup of beetroot, cabbage and potato.
aliases: [borsch, borshch, beetroot soup]
course: main
servings: 4
readyMinutes: 70
mainIngredient: beetroot
tags: [soup, hearty, mild, one_pot]
ingredients:
  - { food: beetroot, amount: 450 g, note: raw and peeled }
  - { food: cabbage, amount: 300 g, note: shredded }
  - { food: potato, amount: 350 g, note: peeled and diced }
  - { food: carrot, amount: 1 }
  - { food: onion, amount: 1, note: chopped }
  - { food: tomato puree, amount: 2 tbsp }
  - { food: garlic, amount: 15 g, display: 3 cloves, note: crushed }
  - { food: vinegar, amount: 2 tbsp }
  - { food: sugar, amount: 2 tsp }
  - { food: water, amount: 1600 ml }
  - { food: vegetable oil, amount: 3 tbsp }
  - { food: salt, amount: 2 tsp }
steps:
  - text: Coarsely grate the beetroot and carrot. Fry them with the onion in the oil in a large pan over a medium heat for 10 minutes.
    uses: [beetroot, carrot, onion, vegetable oil]
    timer: 10m
  - text: Stir in the tomato purée, sugar and half the vinegar, which keeps the colour bright, and cook for 2 minutes.
    uses: [tomato puree, sugar, vinegar]
    timer: 2m
  - text: Add the water, potatoes and salt, bring to the boil and simmer for 10 minutes.
    uses: [water, potato, salt]
    timer: 10m
  - text: Add the cabbage and simmer for 12 minutes, until everything is tender.
    uses: [cabbage]
    timer: 12m
  - text: Off the heat, stir in the garlic and the remaining vinegar. Cover and leave for 10 minutes before serving.
    uses: [garlic, vinegar]
    timer: 10m
