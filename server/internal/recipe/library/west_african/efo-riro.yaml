title: Efo riro with mushrooms
description: A Yoruba stew of spinach in a rich, coarse red pepper sauce.
aliases: [efo riro, Nigerian spinach stew]
course: main
servings: 2
readyMinutes: 30
mainIngredient: spinach
tags: [spicy, light, one_pot]
ingredients:
  - { food: spinach, amount: 400 g }
  - { food: mushroom, amount: 200 g, note: quartered }
  - { food: bell pepper, amount: 2, note: red }
  - { food: onion, amount: 1 }
  - { food: chilli, amount: 1, note: Scotch bonnet if you like it hot }
  - { food: paprika, amount: 1 tsp }
  - { food: salt, amount: 0.75 tsp }
  - { food: vegetable oil, amount: 4 tbsp }
steps:
  - text: Wilt the spinach with boiling water in a colander. Cool, squeeze dry and chop.
    uses: [spinach]
  - text: Pulse the bell peppers, onion and chilli to a coarse paste.
    uses: [bell pepper, onion, chilli]
  - text: Heat the oil in a wide pan over a high heat and brown the mushrooms for 4 minutes.
    uses: [vegetable oil, mushroom]
    timer: 4m
  - text: Add the paste, paprika and salt and fry over a medium heat for 12 minutes, until the water has gone and the oil shows.
    uses: [paprika, salt]
    timer: 12m
  - text: Fold in the spinach and heat for 2 minutes, so that it stays green.
    uses: [spinach]
    timer: 2m
