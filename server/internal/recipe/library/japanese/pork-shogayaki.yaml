title: Pork shogayaki
description: Thin slices of pork in a fresh ginger glaze, with a heap of crisp cabbage.
aliases: [ginger pork]
course: main
servings: 2
readyMinutes: 15
mainIngredient: pork
tags: [mild, one_pot]
ingredients:
  - { food: pork, amount: 320 g, note: loin steaks sliced thinly }
  - { food: ginger, amount: 25 g, note: grated }
  - { food: onion, amount: 0.5, note: thinly sliced }
  - { food: cabbage, amount: 150 g, note: very finely shredded }
  - { food: soy sauce, amount: 2 tbsp }
  - { food: sugar, amount: 2 tsp }
  - { food: water, amount: 2 tbsp }
  - { food: vegetable oil, amount: 1 tbsp }
steps:
  - text: Put the cabbage in cold water to crisp. Mix the ginger, soy sauce, sugar and measured water.
    uses: [cabbage, ginger, soy sauce, sugar, water]
  - text: Heat the oil in a wide pan over a high heat and fry the pork and onion for 5 minutes, until browned with no pink left.
    uses: [vegetable oil, pork, onion]
    timer: 5m
  - text: Pour in the sauce and toss for 1 minute, until it coats the meat.
    timer: 1m
  - text: Drain the cabbage well and pile it beside the pork to catch the juices.
    uses: [cabbage, pork]
