title: Strammer Max
description: Butter-fried bread under ham, melting cheese and a fried egg.
aliases: [ham and egg open sandwich]
course: main
servings: 2
readyMinutes: 10
mainIngredient: ham
tags: [mild, kid_friendly, one_pot]
ingredients:
  - { food: ham, amount: 100 g, note: smoked if possible }
  - { food: egg, amount: 2 }
  - { food: bread, amount: 100 g, display: 2 slices, note: rye or sourdough }
  - { food: cheese, amount: 50 g, note: sliced }
  - { food: butter, amount: 25 g }
  - { food: black pepper, amount: 0.25 tsp }
steps:
  - text: Melt half the butter in a large frying pan over a medium heat and fry the bread for 2 minutes a side, until golden.
    uses: [butter, bread]
    timer: 2m
  - text: Move to plates and cover at once with the cheese and then the ham.
    uses: [cheese, ham]
  - text: Add the remaining butter to the pan and fry the eggs for 3 minutes, until the whites are set.
    uses: [butter, egg]
    timer: 3m
  - text: Slide an egg on to each slice and finish with the black pepper.
    uses: [black pepper]
