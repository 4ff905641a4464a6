title: Ginger-braised chicken
description: Drumsticks in a clinging caramel sauce threaded with fresh ginger.
aliases: [ga kho gung]
course: main
servings: 4
readyMinutes: 45
mainIngredient: chicken drumstick
tags: [mild, one_pot]
ingredients:
  - { food: chicken drumstick, amount: 1000 g, display: 8 drumsticks }
  - { food: ginger, amount: 60 g, note: cut into fine shreds }
  - { food: garlic, amount: 20 g, display: 4 cloves, note: chopped }
  - { food: onion, amount: 0.5, note: sliced }
  - { food: fish sauce, amount: 3 tbsp }
  - { food: sugar, amount: 2 tbsp }
  - { food: water, amount: 200 ml }
  - { food: black pepper, amount: 0.5 tsp }
  - { food: vegetable oil, amount: 1 tbsp }
steps:
  - text: Slash the drumsticks to the bone and rub with the fish sauce and black pepper.
    uses: [chicken drumstick, fish sauce, black pepper]
  - text: Heat the oil and sugar in a wide pan over a medium heat for 3 minutes, until deep amber. Stir in the ginger, onion and garlic.
    uses: [vegetable oil, sugar, ginger, onion, garlic]
    timer: 3m
  - text: Add the chicken with its juices and turn for 4 minutes, until well coloured.
    uses: [chicken drumstick]
    timer: 4m
  - text: Add the water, cover and simmer over a low heat for 22 minutes, until no pink shows at the bone.
    uses: [water]
    timer: 22m
  - text: Uncover and boil for 5 minutes, turning, until the sauce clings.
    timer: 5m
