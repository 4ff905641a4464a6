title: Vietnamese chicken and cabbage salad
description: Shredded poached chicken with crunchy cabbage, mint and lime.
aliases: [goi ga]
course: main
servings: 2
readyMinutes: 30
mainIngredient: chicken breast
tags: [salad, light, mild]
ingredients:
  - { food: chicken breast, amount: 300 g }
  - { food: cabbage, amount: 250 g, note: finely shredded }
  - { food: carrot, amount: 1, note: grated }
  - { food: mint, amount: 15 g, display: 1 handful, note: torn }
  - { food: lime, amount: 1.5, note: juiced }
  - { food: fish sauce, amount: 2 tbsp }
  - { food: sugar, amount: 2 tsp }
steps:
  - text: Cover the chicken with water in a small pan and bring to a simmer. Poach over a low heat for 14 minutes, until no pink remains in the thickest part.
    uses: [chicken breast]
    timer: 14m
  - text: Meanwhile, stir the lime juice, fish sauce and sugar in a large bowl. Add the cabbage and carrot and scrunch lightly.
    uses: [lime, fish sauce, sugar, cabbage, carrot]
  - text: Cool the chicken on a board for 5 minutes, then tear it into shreds.
    uses: [chicken breast]
    timer: 5m
  - text: Toss the chicken and mint through the salad.
    uses: [chicken breast, mint]
