title: Beef mafé
description: Beef and carrots simmered in a thick, savoury peanut and tomato sauce.
aliases: [mafe, maafe, groundnut stew, peanut stew]
course: main
servings: 4
readyMinutes: 120
mainIngredient: stewing beef
tags: [hearty, mild, one_pot]
ingredients:
  - { food: stewing beef, amount: 600 g, note: cubed }
  - { food: peanut butter, amount: 140 g, note: smooth and unsweetened }
  - { food: carrot, amount: 3, note: cut into chunks }
  - { food: onion, amount: 1, note: chopped }
  - { food: tomato puree, amount: 3 tbsp }
  - { food: chilli, amount: 1, note: left whole }
  - { food: water, amount: 900 ml }
  - { food: salt, amount: 1.25 tsp }
  - { food: vegetable oil, amount: 2 tbsp }
steps:
  - text: Heat the oil in a casserole over a high heat and brown the beef for 8 minutes.
    uses: [vegetable oil, stewing beef]
    timer: 8m
  - text: Add the onion and cook over a medium heat for 5 minutes, then stir in the tomato purée until it darkens.
    uses: [onion, tomato puree]
    timer: 5m
  - text: Add the water and salt, cover and simmer over a low heat for 60 minutes.
    uses: [water, salt]
    timer: 60m
  - text: Loosen the peanut butter with a ladleful of the broth and stir it in with the carrots and chilli.
    uses: [peanut butter, carrot, chilli]
  - text: Simmer uncovered for 30 minutes, stirring often, until the beef is tender and oil beads on top. Remove the chilli.
    uses: [stewing beef]
    timer: 30m
