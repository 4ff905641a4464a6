title: Strapatsada
description: Eggs softly scrambled into sweet, cooked-down tomatoes and finished with feta.
aliases: [kayanas, greek scrambled eggs]
course: main
servings: 2
readyMinutes: 15
mainIngredient: egg
tags: [light, mild, one_pot]
ingredients:
  - { food: egg, amount: 5 }
  - { food: tomato, amount: 3, note: ripe }
  - { food: feta, amount: 60 g }
  - { food: oregano, amount: 0.5 tsp }
  - { food: olive oil, amount: 2 tbsp }
  - { food: salt, amount: 0.25 tsp }
  - { food: black pepper, amount: 0.25 tsp }
steps:
  - text: Halve the tomatoes and coarsely grate the flesh, discarding the skins.
    uses: [tomato]
  - text: Heat the oil in a frying pan over a medium-high heat. Add the pulp and salt and cook for 6 to 7 minutes, until almost dry.
    uses: [olive oil, salt]
    timer: 6m
  - text: Beat the eggs lightly, turn the heat to low and pour them in. Fold for 2 to 3 minutes, until just set in soft curds.
    uses: [egg]
    timer: 2m
  - text: Crumble the feta over and sprinkle with the oregano and black pepper.
    uses: [feta, oregano, black pepper]
