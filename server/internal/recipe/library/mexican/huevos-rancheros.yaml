title: Huevos rancheros
description: Fried eggs on tortillas with a quick, hot tomato salsa.
aliases: [ranch eggs, mexican eggs]
course: main
servings: 2
readyMinutes: 15
mainIngredient: egg
tags: [spicy]
ingredients:
  - { food: egg, amount: 4 }
  - { food: tortilla, amount: 4, note: small }
  - { food: tomato, amount: 3, note: chopped }
  - { food: chilli, amount: 1, note: finely chopped }
  - { food: onion, amount: 0.5, note: finely chopped }
  - { food: cumin, amount: 0.5 tsp }
  - { food: vegetable oil, amount: 3 tbsp }
  - { food: salt, amount: 0.5 tsp }
steps:
  - text: Heat a third of the oil in a saucepan over a medium-high heat. Add the onion, chilli, tomatoes, cumin and salt and cook for 7 minutes, until saucy.
    uses: [vegetable oil, onion, chilli, tomato, cumin, salt]
    timer: 7m
  - text: Meanwhile, fry the tortillas briefly on both sides in a little more oil, until hot and pliable. Lay them on plates.
    uses: [tortilla, vegetable oil]
  - text: Fry the eggs in the remaining oil over a medium heat for 3 minutes, until the whites are set.
    uses: [egg, vegetable oil]
    timer: 3m
  - text: Slide an egg onto each tortilla and spoon the salsa around the yolks.
