title: Mămăligă with feta and fried eggs
description: Romania's soft golden polenta with salty cheese, sour cream and an egg on top.
aliases: [mamaliga, banosh]
course: main
servings: 2
readyMinutes: 15
mainIngredient: polenta
tags: [hearty, mild]
ingredients:
  - { food: polenta, amount: 125 g, note: quick-cook }
  - { food: feta, amount: 100 g }
  - { food: sour cream, amount: 80 g }
  - { food: egg, amount: 2 }
  - { food: butter, amount: 30 g }
  - { food: water, amount: 600 ml }
  - { food: salt, amount: 0.5 tsp }
steps:
  - text: Bring the water and salt to the boil and pour in the polenta in a thin stream, whisking.
    uses: [water, salt, polenta]
  - text: Stir over a low heat for 5 minutes, until thick and smooth. Beat in half the butter and cover.
    uses: [butter]
    timer: 5m
  - text: Fry the eggs in the remaining butter over a medium heat for 3 minutes, until the whites are set.
    uses: [egg, butter]
    timer: 3m
  - text: Spoon the polenta into bowls, crumble the feta over and top with the sour cream and eggs.
    uses: [feta, sour cream]
