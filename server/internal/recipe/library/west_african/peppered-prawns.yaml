title: Lagos peppered prawns
description: Party prawns tossed in a rough, hot relish of red pepper and onion.
aliases: [peppered shrimp]
course: main
servings: 2
readyMinutes: 15
mainIngredient: prawn
tags: [spicy, light, one_pot]
ingredients:
  - { food: prawn, amount: 300 g, note: raw and peeled }
  - { food: bell pepper, amount: 1, note: red }
  - { food: onion, amount: 0.5 }
  - { food: chilli, amount: 2 }
  - { food: garlic, amount: 10 g, display: 2 cloves }
  - { food: salt, amount: 0.5 tsp }
  - { food: vegetable oil, amount: 3 tbsp }
steps:
  - text: Pulse or finely chop the bell pepper, onion, chillies and garlic to a rough relish.
    uses: [bell pepper, onion, chilli, garlic]
  - text: Heat the oil in a frying pan over a medium-high heat. Fry the relish with the salt for 6 minutes, until dry and sizzling.
    uses: [vegetable oil, salt]
    timer: 6m
  - text: Pat the prawns dry and stir them in.
    uses: [prawn]
  - text: Toss for 3 minutes, until curled, opaque and thickly coated.
    timer: 3m
