title: Prawn po' boy
description: Crunchy fried prawns in a baguette with lettuce, tomato and hot mayonnaise.
aliases: [shrimp po boy, prawn sandwich]
course: main
servings: 2
readyMinutes: 25
mainIngredient: prawn
tags: [hearty, spicy]
ingredients:
  - { food: prawn, amount: 250 g, note: raw and peeled }
  - { food: baguette, amount: 220 g, note: halved and split }
  - { food: polenta, amount: 60 g, note: fine }
  - { food: cajun seasoning, amount: 2 tsp }
  - { food: mayonnaise, amount: 3 tbsp }
  - { food: hot sauce, amount: 2 tsp }
  - { food: lettuce, amount: 60 g, note: shredded }
  - { food: tomato, amount: 1, note: sliced }
  - { food: vegetable oil, amount: 120 ml, note: for frying }
steps:
  - text: Stir the mayonnaise with the hot sauce. Toss the prawns with a spoonful of it, keeping the rest away from the raw prawns.
    uses: [mayonnaise, hot sauce, prawn]
  - text: Mix the polenta and cajun seasoning and roll the prawns in it until coated.
    uses: [polenta, cajun seasoning, prawn]
  - text: Heat the oil in a deep frying pan over a medium-high heat, until a pinch of the coating sizzles. Fry the prawns for 3 to 4 minutes, turning once, until crisp and opaque inside. Drain on kitchen paper.
    uses: [vegetable oil, prawn]
    timer: 3m
  - text: Spread the baguette with the remaining mayonnaise and pack with the lettuce, tomato and prawns.
    uses: [baguette, mayonnaise, lettuce, tomato, prawn]
