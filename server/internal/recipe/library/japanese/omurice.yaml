title: Omurice
description: Tomato fried rice tucked under a soft, buttery omelette.
aliases: [omelette rice, omuraisu]
course: main
servings: 2
readyMinutes: 30
mainIngredient: egg
tags: [mild, kid_friendly]
ingredients:
  - { food: egg, amount: 4 }
  - { food: rice, amount: 130 g }
  - { food: ham, amount: 80 g, note: diced }
  - { food: onion, amount: 0.5, note: finely chopped }
  - { food: ketchup, amount: 4 tbsp }
  - { food: butter, amount: 30 g }
  - { food: salt, amount: 0.25 tsp }
steps:
  - text: Boil the rice for 10 minutes, until just tender. Drain well and let it steam dry.
    uses: [rice]
    timer: 10m
  - text: Melt a third of the butter in a non-stick pan over a medium heat and fry the onion and ham for 4 minutes.
    uses: [butter, onion, ham]
    timer: 4m
  - text: Stir in most of the ketchup, then the rice, and fry for 2 minutes. Shape into an oval mound on each plate and wipe the pan.
    uses: [ketchup, rice]
    timer: 2m
  - text: Beat the eggs with the salt. For each omelette, melt a share of the remaining butter over a medium heat, pour in a share of the egg and stir briefly, then leave for 1 minute, until just set.
    uses: [egg, salt, butter]
    timer: 1m
  - text: Drape each omelette over its rice, tuck in the edges and finish with a stripe of the remaining ketchup.
    uses: [rice, ketchup]
