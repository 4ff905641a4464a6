title: Pad kra pao
description: Fiery minced pork with a fistful of basil and a frilly fried egg.
aliases: [Thai basil pork, pad krapow]
course: main
servings: 2
readyMinutes: 15
mainIngredient: pork mince
tags: [spicy]
ingredients:
  - { food: pork mince, amount: 300 g }
  - { food: basil, amount: 25 g, display: 2 handfuls, note: holy or Thai if you can }
  - { food: chilli, amount: 3, note: chopped }
  - { food: garlic, amount: 25 g, display: 5 cloves, note: chopped }
  - { food: egg, amount: 2 }
  - { food: soy sauce, amount: 2 tbsp }
  - { food: sugar, amount: 1 tsp }
  - { food: water, amount: 3 tbsp }
  - { food: vegetable oil, amount: 3 tbsp }
steps:
  - text: Heat the oil in a wok over a high heat. Fry the eggs for 2 minutes, until the edges are brown and the whites set, then lift out.
    uses: [vegetable oil, egg]
    timer: 2m
  - text: Pour off half the oil. Fry the garlic and chillies for 20 seconds.
    uses: [garlic, chilli]
    timer: 20s
  - text: Add the pork and stir-fry for 5 minutes, breaking it up, until no pink remains.
    uses: [pork mince]
    timer: 5m
  - text: Stir in the soy sauce, sugar and water. Take off the heat, fold in the basil and top each plate with an egg.
    uses: [soy sauce, sugar, water, basil, egg]
