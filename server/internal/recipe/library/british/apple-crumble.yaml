title: Apple crumble
description: Soft baked apples under a thick, buttery crumble.
aliases: [apple crisp, fruit crumble]
course: dessert
servings: 6
readyMinutes: 60
mainIngredient: apple
tags: [mild, kid_friendly]
ingredients:
  - { food: apple, amount: 900 g, note: peeled and cut into chunks }
  - { food: flour, amount: 200 g }
  - { food: butter, amount: 120 g, note: cold and cubed }
  - { food: sugar, amount: 130 g }
  - { food: cinnamon, amount: 1 tsp }
  - { food: water, amount: 2 tbsp }
steps:
  - text: Heat the oven to 190°C (170°C fan). In a baking dish, toss the apples with the cinnamon, water and a quarter of the sugar.
    uses: [apple, cinnamon, water, sugar]
  - text: Rub the butter into the flour with your fingertips until it looks like coarse crumbs. Stir in the remaining sugar.
    uses: [butter, flour, sugar]
  - text: Squeeze a few handfuls into clumps and scatter it all over the apples, without pressing down.
  - text: Bake for 35 to 40 minutes, until golden and the juices bubble at the edges.
    timer: 35m
  - text: Leave to settle for 5 minutes before serving.
    timer: 5m
