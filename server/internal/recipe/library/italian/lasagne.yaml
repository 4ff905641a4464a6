title: Lasagne
description: Layers of beef sauce, pasta and béchamel, baked until the corners crisp.
aliases: [lasagna, lasagne al forno]
course: main
servings: 6
readyMinutes: 110
mainIngredient: beef mince
tags: [hearty, mild, kid_friendly]
ingredients:
  - { food: beef mince, amount: 650 g }
  - { food: lasagne sheet, amount: 250 g }
  - { food: canned tomato, amount: 800 g, display: 2 tins }
  - { food: onion, amount: 1, note: finely chopped }
  - { food: garlic, amount: 15 g, display: 3 cloves, note: chopped }
  - { food: oregano, amount: 2 tsp }
  - { food: milk, amount: 750 ml }
  - { food: butter, amount: 55 g }
  - { food: flour, amount: 55 g }
  - { food: cheese, amount: 130 g, note: grated }
  - { food: olive oil, amount: 1 tbsp }
  - { food: salt, amount: 1.5 tsp }
steps:
  - text: Fry the mince and onion in the oil over a medium-high heat for 10 minutes, breaking up the meat, until browned.
    uses: [beef mince, onion, olive oil]
    timer: 10m
  - text: Add the garlic, oregano, tomatoes and two thirds of the salt. Simmer gently for 25 minutes, until rich but still loose. Heat the oven to 190°C (170°C fan).
    uses: [garlic, oregano, canned tomato, salt]
    timer: 25m
  - text: Meanwhile, melt the butter over a medium heat and stir in the flour. Gradually whisk in the milk, add the remaining salt and simmer for 5 minutes, until it coats a spoon.
    uses: [butter, flour, milk, salt]
    timer: 5m
  - text: In a deep dish, about 20 by 30 cm, layer meat, lasagne sheets and béchamel three or four times. Finish with béchamel and scatter with the cheese.
    uses: [lasagne sheet, cheese]
  - text: Bake for 40 to 45 minutes, until browned and a knife slides easily through the middle.
    timer: 40m
  - text: Rest for 10 minutes so that it cuts cleanly.
    timer: 10m
