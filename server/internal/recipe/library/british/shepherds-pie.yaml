title: Shepherd's pie
description: Lamb in rich gravy under a golden, forked crust of mashed potato.
aliases: [shepherds pie]
course: main
servings: 4
readyMinutes: 80
mainIngredient: lamb mince
tags: [hearty, mild, kid_friendly]
ingredients:
  - { food: lamb mince, amount: 500 g }
  - { food: potato, amount: 900 g, note: peeled and cut into chunks }
  - { food: carrot, amount: 2, note: diced }
  - { food: onion, amount: 1, note: chopped }
  - { food: beef stock, amount: 400 ml }
  - { food: Worcestershire sauce, amount: 1 tbsp }
  - { food: flour, amount: 20 g }
  - { food: butter, amount: 50 g }
  - { food: milk, amount: 60 ml }
  - { food: salt, amount: 1 tsp }
steps:
  - text: Fry the lamb in a large dry pan over a medium-high heat for 6 minutes, breaking it up, until browned. Spoon off most of the fat.
    uses: [lamb mince]
    timer: 6m
  - text: Add the onion and carrots and cook for 5 minutes, until softening. Stir in the flour.
    uses: [onion, carrot, flour]
    timer: 5m
  - text: Add the stock and Worcestershire sauce and simmer gently for 20 minutes, until thick. Heat the oven to 200°C (180°C fan).
    uses: [beef stock, Worcestershire sauce]
    timer: 20m
  - text: Meanwhile, boil the potatoes for 15 minutes, until tender. Drain and mash with the butter, milk and salt.
    uses: [potato, butter, milk, salt]
    timer: 15m
  - text: Tip the meat into a baking dish. Spread the mash over it, working from the edges in, and rough it up with a fork.
  - text: Bake for 25 to 30 minutes, until golden on top and bubbling at the sides.
    timer: 25m
