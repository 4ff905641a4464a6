title: Ecuadorian prawn ceviche
description: Poached prawns in a cold, zingy bath of lime, orange, tomato and chilli.
aliases: [ceviche, ceviche de camaron]
course: main
servings: 2
readyMinutes: 20
mainIngredient: prawn
tags: [spicy, light, salad]
ingredients:
  - { food: prawn, amount: 300 g, note: raw and peeled }
  - { food: lime, amount: 3 }
  - { food: orange, amount: 1 }
  - { food: tomato, amount: 2, note: finely diced }
  - { food: onion, amount: 0.5, note: sliced paper thin }
  - { food: chilli, amount: 1, note: finely chopped }
  - { food: coriander, amount: 10 g, note: chopped }
  - { food: salt, amount: 0.75 tsp }
steps:
  - text: Rinse the onion and toss it in a bowl with the salt, the chilli and the juice of the limes.
    uses: [onion, salt, chilli, lime]
  - text: Simmer the prawns for 2 to 3 minutes, until pink and opaque throughout. Drain and rinse under the cold tap until cool.
    uses: [prawn]
    timer: 2m
  - text: Add them to the bowl with the tomatoes and the juice of the orange. Chill for 5 minutes.
    uses: [tomato, orange]
    timer: 5m
  - text: Stir in the coriander and serve in bowls with all the juices.
    uses: [coriander]
