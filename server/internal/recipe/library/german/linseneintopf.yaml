title: Sweet and sour lentil hotpot
description: Lentils, potato and leek in one pot, finished the German way with vinegar and sugar.
aliases: [linseneintopf, german lentil stew]
course: main
servings: 4
readyMinutes: 55
mainIngredient: lentil
tags: [hearty, mild, one_pot]
ingredients:
  - { food: lentil, amount: 280 g, note: dried brown or green }
  - { food: potato, amount: 400 g, note: peeled and diced }
  - { food: carrot, amount: 2, note: diced }
  - { food: leek, amount: 1, note: sliced and washed }
  - { food: onion, amount: 1, note: chopped }
  - { food: vinegar, amount: 3 tbsp }
  - { food: sugar, amount: 2 tsp }
  - { food: water, amount: 1300 ml }
  - { food: vegetable oil, amount: 3 tbsp }
  - { food: salt, amount: 2 tsp }
steps:
  - text: Fry the onion, leek and carrots in the oil in a large pan over a medium heat for 7 minutes, until starting to brown.
    uses: [onion, leek, carrot, vegetable oil]
    timer: 7m
  - text: Rinse the lentils and add them with the water. Cover and simmer for 15 minutes.
    uses: [lentil, water]
    timer: 15m
  - text: Add the potatoes and salt and simmer for 20 minutes more, until everything is soft and thick.
    uses: [potato, salt]
    timer: 20m
  - text: Stir in the sugar, then the vinegar a little at a time, tasting until it is pleasantly sharp.
    uses: [sugar, vinegar]
