title: Sweet potato hash
description: Crisp-edged cubes of sweet potato, fried with peppers and paprika.
aliases: [sweet potato skillet]
course: main
servings: 2
readyMinutes: 30
mainIngredient: sweet potato
tags: [mild, one_pot]
ingredients:
  - { food: sweet potato, amount: 600 g, note: cut into 1 cm dice }
  - { food: bell pepper, amount: 1, note: diced }
  - { food: onion, amount: 1, note: diced }
  - { food: garlic, amount: 10 g, display: 2 cloves, note: chopped }
  - { food: paprika, amount: 2 tsp }
  - { food: cumin, amount: 0.5 tsp }
  - { food: vinegar, amount: 1 tsp }
  - { food: olive oil, amount: 3 tbsp }
  - { food: salt, amount: 0.75 tsp }
steps:
  - text: Heat the oil in a large frying pan over a medium heat. Add the sweet potato and salt, cover and cook for 8 minutes, stirring twice, until almost tender.
    uses: [olive oil, sweet potato, salt]
    timer: 8m
  - text: Add the onion and bell pepper and fry uncovered over a medium-high heat for 6 minutes, until softened.
    uses: [onion, bell pepper]
    timer: 6m
  - text: Stir in the garlic, paprika and cumin. Press the hash flat and leave it for 3 minutes, until a crust forms underneath.
    uses: [garlic, paprika, cumin]
    timer: 3m
  - text: Turn it over in sections, sprinkle with the vinegar and serve from the pan.
    uses: [vinegar]
