title: Choripán with salsa criolla
description: A split, seared sausage in crusty bread, dripping with sharp onion and pepper relish.
aliases: [choripan, argentinian sausage sandwich]
course: main
servings: 2
readyMinutes: 15
mainIngredient: sausage
tags: [spicy, hearty]
ingredients:
  - { food: sausage, amount: 260 g, note: coarse and thick }
  - { food: bread, amount: 180 g, note: crusty }
  - { food: tomato, amount: 1, note: finely diced }
  - { food: bell pepper, amount: 0.5, note: finely diced }
  - { food: onion, amount: 0.5, note: finely diced }
  - { food: chilli flake, amount: 1 tsp }
  - { food: vinegar, amount: 1 tbsp }
  - { food: olive oil, amount: 2 tbsp }
steps:
  - text: Split the sausages lengthways without cutting right through, and open them flat.
    uses: [sausage]
  - text: Fry in a little of the oil over a medium-high heat for 4 minutes a side, pressing down, until crusty with no pink left.
    uses: [olive oil]
    timer: 4m
  - text: Meanwhile, mix the tomato, pepper, onion, chilli flakes and vinegar with the remaining oil.
    uses: [tomato, bell pepper, onion, chilli flake, vinegar, olive oil]
  - text: Split the bread and toast it, cut side down, in the pan for 1 minute. Fill with the sausages and plenty of the chopped vegetables.
    uses: [bread]
    timer: 1m
