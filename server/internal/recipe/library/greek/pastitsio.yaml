title: Pastitsio
description: Pasta tubes and cinnamon-spiced beef baked under a deep, golden white sauce.
aliases: [greek pasta bake, makaronia tou fournou]
course: main
servings: 6
readyMinutes: 90
mainIngredient: beef mince
tags: [hearty, mild, kid_friendly]
ingredients:
  - { food: beef mince, amount: 600 g }
  - { food: pasta, amount: 400 g, note: long tubes if possible }
  - { food: canned tomato, amount: 400 g, display: 1 tin }
  - { food: onion, amount: 1, note: chopped }
  - { food: garlic, amount: 10 g, display: 2 cloves, note: crushed }
  - { food: cinnamon, amount: 1 tsp }
  - { food: butter, amount: 70 g }
  - { food: flour, amount: 70 g }
  - { food: milk, amount: 750 ml }
  - { food: cheese, amount: 120 g, note: grated }
  - { food: egg, amount: 2, note: beaten }
  - { food: olive oil, amount: 1 tbsp }
  - { food: salt, amount: 1.5 tsp }
steps:
  - text: Fry the beef mince and onion in the oil over a medium-high heat for 8 minutes, until browned with no pink left.
    uses: [beef mince, onion, olive oil]
    timer: 8m
  - text: Add the garlic, cinnamon, tomatoes and most of the salt and simmer gently for 15 minutes, until thick. Heat the oven to 190°C (170°C fan).
    uses: [garlic, cinnamon, canned tomato, salt]
    timer: 15m
  - text: Meanwhile, boil the pasta for 8 minutes, so that it is still firm. Drain.
    uses: [pasta]
    timer: 8m
  - text: Melt the butter over a medium heat, stir in the flour and gradually whisk in the milk. Simmer for 4 minutes, until thick. Off the heat, add the remaining salt and half the cheese, cool a little and whisk in the eggs.
    uses: [butter, flour, milk, salt, cheese, egg]
    timer: 4m
  - text: Toss the pasta with a ladle of this sauce. Spread half in a deep dish, then add the meat, the remaining pasta, all the sauce and the rest of the cheese.
    uses: [cheese]
  - text: Bake for 35 minutes, until browned and set.
    timer: 35m
  - text: Rest for 10 minutes before cutting into squares.
    timer: 10m
