title: Buckwheat with mushrooms and onions
description: Nutty toasted buckwheat tossed with deeply browned mushrooms, carrot and onion.
aliases: [kasha, grechka]
course: main
servings: 3
readyMinutes: 30
mainIngredient: buckwheat
tags: [hearty, mild]
ingredients:
  - { food: mushroom, amount: 400 g, note: sliced }
  - { food: buckwheat, amount: 200 g }
  - { food: onion, amount: 2, note: chopped }
  - { food: carrot, amount: 1, note: grated }
  - { food: garlic, amount: 10 g, display: 2 cloves, note: crushed }
  - { food: water, amount: 400 ml }
  - { food: vegetable oil, amount: 4 tbsp }
  - { food: salt, amount: 1 tsp }
steps:
  - text: Toast the buckwheat in a dry saucepan over a medium heat for 3 minutes, until fragrant.
    uses: [buckwheat]
    timer: 3m
  - text: Add the water and half the salt, cover and cook over a low heat for 14 minutes, until dry and tender.
    uses: [water, salt]
    timer: 14m
  - text: Meanwhile, fry the mushrooms, onions and carrot in the oil over a medium-high heat for 12 minutes, until well browned.
    uses: [mushroom, onion, carrot, vegetable oil]
    timer: 12m
  - text: Add the garlic and remaining salt, then fold in the buckwheat and fry for 2 minutes.
    uses: [garlic, salt]
    timer: 2m
