title: Mućkalica
description: A fast pan version of southern Serbia's hot jumble of seared pork, peppers and tomato.
aliases: [muckalica, serbian pork and peppers]
course: main
servings: 2
readyMinutes: 15
mainIngredient: pork chop
tags: [spicy, one_pot]
ingredients:
  - { food: pork chop, amount: 300 g, note: boneless and thinly sliced }
  - { food: bell pepper, amount: 2, note: thinly sliced }
  - { food: tomato, amount: 2, note: chopped }
  - { food: onion, amount: 0.5, note: thinly sliced }
  - { food: chilli flake, amount: 1 tsp }
  - { food: paprika, amount: 2 tsp }
  - { food: vegetable oil, amount: 2 tbsp }
  - { food: salt, amount: 0.75 tsp }
steps:
  - text: Heat the oil in a large frying pan over a high heat. Sprinkle the pork with the salt and sear for 2 minutes, until browned.
    uses: [vegetable oil, pork chop, salt]
    timer: 2m
  - text: Add the peppers and onion and toss for 4 minutes, until charred in places.
    uses: [bell pepper, onion]
    timer: 4m
  - text: Stir in the paprika and chilli flakes, then the tomatoes.
    uses: [paprika, chilli flake, tomato]
  - text: Bubble for 3 minutes, until the tomatoes collapse into a sauce and the pork is cooked through.
    timer: 3m
