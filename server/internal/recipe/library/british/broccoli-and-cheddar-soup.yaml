title: Broccoli and cheddar soup
description: A bright green soup that uses the stalks too, made rich with cheese.
aliases: [broccoli soup]
course: main
servings: 3
readyMinutes: 25
mainIngredient: broccoli
tags: [soup, mild, kid_friendly, one_pot]
ingredients:
  - { food: broccoli, amount: 600 g }
  - { food: cheddar, amount: 130 g, note: grated }
  - { food: onion, amount: 1, note: chopped }
  - { food: butter, amount: 25 g }
  - { food: vegetable stock, amount: 850 ml }
  - { food: black pepper, amount: 0.25 tsp }
steps:
  - text: Cut the broccoli into small florets, then peel and dice the stalks.
    uses: [broccoli]
  - text: Melt the butter in a large pan over a medium heat. Cook the onion and stalks for 6 minutes, until softening.
    uses: [butter, onion]
    timer: 6m
  - text: Add the stock, bring to the boil and drop in the florets. Simmer uncovered for 7 minutes, until tender but still green.
    uses: [vegetable stock, broccoli]
    timer: 7m
  - text: Blend off the heat until smooth. Stir in most of the cheddar a handful at a time, and serve topped with the rest and the pepper.
    uses: [cheddar, black pepper]
