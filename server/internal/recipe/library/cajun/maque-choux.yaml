title: Maque choux
description: Sweetcorn braised with peppers and tomato until sweet and sticky.
aliases: [cajun corn, smothered corn]
course: main
servings: 2
readyMinutes: 30
mainIngredient: sweetcorn
tags: [light, mild, one_pot]
ingredients:
  - { food: sweetcorn, amount: 500 g }
  - { food: bell pepper, amount: 1, note: diced }
  - { food: tomato, amount: 2, note: chopped }
  - { food: onion, amount: 1, note: diced }
  - { food: garlic, amount: 10 g, display: 2 cloves, note: chopped }
  - { food: paprika, amount: 1 tsp }
  - { food: water, amount: 100 ml }
  - { food: vegetable oil, amount: 3 tbsp }
  - { food: salt, amount: 0.75 tsp }
  - { food: black pepper, amount: 0.5 tsp }
steps:
  - text: Heat the oil in a wide pan over a medium-high heat and fry the onion and bell pepper for 4 minutes, until softening.
    uses: [vegetable oil, onion, bell pepper]
    timer: 4m
  - text: Add the sweetcorn and fry for 5 minutes, until it starts to brown and stick.
    uses: [sweetcorn]
    timer: 5m
  - text: Stir in the garlic, tomatoes, paprika, salt, black pepper and water. Cover and simmer on a low heat for 10 minutes.
    uses: [garlic, tomato, paprika, salt, black pepper, water]
    timer: 10m
  - text: Crush some of the kernels with a masher and stir until the juices thicken.
