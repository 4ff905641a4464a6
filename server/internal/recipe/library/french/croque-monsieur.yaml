title: Croque monsieur
description: The café ham and cheese sandwich, blanketed in béchamel and grilled.
aliases: [ham and cheese toastie]
course: main
servings: 2
readyMinutes: 20
mainIngredient: ham
tags: [hearty, mild, kid_friendly]
ingredients:
  - { food: ham, amount: 100 g, display: 4 slices }
  - { food: bread, amount: 160 g, display: 4 slices }
  - { food: cheese, amount: 110 g, note: grated }
  - { food: milk, amount: 170 ml }
  - { food: butter, amount: 15 g }
  - { food: flour, amount: 15 g }
  - { food: mustard, amount: 2 tsp }
steps:
  - text: Melt the butter in a small pan over a medium heat and stir in the flour. Gradually whisk in the milk and simmer for 3 minutes, until very thick.
    uses: [butter, flour, milk]
    timer: 3m
  - text: Heat the grill to medium and lightly toast the bread on both sides.
    uses: [bread]
  - text: Spread half the slices with the mustard and a little sauce. Add the ham and half the cheese, then close the sandwiches.
    uses: [mustard, ham, cheese]
  - text: Cover the tops with the remaining sauce and cheese. Grill for 5 minutes, until browned and melted through.
    uses: [cheese]
    timer: 5m
