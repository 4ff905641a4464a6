title: Red red
description: Ghana's black-eyed bean stew, served with sweet fried plantain.
aliases: [Ghanaian bean stew]
course: main
servings: 4
readyMinutes: 35
mainIngredient: black-eyed bean
tags: [spicy, hearty]
ingredients:
  - { food: black-eyed bean, amount: 480 g, display: 2 tins, note: drained }
  - { food: plantain, amount: 2, note: ripe and thickly sliced }
  - { food: canned tomato, amount: 400 g, display: 1 tin }
  - { food: onion, amount: 1, note: chopped }
  - { food: ginger, amount: 20 g, note: grated }
  - { food: chilli, amount: 1, note: chopped }
  - { food: paprika, amount: 2 tsp }
  - { food: water, amount: 100 ml }
  - { food: salt, amount: 1 tsp }
  - { food: vegetable oil, amount: 6 tbsp }
steps:
  - text: Heat half the oil in a saucepan over a medium heat and fry the onion for 6 minutes. Stir in the ginger, chilli and paprika.
    uses: [vegetable oil, onion, ginger, chilli, paprika]
    timer: 6m
  - text: Add the tomatoes and salt and simmer for 8 minutes, until thick.
    uses: [canned tomato, salt]
    timer: 8m
  - text: Add the beans and water and simmer for 10 minutes, crushing a few.
    uses: [black-eyed bean, water]
    timer: 10m
  - text: Meanwhile, fry the plantain in the remaining oil over a medium heat for 6 minutes, turning once, until deep gold. Serve beside the beans.
    uses: [plantain, vegetable oil]
    timer: 6m
