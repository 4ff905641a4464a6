title: Finnish blueberry oven pancake
description: One big, billowing pancake, soft in the middle and bursting with blueberries.
aliases: [pannukakku, ugnspannkaka]
course: breakfast
servings: 4
readyMinutes: 50
mainIngredient: blueberry
tags: [mild, kid_friendly]
ingredients:
  - { food: blueberry, amount: 200 g }
  - { food: milk, amount: 500 ml }
  - { food: egg, amount: 3 }
  - { food: flour, amount: 160 g }
  - { food: sugar, amount: 45 g }
  - { food: butter, amount: 40 g }
  - { food: salt, amount: 0.5 tsp }
steps:
  - text: Whisk the eggs, flour, salt, most of the sugar and half the milk until smooth, then whisk in the remaining milk. Rest for 15 minutes while the oven heats to 220°C (200°C fan).
    uses: [egg, flour, salt, sugar, milk]
    timer: 15m
  - text: Melt the butter in a 20 by 30 cm tin in the oven for 2 minutes, and swirl it up the sides.
    uses: [butter]
    timer: 2m
  - text: Pour in the batter and scatter with the blueberries. Bake for 25 minutes, until puffed, browned and set.
    uses: [blueberry]
    timer: 25m
  - text: Sprinkle with the remaining sugar and cut into squares. It will sink as it cools.
    uses: [sugar]
