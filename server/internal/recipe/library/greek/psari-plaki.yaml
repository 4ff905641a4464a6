title: Baked fish plaki
description: White fish baked on a bed of sweet onions, garlic and tomatoes.
aliases: [psari plaki, greek baked fish]
course: main
servings: 4
readyMinutes: 40
mainIngredient: white fish
tags: [light, mild]
ingredients:
  - { food: white fish, amount: 600 g, note: thick skinless fillets }
  - { food: tomato, amount: 5, note: chopped }
  - { food: onion, amount: 2, note: thinly sliced }
  - { food: garlic, amount: 15 g, display: 3 cloves, note: sliced }
  - { food: lemon, amount: 0.5, note: thinly sliced }
  - { food: oregano, amount: 2 tsp }
  - { food: olive oil, amount: 4 tbsp }
  - { food: salt, amount: 1 tsp }
steps:
  - text: Heat the oven to 200°C (180°C fan). Soften the onions and garlic in most of the oil in an ovenproof pan over a medium heat for 8 minutes.
    uses: [onion, garlic, olive oil]
    timer: 8m
  - text: Add the tomatoes and half the oregano and salt. Simmer for 8 minutes, until saucy.
    uses: [tomato, oregano, salt]
    timer: 8m
  - text: Nestle in the fish, sprinkle with the remaining oregano, salt and oil, and lay the lemon on top.
    uses: [white fish, oregano, salt, olive oil, lemon]
  - text: Bake for 12 to 15 minutes, until the fish is opaque and flakes easily.
    timer: 12m
