title: Kelewele
description: Ghanaian night-market plantain, fried dark with ginger and chilli.
aliases: [spiced fried plantain]
course: side
servings: 3
readyMinutes: 35
mainIngredient: plantain
tags: [spicy]
ingredients:
  - { food: plantain, amount: 3, note: ripe with black patches }
  - { food: ginger, amount: 30 g, note: finely grated }
  - { food: onion, amount: 0.25, note: finely grated }
  - { food: chilli powder, amount: 1 tsp }
  - { food: salt, amount: 0.5 tsp }
  - { food: vegetable oil, amount: 200 ml, note: for frying }
steps:
  - text: Peel the plantains and cut them into 2 cm pieces.
    uses: [plantain]
  - text: Toss with the ginger, onion, chilli powder and salt and leave for 10 minutes.
    uses: [ginger, onion, chilli powder, salt]
    timer: 10m
  - text: Heat the oil in a deep pan, no more than a third full, over a medium-high heat until a piece sizzles at once. Never leave the pan unattended.
    uses: [vegetable oil]
  - text: Shake off any liquid, which would make the oil spit, and fry in batches for 4 minutes each, turning, until dark gold at the edges. Drain on kitchen paper.
    timer: 4m
