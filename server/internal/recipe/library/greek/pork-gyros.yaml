title: Pork gyros
description: Crisp-edged strips of paprika pork rolled in warm pitta with tomato and garlic yogurt.
aliases: [gyros, gyro, yeeros]
course: main
servings: 4
readyMinutes: 30
mainIngredient: pork chop
tags: [hearty, mild]
ingredients:
  - { food: pork chop, amount: 500 g, note: boneless }
  - { food: pitta, amount: 4 }
  - { food: yogurt, amount: 200 g, note: thick }
  - { food: tomato, amount: 2, note: sliced }
  - { food: onion, amount: 1, note: thinly sliced }
  - { food: garlic, amount: 10 g, display: 2 cloves, note: crushed }
  - { food: paprika, amount: 2 tsp }
  - { food: oregano, amount: 2 tsp }
  - { food: vinegar, amount: 1 tbsp }
  - { food: olive oil, amount: 2 tbsp }
  - { food: salt, amount: 1 tsp }
steps:
  - text: Slice the pork into thin strips. Toss with the paprika, oregano, vinegar, salt and half the garlic, and leave for 10 minutes.
    uses: [pork chop, paprika, oregano, vinegar, salt, garlic]
    timer: 10m
  - text: Stir the remaining garlic into the yogurt.
    uses: [garlic, yogurt]
  - text: Heat the oil in your widest frying pan over a high heat. Fry the pork in a single layer for 6 to 8 minutes, turning only once or twice, until crisp at the edges and cooked through. Lift on to a plate.
    uses: [olive oil]
    timer: 6m
  - text: Press each pitta into the hot pan for 20 seconds a side, until soft and stained with the juices.
    uses: [pitta]
    timer: 20s
  - text: Spread with the yogurt, pile on the pork, tomato and onion, and fold up tightly.
    uses: [tomato, onion]
