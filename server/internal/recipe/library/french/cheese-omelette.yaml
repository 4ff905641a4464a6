title: Cheese omelette
description: Soft, buttery eggs folded around melting cheese.
aliases: [omelette au fromage, cheese omelet]
course: main
servings: 2
readyMinutes: 10
mainIngredient: egg
tags: [mild, light, kid_friendly, one_pot]
ingredients:
  - { food: egg, amount: 4 }
  - { food: cheese, amount: 60 g, note: grated }
  - { food: butter, amount: 15 g }
  - { food: salt, amount: 0.25 tsp }
  - { food: black pepper, amount: 0.25 tsp }
steps:
  - text: Beat the eggs with the salt and pepper until no streaks of white remain.
    uses: [egg, salt, black pepper]
  - text: Melt the butter in a large non-stick frying pan over a medium heat until it foams.
    uses: [butter]
  - text: Pour in the eggs and cook for 2 minutes, drawing the set edges into the middle and tilting the pan to fill the gaps.
    uses: [egg]
    timer: 2m
  - text: Scatter over the cheese and cook on a low heat for 1 minute, until it melts and the egg is just set.
    uses: [cheese]
    timer: 1m
  - text: Fold the omelette in three, slide it out of the pan and divide between warm plates.
