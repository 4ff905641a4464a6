title: Nigerian egg stew
description: Eggs set in big soft curds through a peppery fried tomato sauce.
aliases: [egg sauce]
course: main
servings: 2
readyMinutes: 20
mainIngredient: egg
tags: [spicy, light, one_pot]
ingredients:
  - { food: egg, amount: 5 }
  - { food: tomato, amount: 3, note: chopped }
  - { food: onion, amount: 0.5, note: sliced }
  - { food: bell pepper, amount: 0.5, note: diced }
  - { food: chilli, amount: 1, note: finely chopped }
  - { food: salt, amount: 0.5 tsp }
  - { food: vegetable oil, amount: 3 tbsp }
steps:
  - text: Heat the oil in a frying pan over a medium-high heat and fry the onion for 2 minutes.
    uses: [vegetable oil, onion]
    timer: 2m
  - text: Add the tomatoes, bell pepper, chilli and salt. Cook for 5 minutes, until the juice has boiled away.
    uses: [tomato, bell pepper, chilli, salt]
    timer: 5m
  - text: Beat the eggs, pour them over and leave undisturbed over a medium heat for 1 minute.
    uses: [egg]
    timer: 1m
  - text: Fold gently for 2 minutes, until set in large pieces.
    timer: 2m
