title: Beef tacos
description: Cumin-spiced beef in warm tortillas with lettuce, tomato and cheese.
aliases: [tacos, mince tacos]
course: main
servings: 4
readyMinutes: 25
mainIngredient: beef mince
tags: [mild, kid_friendly]
ingredients:
  - { food: beef mince, amount: 500 g }
  - { food: tortilla, amount: 8, note: small }
  - { food: lettuce, amount: 120 g, note: shredded }
  - { food: tomato, amount: 2, note: diced }
  - { food: cheese, amount: 80 g, note: grated }
  - { food: onion, amount: 1, note: finely chopped }
  - { food: cumin, amount: 2 tsp }
  - { food: paprika, amount: 1 tbsp }
  - { food: oregano, amount: 1 tsp }
  - { food: water, amount: 120 ml }
  - { food: salt, amount: 1 tsp }
steps:
  - text: Fry the mince and onion in a large dry pan over a medium-high heat for 8 minutes, breaking up the meat, until browned with no pink left.
    uses: [beef mince, onion]
    timer: 8m
  - text: Stir in the cumin, paprika, oregano and salt and fry for 1 minute.
    uses: [cumin, paprika, oregano, salt]
    timer: 1m
  - text: Add the water and simmer for 5 minutes, until the meat is juicy but not wet.
    uses: [water]
    timer: 5m
  - text: Warm the tortillas one by one in a hot dry pan and stack them in a tea towel.
    uses: [tortilla]
  - text: Fill with the beef and top with the lettuce, tomatoes and cheese.
    uses: [lettuce, tomato, cheese]
