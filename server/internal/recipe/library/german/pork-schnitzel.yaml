title: Pork schnitzel
description: Pork beaten thin and fried in a crisp, rippled coat of golden crumbs.
aliases: [schnitzel, schnitzel wiener art]
course: main
servings: 4
readyMinutes: 30
mainIngredient: pork chop
tags: [mild, kid_friendly, hearty]
ingredients:
  - { food: pork chop, amount: 560 g, note: boneless and trimmed of fat }
  - { food: bread, amount: 160 g, note: stale }
  - { food: egg, amount: 2 }
  - { food: flour, amount: 50 g }
  - { food: lemon, amount: 1, note: in wedges }
  - { food: vegetable oil, amount: 150 ml, note: for frying }
  - { food: salt, amount: 1 tsp }
  - { food: black pepper, amount: 0.5 tsp }
steps:
  - text: Beat the pork between sheets of baking paper with a rolling pin until 5 mm thick. Sprinkle with the salt and black pepper.
    uses: [pork chop, salt, black pepper]
  - text: Blend or grate the bread to fine crumbs. Set out the flour, the beaten eggs and the crumbs in separate dishes, and coat each piece in that order without pressing.
    uses: [bread, flour, egg]
  - text: Heat the oil in a large frying pan over a medium-high heat until a crumb sizzles at once.
    uses: [vegetable oil]
  - text: Fry in batches for 3 minutes a side, rocking the pan gently so that the oil washes over the top, until golden and no longer pink inside.
    timer: 3m
  - text: Drain on kitchen paper and serve straight away with the lemon.
    uses: [lemon]
