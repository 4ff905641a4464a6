title: Quiche Lorraine
description: Smoky bacon in a softly set, creamy filling and a crisp homemade crust.
aliases: [quiche, bacon and egg tart]
course: main
servings: 6
readyMinutes: 105
mainIngredient: egg
tags: [hearty, mild]
ingredients:
  - { food: egg, amount: 3 }
  - { food: bacon, amount: 200 g, note: diced }
  - { food: cream, amount: 300 ml }
  - { food: cheese, amount: 80 g, note: grated }
  - { food: flour, amount: 200 g, note: plus a little for dusting }
  - { food: butter, amount: 100 g, note: cold and cubed }
  - { food: water, amount: 3 tbsp, note: cold }
  - { food: black pepper, amount: 0.25 tsp }
steps:
  - text: Rub the butter into the flour until sandy, then bring it together with the water. Roll out, line a 23 cm tart tin, prick the base and chill for 20 minutes.
    uses: [butter, flour, water]
    timer: 20m
  - text: Heat the oven to 200°C (180°C fan). Line the pastry with paper and baking weights and bake for 15 minutes.
    timer: 15m
  - text: Remove the paper and weights and bake for 5 minutes, until the base is dry. Lower the oven to 180°C (160°C fan).
    timer: 5m
  - text: Meanwhile, fry the bacon over a medium heat for 6 minutes, until golden. Whisk the eggs with the cream and pepper.
    uses: [bacon, egg, cream, black pepper]
    timer: 6m
  - text: Scatter the bacon and cheese into the case and pour in the egg mixture. Bake for 30 to 35 minutes, until golden and just set in the centre.
    uses: [bacon, cheese, egg]
    timer: 30m
  - text: Cool in the tin for 10 minutes before slicing.
    timer: 10m
