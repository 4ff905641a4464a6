title: Alexandrian chilli prawns
description: Prawns flashed in a hot pan with green pepper, chilli, cumin and lime.
aliases: [gambari eskandarani]
course: main
servings: 2
readyMinutes: 12
mainIngredient: prawn
tags: [spicy, light, one_pot]
ingredients:
  - { food: prawn, amount: 300 g, note: raw and peeled }
  - { food: bell pepper, amount: 1, note: green and thinly sliced }
  - { food: chilli, amount: 1, note: sliced }
  - { food: garlic, amount: 20 g, display: 4 cloves, note: chopped }
  - { food: cumin, amount: 1.5 tsp }
  - { food: lime, amount: 1 }
  - { food: olive oil, amount: 2 tbsp }
  - { food: salt, amount: 0.5 tsp }
steps:
  - text: Pat the prawns dry and toss with the cumin and salt.
    uses: [prawn, cumin, salt]
  - text: Heat the oil in a large frying pan over a high heat and fry the pepper for 3 minutes, until blistered.
    uses: [olive oil, bell pepper]
    timer: 3m
  - text: Add the prawns, garlic and chilli and toss for 3 minutes, until the prawns are pink and opaque throughout.
    uses: [garlic, chilli]
    timer: 3m
  - text: Off the heat, squeeze in the lime, scrape up the juices and serve.
    uses: [lime]
