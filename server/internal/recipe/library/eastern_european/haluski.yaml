title: Buttered cabbage and pasta
description: Cabbage and onion cooked in butter until sweet and brown, tossed with pasta and lots of pepper.
aliases: [haluski, kaposztas teszta]
course: main
servings: 4
readyMinutes: 35
mainIngredient: cabbage
tags: [hearty, mild, kid_friendly]
ingredients:
  - { food: cabbage, amount: 800 g, note: finely chopped }
  - { food: pasta, amount: 300 g, note: short wide ribbons }
  - { food: onion, amount: 2, note: sliced }
  - { food: butter, amount: 70 g }
  - { food: sugar, amount: 1 tsp }
  - { food: salt, amount: 1.5 tsp }
  - { food: black pepper, amount: 1 tsp }
steps:
  - text: Melt the butter in a very large pan over a medium heat and soften the onions for 4 minutes.
    uses: [butter, onion]
    timer: 4m
  - text: Add the cabbage, sugar and salt. Cook for 20 minutes, stirring often, until shrunken and golden brown.
    uses: [cabbage, sugar, salt]
    timer: 20m
  - text: Meanwhile, boil the pasta for 9 to 11 minutes, until tender. Drain.
    uses: [pasta]
    timer: 9m
  - text: Toss the pasta through the cabbage with the black pepper and let it sizzle for 2 minutes.
    uses: [black pepper]
    timer: 2m
