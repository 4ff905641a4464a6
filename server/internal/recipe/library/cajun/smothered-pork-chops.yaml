title: Smothered pork chops
description: Chops braised under a heap of onions that melt into brown gravy.
aliases: [pork chops in onion gravy]
course: main
servings: 4
readyMinutes: 60
mainIngredient: pork chop
tags: [hearty, mild, one_pot]
ingredients:
  - { food: pork chop, amount: 850 g, display: 4 chops }
  - { food: onion, amount: 2, note: sliced }
  - { food: garlic, amount: 15 g, display: 3 cloves, note: chopped }
  - { food: flour, amount: 35 g }
  - { food: paprika, amount: 2 tsp }
  - { food: water, amount: 450 ml }
  - { food: vegetable oil, amount: 3 tbsp }
  - { food: salt, amount: 1.25 tsp }
  - { food: black pepper, amount: 0.75 tsp }
steps:
  - text: Season the chops with the paprika, salt and pepper and dust with half the flour.
    uses: [pork chop, paprika, salt, black pepper, flour]
  - text: Heat the oil in a wide pan over a medium-high heat. Brown the chops for 6 minutes, turning once, and lift out.
    uses: [vegetable oil, pork chop]
    timer: 6m
  - text: Cook the onions in the same pan over a medium heat for 10 minutes, until well browned. Stir in the garlic and remaining flour.
    uses: [onion, garlic, flour]
    timer: 10m
  - text: Gradually stir in the water, scraping the base, and bury the chops in the gravy.
    uses: [water, pork chop]
  - text: Cover and simmer on a low heat for 30 minutes, until the pork is cooked through and tender.
    timer: 30m
