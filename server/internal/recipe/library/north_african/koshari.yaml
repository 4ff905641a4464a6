title: Koshari
description: Cairo's street bowl of rice, lentils and pasta with sharp tomato sauce and crisp onions.
aliases: [kushari, koshary]
course: main
servings: 4
readyMinutes: 55
mainIngredient: lentil
tags: [spicy, hearty]
ingredients:
  - { food: lentil, amount: 150 g, note: dried brown }
  - { food: rice, amount: 150 g, note: rinsed }
  - { food: pasta, amount: 150 g, note: small tubes }
  - { food: onion, amount: 3, note: thinly sliced }
  - { food: canned tomato, amount: 400 g, display: 1 tin }
  - { food: garlic, amount: 20 g, display: 4 cloves, note: crushed }
  - { food: cumin, amount: 2 tsp }
  - { food: chilli flake, amount: 1 tsp }
  - { food: vinegar, amount: 2 tbsp }
  - { food: water, amount: 320 ml }
  - { food: vegetable oil, amount: 6 tbsp }
  - { food: salt, amount: 1.5 tsp }
steps:
  - text: Fry the onions in the oil over a medium-high heat for 18 minutes, stirring, until dark and crisp. Lift on to kitchen paper and keep the pan.
    uses: [onion, vegetable oil]
    timer: 18m
  - text: While they fry, boil the lentils for 15 minutes, until nearly tender. Drain and return them to their saucepan.
    uses: [lentil]
    timer: 15m
  - text: Add the rice, water and half the cumin and salt. Bring to the boil, cover and cook over a low heat for 15 minutes.
    uses: [rice, water, cumin, salt]
    timer: 15m
  - text: Meanwhile, sizzle the garlic, chilli flakes and remaining cumin in the onion pan. Add the tomatoes, vinegar and remaining salt and simmer for 10 minutes.
    uses: [garlic, chilli flake, cumin, canned tomato, vinegar, salt]
    timer: 10m
  - text: While the sauce simmers, boil the pasta for 9 to 11 minutes, until tender, and drain.
    uses: [pasta]
    timer: 9m
  - text: Layer the rice and lentils, pasta and sauce in bowls and crown with the onions.
