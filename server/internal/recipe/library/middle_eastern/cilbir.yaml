title: Turkish eggs on garlic yogurt
description: Poached eggs on garlicky yogurt, with a spoonful of foaming chilli butter.
aliases: [cilbir]
course: breakfast
servings: 2
readyMinutes: 15
mainIngredient: egg
tags: [spicy, light]
ingredients:
  - { food: egg, amount: 4, note: very fresh }
  - { food: yogurt, amount: 250 g, note: thick and at room temperature }
  - { food: garlic, amount: 5 g, display: 1 clove, note: crushed }
  - { food: butter, amount: 30 g }
  - { food: chilli flake, amount: 1 tsp, note: mild Turkish if possible }
  - { food: vinegar, amount: 1 tbsp }
  - { food: salt, amount: 0.25 tsp }
steps:
  - text: Beat the yogurt with the garlic and salt and spread it in shallow bowls.
    uses: [yogurt, garlic, salt]
  - text: Melt the butter in a small pan over a medium heat for 2 minutes, until it smells toasty. Off the heat, stir in the chilli flakes.
    uses: [butter, chilli flake]
    timer: 2m
  - text: Bring a wide pan of water to a bare simmer and add the vinegar. Slip in the eggs one at a time from a cup and poach for 3 minutes, until the whites are set.
    uses: [vinegar, egg]
    timer: 3m
  - text: Lift out with a slotted spoon, drain well, set on the yogurt and spoon the red butter over.
