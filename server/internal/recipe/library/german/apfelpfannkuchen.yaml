title: German apple pancakes
description: Thick, tender pancakes with apple slices cooked into them and a crunch of cinnamon sugar.
aliases: [apfelpfannkuchen]
course: dessert
servings: 4
readyMinutes: 35
mainIngredient: apple
tags: [mild, kid_friendly]
ingredients:
  - { food: apple, amount: 3, note: cored and thinly sliced }
  - { food: flour, amount: 180 g }
  - { food: egg, amount: 3 }
  - { food: milk, amount: 300 ml }
  - { food: sugar, amount: 50 g }
  - { food: butter, amount: 40 g }
  - { food: cinnamon, amount: 1 tsp }
steps:
  - text: Whisk the flour, eggs, milk and half the sugar to a smooth batter. Mix the remaining sugar with the cinnamon.
    uses: [flour, egg, milk, sugar, cinnamon]
  - text: Melt a knob of the butter in a frying pan over a medium heat. Lay in a single layer of the apples and fry for 1 minute.
    uses: [butter, apple]
    timer: 1m
  - text: Pour in a large ladleful of batter and cook for 3 minutes, until almost set on top.
    timer: 3m
  - text: Turn with the help of a plate and cook for 2 minutes, until golden. Repeat with the rest, sprinkling each with the spiced sugar.
    timer: 2m
