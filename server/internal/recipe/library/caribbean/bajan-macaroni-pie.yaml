title: Bajan macaroni pie
description: Barbados's firm, sliceable baked macaroni, sharp with mustard and ketchup.
aliases: [macaroni pie]
course: main
servings: 4
readyMinutes: 60
mainIngredient: cheddar
tags: [mild, hearty, kid_friendly]
ingredients:
  - { food: cheddar, amount: 280 g, note: grated }
  - { food: pasta, amount: 300 g, note: macaroni }
  - { food: milk, amount: 350 ml }
  - { food: egg, amount: 2 }
  - { food: onion, amount: 0.5, note: grated }
  - { food: ketchup, amount: 3 tbsp }
  - { food: mustard, amount: 1 tbsp }
  - { food: paprika, amount: 1 tsp }
  - { food: butter, amount: 15 g }
  - { food: salt, amount: 0.5 tsp }
steps:
  - text: Heat the oven to 180°C (160°C fan) and grease a baking dish with the butter.
    uses: [butter]
  - text: Boil the pasta for 7 minutes, until still a little firm, then drain.
    uses: [pasta]
    timer: 7m
  - text: Whisk the eggs, milk, onion, ketchup, mustard and salt. Stir in the pasta and three quarters of the cheddar.
    uses: [egg, milk, onion, ketchup, mustard, salt, pasta, cheddar]
  - text: Tip into the dish and top with the remaining cheddar and the paprika. Bake for 30 minutes, until browned and set in the middle.
    uses: [cheddar, paprika]
    timer: 30m
  - text: Leave for 10 minutes before cutting into squares.
    timer: 10m
