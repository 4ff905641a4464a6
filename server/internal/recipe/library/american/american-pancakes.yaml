title: American pancakes
description: A fluffy stack dotted with blueberries and soaked in maple syrup.
aliases: [pancakes, blueberry pancakes, fluffy pancakes]
course: breakfast
servings: 4
readyMinutes: 25
mainIngredient: flour
tags: [mild, kid_friendly]
ingredients:
  - { food: flour, amount: 220 g }
  - { food: milk, amount: 260 ml }
  - { food: egg, amount: 2 }
  - { food: baking powder, amount: 3 tsp }
  - { food: sugar, amount: 25 g }
  - { food: butter, amount: 45 g, note: melted }
  - { food: blueberry, amount: 150 g }
  - { food: maple syrup, amount: 4 tbsp }
  - { food: salt, amount: 0.25 tsp }
steps:
  - text: Whisk the flour, baking powder, sugar and salt in a bowl.
    uses: [flour, baking powder, sugar, salt]
  - text: Beat in the milk, eggs and two thirds of the butter, stopping while a few lumps remain.
    uses: [milk, egg, butter]
  - text: Heat a large non-stick pan over a medium heat and brush with a little of the remaining butter. Add small ladlefuls of batter, dot with blueberries and cook for 2 minutes, until bubbles burst on top.
    uses: [butter, blueberry]
    timer: 2m
  - text: Flip and cook for 1 to 2 minutes, until golden and springy. Repeat with the rest of the batter.
    timer: 1m
  - text: Stack the pancakes and pour over the maple syrup.
    uses: [maple syrup]
