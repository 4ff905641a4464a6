title: Fish pepper soup
description: A thin, fiercely warming Nigerian broth with chunks of fish and basil.
aliases: [pepper soup]
course: main
servings: 2
readyMinutes: 20
mainIngredient: white fish
tags: [spicy, soup, light, one_pot]
ingredients:
  - { food: white fish, amount: 350 g, note: cut into large chunks }
  - { food: onion, amount: 0.5, note: grated }
  - { food: ginger, amount: 20 g, note: grated }
  - { food: chilli, amount: 2, note: finely chopped }
  - { food: nutmeg, amount: 0.25 tsp, note: grated }
  - { food: basil, amount: 10 g, display: 1 handful, note: shredded }
  - { food: water, amount: 650 ml, note: just boiled }
  - { food: black pepper, amount: 0.75 tsp }
  - { food: salt, amount: 1 tsp }
steps:
  - text: Put the water, onion, ginger, chillies, nutmeg, black pepper and salt in a saucepan.
    uses: [water, onion, ginger, chilli, nutmeg, black pepper, salt]
  - text: Cover and boil over a medium-high heat for 5 minutes, until the onion loses its raw smell.
    timer: 5m
  - text: Add the fish, lower the heat and simmer for 5 minutes, without stirring, until opaque and flaking.
    uses: [white fish]
    timer: 5m
  - text: Scatter in the basil and ladle into bowls.
    uses: [basil]
