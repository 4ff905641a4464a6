title: Strawberry yogurt fool
description: Crushed berries rippled through softly whipped cream and yogurt.
aliases: [berry fool, strawberries and cream]
course: dessert
servings: 4
readyMinutes: 15
mainIngredient: strawberry
tags: [mild, kid_friendly]
ingredients:
  - { food: strawberry, amount: 400 g, note: hulled }
  - { food: yogurt, amount: 200 g, note: thick and plain }
  - { food: double cream, amount: 150 ml, note: cold }
  - { food: sugar, amount: 40 g }
steps:
  - text: Slice a few strawberries for the top. Crush the rest with the sugar and leave for 5 minutes, until syrupy.
    uses: [strawberry, sugar]
    timer: 5m
  - text: Whisk the cream until it just holds soft peaks, then fold in the yogurt.
    uses: [double cream, yogurt]
  - text: Fold in two thirds of the crushed strawberries, leaving pink streaks.
    uses: [strawberry]
  - text: Layer in glasses with the remainder and top with the sliced strawberries.
    uses: [strawberry]
