title: Piperade with eggs
description: Basque peppers and tomato, hot with chilli and folded with soft eggs.
aliases: [basque eggs, peppers and eggs]
course: main
servings: 2
readyMinutes: 15
mainIngredient: bell pepper
tags: [spicy, light, one_pot]
ingredients:
  - { food: bell pepper, amount: 2, note: thinly sliced }
  - { food: egg, amount: 4, note: beaten }
  - { food: tomato, amount: 1, note: chopped }
  - { food: onion, amount: 0.5, note: thinly sliced }
  - { food: garlic, amount: 5 g, display: 1 clove, note: chopped }
  - { food: chilli flake, amount: 1 tsp }
  - { food: olive oil, amount: 2 tbsp }
  - { food: salt, amount: 0.5 tsp }
steps:
  - text: Heat the oil in a large frying pan over a high heat. Fry the peppers and onion with the salt for 5 minutes, until soft and catching at the edges.
    uses: [olive oil, bell pepper, onion, salt]
    timer: 5m
  - text: Add the tomato, garlic and most of the chilli flakes. Cook for 2 minutes, until the juices have nearly gone.
    uses: [tomato, garlic, chilli flake]
    timer: 2m
  - text: Lower the heat, pour in the eggs and fold gently for 2 minutes, until just set.
    uses: [egg]
    timer: 2m
  - text: Spoon onto warm plates and sprinkle with the remaining chilli flakes.
    uses: [chilli flake]
