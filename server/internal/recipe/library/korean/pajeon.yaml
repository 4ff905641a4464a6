title: Pajeon
description: Lacy, crisp pancakes packed with whole lengths of spring onion.
aliases: [Korean spring onion pancake, scallion pancake]
course: main
servings: 2
readyMinutes: 25
mainIngredient: spring onion
tags: [mild, kid_friendly]
ingredients:
  - { food: spring onion, amount: 10, note: halved lengthways and across }
  - { food: flour, amount: 150 g }
  - { food: water, amount: 220 ml, note: very cold }
  - { food: soy sauce, amount: 2 tbsp }
  - { food: vinegar, amount: 1 tbsp }
  - { food: sugar, amount: 0.5 tsp }
  - { food: salt, amount: 0.5 tsp }
  - { food: vegetable oil, amount: 4 tbsp }
steps:
  - text: Stir the soy sauce, vinegar and sugar together for dipping.
    uses: [soy sauce, vinegar, sugar]
  - text: Whisk the flour, salt and water briefly to a thin batter. A few lumps are fine.
    uses: [flour, salt, water]
  - text: Heat half the oil in a non-stick pan over a medium-high heat. Lay in half the spring onions side by side, pour over half the batter and fry for 4 minutes, until crisp underneath.
    uses: [vegetable oil, spring onion]
    timer: 4m
  - text: Flip, press flat and fry for 3 minutes more, until browned and cooked in the centre.
    timer: 3m
  - text: Repeat with the remaining oil, spring onions and batter. Cut into squares and serve with the dip.
    uses: [vegetable oil, spring onion]
