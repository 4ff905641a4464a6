title: Leek and potato soup
description: Sweet, buttery leeks and potato, blended until silky.
aliases: [potato and leek soup]
course: main
servings: 4
readyMinutes: 40
mainIngredient: leek
tags: [soup, mild, kid_friendly, one_pot]
ingredients:
  - { food: leek, amount: 3, note: sliced and rinsed well }
  - { food: potato, amount: 500 g, note: peeled and diced }
  - { food: butter, amount: 40 g }
  - { food: vegetable stock, amount: 900 ml }
  - { food: milk, amount: 200 ml }
  - { food: salt, amount: 0.5 tsp }
  - { food: black pepper, amount: 0.25 tsp }
steps:
  - text: Melt the butter in a large pan over a medium-low heat. Add the leeks and salt, cover and cook for 10 minutes, stirring now and then, until soft but not brown.
    uses: [butter, leek, salt]
    timer: 10m
  - text: Add the potatoes and stock and bring to the boil. Simmer for 15 minutes, until the potato crushes easily.
    uses: [potato, vegetable stock]
    timer: 15m
  - text: Take off the heat and blend with a stick blender until just smooth.
  - text: Stir in the milk and pepper and warm through without boiling.
    uses: [milk, black pepper]
