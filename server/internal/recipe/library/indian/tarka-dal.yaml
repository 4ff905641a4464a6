title: Tarka dal
description: Soft red lentils finished with a sizzling spoonful of cumin, onion and garlic.
aliases: [dal, dhal, daal, dal tadka, lentil curry]
course: main
servings: 4
readyMinutes: 35
mainIngredient: red lentil
tags: [mild, hearty]
ingredients:
  - { food: red lentil, amount: 300 g, note: rinsed }
  - { food: onion, amount: 1, note: thinly sliced }
  - { food: tomato, amount: 2, note: chopped }
  - { food: garlic, amount: 20 g, display: 4 cloves, note: sliced }
  - { food: cumin, amount: 2 tsp, note: seeds if you have them }
  - { food: turmeric, amount: 1 tsp }
  - { food: water, amount: 1000 ml }
  - { food: salt, amount: 1.25 tsp }
  - { food: vegetable oil, amount: 4 tbsp }
steps:
  - text: Bring the lentils, turmeric and water to the boil in a deep pan and skim off the foam.
    uses: [red lentil, turmeric, water]
  - text: Half cover and simmer over a low heat for 20 minutes, stirring now and then, until the lentils collapse.
    uses: [red lentil]
    timer: 20m
  - text: Meanwhile, heat the oil in a frying pan over a medium heat and fry the onion for 8 minutes, until deep gold.
    uses: [vegetable oil, onion]
    timer: 8m
  - text: Add the garlic and cumin, let them sizzle until fragrant, then add the tomatoes and cook for 3 minutes.
    uses: [garlic, cumin, tomato]
    timer: 3m
  - text: Whisk the salt into the dal. Stir in half the fried mixture and spoon the rest on top.
    uses: [salt]
