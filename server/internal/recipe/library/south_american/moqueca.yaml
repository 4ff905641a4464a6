title: Moqueca
description: Bahia's sunny stew of fish, peppers and tomato, simmered in coconut milk.
aliases: [brazilian fish stew, moqueca baiana]
course: main
servings: 4
readyMinutes: 40
mainIngredient: white fish
tags: [mild, one_pot]
ingredients:
  - { food: white fish, amount: 600 g, note: in large chunks }
  - { food: coconut milk, amount: 400 ml, display: 1 tin }
  - { food: bell pepper, amount: 2, note: in rings }
  - { food: tomato, amount: 3, note: sliced }
  - { food: onion, amount: 1, note: in rings }
  - { food: lime, amount: 1 }
  - { food: garlic, amount: 15 g, display: 3 cloves, note: crushed }
  - { food: paprika, amount: 2 tsp }
  - { food: olive oil, amount: 2 tbsp }
  - { food: salt, amount: 1.25 tsp }
steps:
  - text: Toss the fish with the garlic, half the salt and the juice of the lime, and put it in the fridge.
    uses: [white fish, garlic, salt, lime]
  - text: Heat the oil in a wide, lidded pan over a medium heat and soften the onion and peppers for 7 minutes.
    uses: [olive oil, onion, bell pepper]
    timer: 7m
  - text: Add the paprika, tomatoes, coconut milk and remaining salt and simmer for 10 minutes.
    uses: [paprika, tomato, coconut milk, salt]
    timer: 10m
  - text: Tuck in the fish with its marinade. Cover and simmer gently, without stirring, for 7 to 8 minutes, until opaque and flaking.
    timer: 7m
