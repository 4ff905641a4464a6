title: Bigos
description: Poland's hunter's stew of fresh and sour cabbage with sausage, bacon and mushrooms.
aliases: [polish hunter's stew]
course: main
servings: 4
readyMinutes: 90
mainIngredient: cabbage
tags: [hearty, mild, one_pot]
ingredients:
  - { food: cabbage, amount: 500 g, note: shredded }
  - { food: sauerkraut, amount: 400 g, note: drained }
  - { food: sausage, amount: 350 g, note: smoked if possible }
  - { food: bacon, amount: 120 g, note: diced }
  - { food: mushroom, amount: 150 g, note: sliced }
  - { food: onion, amount: 1, note: chopped }
  - { food: paprika, amount: 2 tsp }
  - { food: water, amount: 400 ml }
  - { food: black pepper, amount: 0.5 tsp }
steps:
  - text: Fry the bacon and sausages in a large, heavy pan over a medium heat for 8 minutes, until browned. Slice the sausages thickly and return them.
    uses: [bacon, sausage]
    timer: 8m
  - text: Add the onion and mushrooms and fry for 6 minutes, until golden.
    uses: [onion, mushroom]
    timer: 6m
  - text: Stir in the cabbage, sauerkraut, paprika, black pepper and water.
    uses: [cabbage, sauerkraut, paprika, black pepper, water]
  - text: Cover and simmer over a low heat for 55 minutes, stirring now and then, until soft and mellow, with the meat cooked through.
    timer: 55m
  - text: Uncover and cook for 8 minutes, until moist rather than soupy.
    timer: 8m
