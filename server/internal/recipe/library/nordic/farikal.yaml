title: Fårikål
description: Norway's national dish of lamb, cabbage and pepper, left alone until meltingly soft.
aliases: [farikal, norwegian lamb and cabbage]
course: main
servings: 4
readyMinutes: 140
mainIngredient: lamb
tags: [hearty, mild, one_pot]
ingredients:
  - { food: lamb, amount: 1000 g, note: shoulder or neck in large pieces }
  - { food: cabbage, amount: 1000 g, note: in thick wedges }
  - { food: flour, amount: 2 tbsp }
  - { food: water, amount: 400 ml }
  - { food: salt, amount: 2 tsp }
  - { food: black pepper, amount: 2 tsp, note: whole or coarsely crushed }
steps:
  - text: Lay the fattiest pieces of the lamb, fat side down, in a large, heavy pan and cover with a layer of the cabbage.
    uses: [lamb, cabbage]
  - text: Keep layering, sprinkling the flour, salt and black pepper in between, and end with cabbage.
    uses: [flour, salt, black pepper]
  - text: Pour in the water, bring to the boil and cover tightly.
    uses: [water]
  - text: Simmer over a very low heat, without stirring, for 2 hours, until the meat falls apart. Serve in deep bowls with its juices.
    timer: 2h
