title: Stuffed cabbage rolls
description: Tender cabbage leaves wrapped around pork and rice and baked in tomato sauce.
aliases: [golabki, golubtsi, sarmale, cabbage rolls]
course: main
servings: 4
readyMinutes: 120
mainIngredient: cabbage
tags: [hearty, mild]
ingredients:
  - { food: cabbage, amount: 900 g, note: whole }
  - { food: pork mince, amount: 500 g }
  - { food: rice, amount: 100 g }
  - { food: onion, amount: 1, note: finely chopped }
  - { food: canned tomato, amount: 400 g, display: 1 tin }
  - { food: garlic, amount: 10 g, display: 2 cloves, note: crushed }
  - { food: paprika, amount: 2 tsp }
  - { food: water, amount: 250 ml }
  - { food: salt, amount: 2 tsp }
  - { food: black pepper, amount: 0.5 tsp }
steps:
  - text: Cut the core from the cabbage and lower it into a large pan of boiling water. Simmer for 10 minutes, peeling off the big leaves with tongs as they loosen. Pare down their thick stalks.
    uses: [cabbage]
    timer: 10m
  - text: Meanwhile, boil the rice for 7 minutes, drain and rinse cold. Heat the oven to 180°C (160°C fan).
    uses: [rice]
    timer: 7m
  - text: Mix the rice with the pork mince, onion, garlic, black pepper and most of the salt. Put a large spoonful on each leaf, tuck in the sides and roll up.
    uses: [pork mince, onion, garlic, black pepper, salt]
  - text: Shred the leftover cabbage into a lidded ovenproof pan and pack the rolls on top, seam down. Blend the tomatoes, paprika, water and remaining salt and pour over.
    uses: [canned tomato, paprika, water, salt]
  - text: Cover and bake for 70 minutes, until the leaves are very soft and the filling is cooked through (75°C).
    timer: 70m
