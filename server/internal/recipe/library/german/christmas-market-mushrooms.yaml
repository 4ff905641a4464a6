title: Christmas market mushrooms
description: Whole mushrooms fried with onion and paprika, with a dollop of garlic sour cream.
aliases: [champignonpfanne]
course: main
servings: 2
readyMinutes: 15
mainIngredient: mushroom
tags: [mild, light, one_pot]
ingredients:
  - { food: mushroom, amount: 500 g, note: small }
  - { food: onion, amount: 1, note: sliced }
  - { food: sour cream, amount: 120 g }
  - { food: garlic, amount: 10 g, display: 2 cloves, note: crushed }
  - { food: paprika, amount: 2 tsp }
  - { food: oregano, amount: 0.5 tsp }
  - { food: vegetable oil, amount: 2 tbsp }
  - { food: salt, amount: 0.5 tsp }
steps:
  - text: Heat the oil in a large frying pan over a high heat. Fry the mushrooms and onion for 8 minutes, shaking now and then, until well browned.
    uses: [vegetable oil, mushroom, onion]
    timer: 8m
  - text: Meanwhile, stir half the garlic and a little of the salt into the sour cream.
    uses: [garlic, salt, sour cream]
  - text: Lower the heat, add the paprika, oregano and the remaining garlic and salt, and toss for 2 minutes.
    uses: [paprika, oregano, garlic, salt]
    timer: 2m
  - text: Pile into bowls and spoon the cold sauce on top.
