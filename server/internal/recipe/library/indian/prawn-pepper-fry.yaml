title: Kerala prawn pepper fry
description: Prawns tossed with browned onion, ginger and plenty of black pepper.
aliases: [prawn masala, prawn curry]
course: main
servings: 2
readyMinutes: 15
mainIngredient: prawn
tags: [spicy, light, one_pot]
ingredients:
  - { food: prawn, amount: 300 g, note: raw and peeled }
  - { food: onion, amount: 1, note: thinly sliced }
  - { food: garlic, amount: 15 g, display: 3 cloves, note: sliced }
  - { food: ginger, amount: 15 g, note: shredded }
  - { food: turmeric, amount: 0.5 tsp }
  - { food: lime, amount: 0.5 }
  - { food: black pepper, amount: 1.5 tsp, note: coarsely ground }
  - { food: salt, amount: 0.5 tsp }
  - { food: vegetable oil, amount: 2 tbsp }
steps:
  - text: Toss the prawns with the turmeric, salt and half the black pepper.
    uses: [prawn, turmeric, salt, black pepper]
  - text: Heat the oil in a frying pan over a medium-high heat and fry the onion, garlic and ginger for 5 minutes, until browned.
    uses: [vegetable oil, onion, garlic, ginger]
    timer: 5m
  - text: Add the prawns and stir for 3 minutes, until curled and opaque right through.
    uses: [prawn]
    timer: 3m
  - text: Toss with the remaining black pepper and squeeze over the lime.
    uses: [black pepper, lime]
