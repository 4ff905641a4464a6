title: Bibimbap
description: Rice topped with seasoned vegetables, beef and a fried egg, to stir together with gochujang.
aliases: [Korean rice bowl]
course: main
servings: 2
readyMinutes: 35
mainIngredient: beef mince
tags: [spicy, hearty]
ingredients:
  - { food: beef mince, amount: 200 g }
  - { food: rice, amount: 150 g }
  - { food: egg, amount: 2 }
  - { food: carrot, amount: 1, note: cut into matchsticks }
  - { food: spinach, amount: 150 g }
  - { food: garlic, amount: 10 g, display: 2 cloves, note: grated }
  - { food: gochujang, amount: 2 tbsp }
  - { food: soy sauce, amount: 1.5 tbsp }
  - { food: sugar, amount: 2 tsp }
  - { food: sesame oil, amount: 1 tbsp }
  - { food: water, amount: 1 tbsp }
  - { food: vegetable oil, amount: 2 tbsp }
steps:
  - text: Boil the rice for 10 to 12 minutes, then drain and keep covered. Stir the gochujang with the water and half each of the sugar and sesame oil.
    uses: [rice, gochujang, water, sugar, sesame oil]
    timer: 10m
  - text: Heat a little of the oil in a frying pan over a medium-high heat. Stir-fry the carrot for 2 minutes and set aside.
    uses: [vegetable oil, carrot]
    timer: 2m
  - text: Wilt the spinach in the same pan for 1 minute. Press out the liquid and toss with the remaining sesame oil.
    uses: [spinach, sesame oil]
    timer: 1m
  - text: Fry the mince in the same pan with the garlic, soy sauce and remaining sugar for 6 minutes, until browned with no pink left. Tip out and wipe the pan.
    uses: [beef mince, garlic, soy sauce, sugar]
    timer: 6m
  - text: Fry the eggs in the remaining oil over a medium heat for 3 minutes, until the whites are set.
    uses: [egg, vegetable oil]
    timer: 3m
  - text: Arrange everything in sections on the rice, with an egg in the middle and the sauce on top. Mix well at the table.
    uses: [rice, egg]
