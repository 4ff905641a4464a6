title: Hungarian beef goulash
description: Beef simmered with onions and plenty of sweet paprika, with potatoes and peppers.
aliases: [goulash, gulyas, gulasch]
course: main
servings: 4
readyMinutes: 135
mainIngredient: stewing beef
tags: [hearty, mild, one_pot]
ingredients:
  - { food: stewing beef, amount: 700 g, note: in 3 cm cubes }
  - { food: onion, amount: 3, note: finely chopped }
  - { food: potato, amount: 500 g, note: peeled and cubed }
  - { food: bell pepper, amount: 2, note: chopped }
  - { food: tomato, amount: 2, note: chopped }
  - { food: garlic, amount: 15 g, display: 3 cloves, note: crushed }
  - { food: paprika, amount: 3 tbsp, note: sweet }
  - { food: water, amount: 800 ml }
  - { food: vegetable oil, amount: 3 tbsp }
  - { food: salt, amount: 2 tsp }
steps:
  - text: Cook the onions in the oil in a heavy pan over a medium heat for 10 minutes, until golden.
    uses: [onion, vegetable oil]
    timer: 10m
  - text: Turn up the heat, add the beef and stir for 6 minutes, until no longer red.
    uses: [stewing beef]
    timer: 6m
  - text: Take off the heat, so that it cannot scorch, and stir in the paprika and garlic. Add the tomatoes, water and salt.
    uses: [paprika, garlic, tomato, water, salt]
  - text: Cover and simmer over a low heat for 80 minutes, until the meat is nearly tender.
    timer: 80m
  - text: Add the potatoes and peppers and simmer uncovered for 25 minutes, until everything yields to a spoon.
    uses: [potato, bell pepper]
    timer: 25m
