title: Saag paneer
description: Golden cubes of paneer folded through garlicky spiced spinach.
aliases: [palak paneer]
course: main
servings: 2
readyMinutes: 30
mainIngredient: spinach
tags: [mild]
ingredients:
  - { food: spinach, amount: 400 g }
  - { food: paneer, amount: 225 g, note: cubed }
  - { food: onion, amount: 1, note: finely chopped }
  - { food: garlic, amount: 15 g, display: 3 cloves, note: grated }
  - { food: garam masala, amount: 2 tsp }
  - { food: butter, amount: 25 g }
  - { food: water, amount: 80 ml }
  - { food: salt, amount: 0.5 tsp }
  - { food: vegetable oil, amount: 1 tbsp }
steps:
  - text: Put the spinach in a colander and pour boiling water over it until it wilts. Cool under the tap, squeeze lightly and chop finely.
    uses: [spinach]
  - text: Heat the oil in a non-stick pan over a medium-high heat and fry the paneer for 4 minutes, turning, until golden. Lift out.
    uses: [vegetable oil, paneer]
    timer: 4m
  - text: Melt the butter over a medium heat and cook the onion for 7 minutes, until soft. Stir in the garlic and garam masala until fragrant.
    uses: [butter, onion, garlic, garam masala]
    timer: 7m
  - text: Add the spinach, water, salt and paneer and simmer for 5 minutes, until thick and hot.
    uses: [spinach, water, salt, paneer]
    timer: 5m
