title: Tomato and egg stir-fry
description: Soft folds of egg in sweet, juicy tomatoes, the first dish most Chinese cooks learn.
aliases: [fan qie chao dan, tomato egg]
course: main
servings: 2
readyMinutes: 15
mainIngredient: egg
tags: [mild, light, kid_friendly, one_pot]
ingredients:
  - { food: egg, amount: 5 }
  - { food: tomato, amount: 4, note: cut into wedges }
  - { food: garlic, amount: 5 g, display: 1 clove, note: chopped }
  - { food: sugar, amount: 1 tsp }
  - { food: salt, amount: 0.5 tsp }
  - { food: vegetable oil, amount: 2 tbsp }
steps:
  - text: Beat the eggs with half the salt until no streaks remain.
    uses: [egg, salt]
  - text: Heat half the oil in a wok over a medium-high heat. Pour in the eggs and push them around for 1 minute, until they form large soft curds. Slide onto a plate.
    uses: [vegetable oil, egg]
    timer: 1m
  - text: Add the remaining oil, the garlic, tomatoes, sugar and remaining salt. Cook for 4 minutes, pressing gently, until the tomatoes slump and run.
    uses: [vegetable oil, garlic, tomato, sugar, salt]
    timer: 4m
  - text: Fold the eggs back in and cook for 30 seconds, until set and coated in the juices.
    uses: [egg]
    timer: 30s
