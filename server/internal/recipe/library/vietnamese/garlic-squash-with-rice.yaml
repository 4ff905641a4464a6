title: Garlic-fried squash with rice
description: Thin slices of squash stir-fried with a great deal of garlic.
aliases: [bi do xao toi]
course: main
servings: 2
readyMinutes: 25
mainIngredient: butternut squash
tags: [mild, light]
ingredients:
  - { food: butternut squash, amount: 500 g, note: peeled and cut into 5 mm slices }
  - { food: garlic, amount: 30 g, display: 6 cloves, note: chopped }
  - { food: rice, amount: 150 g }
  - { food: soy sauce, amount: 1.5 tbsp }
  - { food: water, amount: 80 ml }
  - { food: black pepper, amount: 0.5 tsp }
  - { food: vegetable oil, amount: 2 tbsp }
steps:
  - text: Boil the rice for 10 to 12 minutes, then drain and keep covered.
    uses: [rice]
    timer: 10m
  - text: Meanwhile, fry the garlic in the oil in a wok over a medium heat for 1 minute, until pale gold. Spoon out half.
    uses: [garlic, vegetable oil]
    timer: 1m
  - text: Add the squash, raise the heat and stir-fry for 3 minutes.
    uses: [butternut squash]
    timer: 3m
  - text: Add the water and soy sauce, cover and cook over a medium heat for 5 minutes, until tender but still in slices.
    uses: [water, soy sauce]
    timer: 5m
  - text: Sprinkle with the black pepper and reserved garlic and serve with the rice.
    uses: [black pepper, garlic, rice]
