title: Tartiflette
description: An Alpine bake of potato, bacon and onion under molten cheese.
aliases: [potato and bacon gratin, potato bake]
course: main
servings: 4
readyMinutes: 55
mainIngredient: potato
tags: [hearty, mild]
ingredients:
  - { food: potato, amount: 1000 g, note: peeled and sliced 1 cm thick }
  - { food: bacon, amount: 200 g, note: diced }
  - { food: cheese, amount: 250 g, note: reblochon or another that melts well }
  - { food: cream, amount: 150 ml }
  - { food: onion, amount: 2, note: sliced }
  - { food: garlic, amount: 5 g, display: 1 clove, note: chopped }
  - { food: black pepper, amount: 0.5 tsp }
steps:
  - text: Heat the oven to 200°C (180°C fan). Boil the potatoes for 8 minutes, until just tender, and drain.
    uses: [potato]
    timer: 8m
  - text: Meanwhile, fry the bacon, onions and garlic over a medium heat for 10 minutes, until golden.
    uses: [bacon, onion, garlic]
    timer: 10m
  - text: Layer the potatoes and the bacon mixture in a baking dish, adding the pepper as you go.
    uses: [potato, black pepper]
  - text: Pour over the cream. Slice the cheese and lay it on top.
    uses: [cream, cheese]
  - text: Bake for 25 minutes, until browned and bubbling.
    timer: 25m
