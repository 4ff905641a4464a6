title: Chicken fricassee with peas
description: Poached chicken, mushrooms and peas in a gentle white sauce, over rice.
aliases: [huhnerfrikassee, chicken fricassee]
course: main
servings: 4
readyMinutes: 40
mainIngredient: chicken breast
tags: [mild, kid_friendly]
ingredients:
  - { food: chicken breast, amount: 500 g }
  - { food: mushroom, amount: 200 g, note: sliced }
  - { food: pea, amount: 150 g }
  - { food: milk, amount: 200 ml }
  - { food: butter, amount: 45 g }
  - { food: flour, amount: 40 g }
  - { food: rice, amount: 280 g }
  - { food: water, amount: 500 ml }
  - { food: salt, amount: 1.5 tsp }
  - { food: black pepper, amount: 0.25 tsp }
steps:
  - text: Put the chicken, water and salt in a saucepan and simmer gently, covered, for 15 minutes, until no longer pink inside. Lift out and shred, keeping the liquid.
    uses: [chicken breast, water, salt]
    timer: 15m
  - text: Meanwhile, boil the rice for 10 to 12 minutes, until tender. Drain and cover.
    uses: [rice]
    timer: 10m
  - text: Fry the mushrooms in the butter over a medium heat for 5 minutes. Stir in the flour, then gradually add the poaching liquid and the milk.
    uses: [mushroom, butter, flour, milk]
    timer: 5m
  - text: Add the peas, chicken and black pepper and simmer for 6 minutes, stirring, until thick. Spoon over the rice.
    uses: [pea, black pepper]
    timer: 6m
