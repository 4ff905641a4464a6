title: Chilli con carne
description: Beef and kidney beans simmered with tomato and warm spices, over rice.
aliases: [chili, beef chilli]
course: main
servings: 4
readyMinutes: 60
mainIngredient: beef mince
tags: [hearty, spicy]
ingredients:
  - { food: beef mince, amount: 500 g }
  - { food: kidney bean, amount: 240 g, display: 1 tin, note: drained }
  - { food: canned tomato, amount: 400 g, display: 1 tin }
  - { food: onion, amount: 1, note: chopped }
  - { food: garlic, amount: 15 g, display: 3 cloves, note: chopped }
  - { food: chilli powder, amount: 2 tsp, note: mild or half as much if hot }
  - { food: cumin, amount: 2 tsp }
  - { food: paprika, amount: 2 tsp }
  - { food: rice, amount: 280 g }
  - { food: water, amount: 250 ml }
  - { food: vegetable oil, amount: 1 tbsp }
  - { food: salt, amount: 1.25 tsp }
steps:
  - text: Heat the oil in a large pan over a medium-high heat. Fry the mince and onion for 10 minutes, breaking up the meat, until well browned.
    uses: [vegetable oil, beef mince, onion]
    timer: 10m
  - text: Add the garlic, chilli powder, cumin and paprika and stir for 1 minute.
    uses: [garlic, chilli powder, cumin, paprika]
    timer: 1m
  - text: Add the tomatoes, water and salt. Cover and simmer on a low heat for 25 minutes.
    uses: [canned tomato, water, salt]
    timer: 25m
  - text: Stir in the beans and simmer uncovered for 12 minutes, until thick and dark.
    uses: [kidney bean]
    timer: 12m
  - text: Meanwhile, boil the rice in plenty of water for 10 to 12 minutes, until tender. Drain and serve with the chilli on top.
    uses: [rice]
    timer: 10m
