title: Pineapple chow
description: A Trinidadian salad of pineapple and cucumber in lime, garlic and hot pepper.
aliases: [Trini chow, pineapple salad]
course: side
servings: 4
readyMinutes: 15
mainIngredient: pineapple
tags: [spicy, salad, light]
ingredients:
  - { food: pineapple, amount: 500 g, note: cut into chunks }
  - { food: cucumber, amount: 0.5, note: cut into chunks }
  - { food: lime, amount: 1, note: juiced }
  - { food: garlic, amount: 5 g, display: 1 clove, note: grated }
  - { food: chilli, amount: 1, note: finely chopped }
  - { food: coriander, amount: 10 g, display: 1 handful, note: finely chopped }
  - { food: salt, amount: 0.5 tsp }
steps:
  - text: Crush the garlic, chilli and salt together in a large bowl with the back of a spoon.
    uses: [garlic, chilli, salt]
  - text: Stir in the lime juice and coriander.
    uses: [lime, coriander]
  - text: Add the pineapple and cucumber and toss well.
    uses: [pineapple, cucumber]
  - text: Leave for 5 minutes, until juicy, and toss again before serving.
    timer: 5m
