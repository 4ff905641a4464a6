title: Okonomiyaki
description: A thick Osaka cabbage pancake striped with a tangy sauce and mayonnaise.
aliases: [Japanese cabbage pancake]
course: main
servings: 2
readyMinutes: 30
mainIngredient: cabbage
tags: [mild, kid_friendly, hearty]
ingredients:
  - { food: cabbage, amount: 300 g, note: finely shredded }
  - { food: egg, amount: 3 }
  - { food: flour, amount: 110 g }
  - { food: ketchup, amount: 2 tbsp }
  - { food: soy sauce, amount: 1 tbsp }
  - { food: mayonnaise, amount: 2 tbsp }
  - { food: water, amount: 90 ml }
  - { food: salt, amount: 0.5 tsp }
  - { food: vegetable oil, amount: 2 tbsp }
steps:
  - text: Whisk the flour, eggs, water and salt until just smooth, then fold in the cabbage.
    uses: [flour, egg, water, salt, cabbage]
  - text: Heat half the oil in a 24 cm non-stick pan over a medium-low heat. Pile in the mixture, pat it level, cover and cook for 8 minutes, until browned underneath.
    uses: [vegetable oil]
    timer: 8m
  - text: Slide it onto a plate, add the remaining oil to the pan and flip it back in. Cook uncovered for 7 minutes, until no wet batter shows when you cut the centre.
    uses: [vegetable oil]
    timer: 7m
  - text: Mix the ketchup and soy sauce, brush over the top and zigzag with the mayonnaise. Cut into wedges.
    uses: [ketchup, soy sauce, mayonnaise]
