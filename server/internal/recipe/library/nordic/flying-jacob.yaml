title: Flying Jacob
description: Sweden's 1970s classic of chicken, banana and bacon, baked in a tangy pink sauce with peanuts.
aliases: [flygande jakob]
course: main
servings: 4
readyMinutes: 45
mainIngredient: chicken breast
tags: [hearty, mild]
ingredients:
  - { food: chicken breast, amount: 600 g, note: in strips }
  - { food: banana, amount: 2, note: thickly sliced }
  - { food: bacon, amount: 140 g, note: chopped }
  - { food: double cream, amount: 250 ml }
  - { food: ketchup, amount: 90 g }
  - { food: peanut, amount: 50 g, note: roasted }
  - { food: paprika, amount: 2 tsp }
  - { food: salt, amount: 0.5 tsp }
steps:
  - text: Heat the oven to 220°C (200°C fan). Fry the bacon in a large dry pan over a medium heat for 6 minutes, until crisp, and scoop it out.
    uses: [bacon]
    timer: 6m
  - text: Toss the chicken with the paprika and salt and fry in the same fat over a high heat for 5 minutes, until golden. Spread in a baking dish with the bananas.
    uses: [chicken breast, paprika, salt, banana]
    timer: 5m
  - text: Whip the cream until it just holds its shape, fold in the ketchup and spread over the top.
    uses: [double cream, ketchup]
  - text: Bake for 18 minutes, until browned and bubbling and the chicken is cooked through. Scatter with the bacon and peanuts.
    uses: [peanut]
    timer: 18m
