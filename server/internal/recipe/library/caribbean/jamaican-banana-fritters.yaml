title: Jamaican banana fritters
description: Soft, lacy-edged fritters that make the most of blackened bananas.
aliases: [banana fritters]
course: breakfast
servings: 3
readyMinutes: 20
mainIngredient: banana
tags: [mild, kid_friendly]
ingredients:
  - { food: banana, amount: 3, note: very ripe }
  - { food: flour, amount: 110 g }
  - { food: sugar, amount: 2 tbsp }
  - { food: baking powder, amount: 1 tsp }
  - { food: cinnamon, amount: 0.5 tsp, note: ground }
  - { food: water, amount: 3 tbsp }
  - { food: salt, amount: 0.25 tsp }
  - { food: vegetable oil, amount: 4 tbsp }
steps:
  - text: Mash the bananas with the water and most of the sugar.
    uses: [banana, water, sugar]
  - text: Stir in the flour, baking powder, cinnamon and salt to make a batter that drops from the spoon.
    uses: [flour, baking powder, cinnamon, salt]
  - text: Heat the oil in a frying pan over a medium heat. Fry spoonfuls in batches for 4 minutes each, turning when bubbles appear, until deep brown and cooked in the middle.
    uses: [vegetable oil]
    timer: 4m
  - text: Drain on kitchen paper and sprinkle with the remaining sugar.
    uses: [sugar]
