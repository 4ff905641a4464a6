title: BLT sandwich
description: Crisp bacon, ripe tomato and cold lettuce on toast.
aliases: [bacon lettuce and tomato, bacon sandwich]
course: main
servings: 2
readyMinutes: 15
mainIngredient: bacon
tags: [mild]
ingredients:
  - { food: bacon, amount: 150 g, display: 6 rashers }
  - { food: bread, amount: 160 g, display: 4 slices }
  - { food: tomato, amount: 2, note: thickly sliced }
  - { food: lettuce, amount: 60 g, display: 4 leaves }
  - { food: mayonnaise, amount: 2 tbsp }
  - { food: black pepper, amount: 0.25 tsp }
steps:
  - text: Lay the bacon in a cold frying pan and set it over a medium heat. Fry for 7 to 8 minutes, turning, until browned and crisp. Drain on kitchen paper.
    uses: [bacon]
    timer: 7m
  - text: Meanwhile, toast the bread and sprinkle the tomatoes with the pepper.
    uses: [bread, tomato, black pepper]
  - text: Spread each slice of toast with mayonnaise.
    uses: [mayonnaise]
  - text: Layer the lettuce, tomatoes and bacon on half the slices, close the sandwiches and cut corner to corner.
    uses: [lettuce, tomato, bacon]
