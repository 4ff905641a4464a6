title: Butternut squash pasta
description: A Neapolitan one-pot in which squash melts into a golden sauce.
aliases: [pasta e zucca, pumpkin pasta]
course: main
servings: 4
readyMinutes: 40
mainIngredient: butternut squash
tags: [mild, kid_friendly, one_pot]
ingredients:
  - { food: butternut squash, amount: 750 g, note: peeled and cut into 1 cm dice }
  - { food: pasta, amount: 320 g, note: a small shape }
  - { food: garlic, amount: 15 g, display: 3 cloves, note: chopped }
  - { food: oregano, amount: 1 tsp }
  - { food: water, amount: 950 ml, note: just boiled }
  - { food: olive oil, amount: 5 tbsp }
  - { food: salt, amount: 1.5 tsp }
  - { food: black pepper, amount: 0.5 tsp }
steps:
  - text: Warm most of the oil in a large pan over a medium heat. Fry the squash and garlic for 5 minutes, stirring.
    uses: [olive oil, butternut squash, garlic]
    timer: 5m
  - text: Add the oregano, salt and a quarter of the water. Cover and simmer for 12 minutes, until soft, then crush about half with a spoon.
    uses: [oregano, salt, water]
    timer: 12m
  - text: Add the pasta and remaining water. Simmer uncovered for 12 minutes, stirring often, until tender and creamy. Add a splash more water if it sticks.
    uses: [pasta, water]
    timer: 12m
  - text: Serve with the pepper and the last of the oil.
    uses: [black pepper, olive oil]
