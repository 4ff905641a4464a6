title: Nigerian fried rice
description: Curry-yellow rice tossed with tiny dice of crunchy vegetables.
aliases: [party fried rice]
course: main
servings: 4
readyMinutes: 35
mainIngredient: rice
tags: [mild, kid_friendly]
ingredients:
  - { food: carrot, amount: 3, note: finely diced }
  - { food: rice, amount: 300 g, note: long grain }
  - { food: green bean, amount: 150 g, note: finely sliced }
  - { food: sweetcorn, amount: 150 g }
  - { food: onion, amount: 1, note: chopped }
  - { food: curry powder, amount: 1 tbsp }
  - { food: water, amount: 550 ml }
  - { food: salt, amount: 1.25 tsp }
  - { food: vegetable oil, amount: 3 tbsp }
steps:
  - text: Rinse the rice and bring to the boil with the water, salt and two thirds of the curry powder. Cover and cook over a low heat for 12 minutes, until the water is absorbed.
    uses: [rice, water, salt, curry powder]
    timer: 12m
  - text: Spread it on a tray to steam dry.
  - text: Heat the oil in a large wok over a high heat. Stir-fry the onion, carrots and green beans for 4 minutes, then add the sweetcorn and remaining curry powder.
    uses: [vegetable oil, onion, carrot, green bean, sweetcorn, curry powder]
    timer: 4m
  - text: Add the rice and toss for 4 minutes, until very hot and the grains are separate.
    uses: [rice]
    timer: 4m
