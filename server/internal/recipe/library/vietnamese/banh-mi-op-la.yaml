title: Banh mi op la
description: Crisp-edged eggs with soy sauce and pepper, tucked into a baguette.
aliases: [Vietnamese fried egg baguette]
course: breakfast
servings: 2
readyMinutes: 10
mainIngredient: egg
tags: [mild]
ingredients:
  - { food: egg, amount: 4 }
  - { food: baguette, amount: 200 g }
  - { food: cucumber, amount: 0.25, note: thinly sliced }
  - { food: onion, amount: 0.5, note: thinly sliced }
  - { food: soy sauce, amount: 2 tsp }
  - { food: black pepper, amount: 0.25 tsp }
  - { food: vegetable oil, amount: 2 tbsp }
steps:
  - text: Heat the oil in a wide pan over a medium-high heat and fry the onion for 2 minutes.
    uses: [vegetable oil, onion]
    timer: 2m
  - text: Crack the eggs on top and fry for 3 minutes, until the edges are lacy and the whites set.
    uses: [egg]
    timer: 3m
  - text: Sprinkle with the soy sauce and black pepper.
    uses: [soy sauce, black pepper]
  - text: Cut the baguette into lengths, split them, line with the cucumber and slide in the eggs.
    uses: [baguette, cucumber, egg]
