title: Mushroom yaki udon
description: Fat, chewy noodles fried with mushrooms and cabbage.
aliases: [yaki udon, udon stir fry]
course: main
servings: 2
readyMinutes: 15
mainIngredient: mushroom
tags: [mild, one_pot, kid_friendly]
ingredients:
  - { food: mushroom, amount: 250 g, note: sliced }
  - { food: udon, amount: 400 g, note: ready to cook }
  - { food: cabbage, amount: 150 g, note: cut into squares }
  - { food: onion, amount: 0.5, note: sliced }
  - { food: soy sauce, amount: 3 tbsp }
  - { food: sugar, amount: 1 tsp }
  - { food: vegetable oil, amount: 2 tbsp }
steps:
  - text: Cover the udon with boiling water, tease the strands apart and drain.
    uses: [udon]
  - text: Heat the oil in a wok over a high heat and fry the mushrooms for 4 minutes, until browned.
    uses: [vegetable oil, mushroom]
    timer: 4m
  - text: Add the onion and cabbage and stir-fry for 3 minutes, until just tender.
    uses: [onion, cabbage]
    timer: 3m
  - text: Add the udon, soy sauce and sugar and toss for 2 minutes, until hot and slightly sticky.
    uses: [udon, soy sauce, sugar]
    timer: 2m
