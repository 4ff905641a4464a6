title: Prawn summer rolls
description: Cool rice paper rolls of prawns, noodles and mint, with a lime dip.
aliases: [goi cuon, fresh spring rolls, rice paper rolls]
course: main
servings: 2
readyMinutes: 35
mainIngredient: prawn
tags: [light, mild]
ingredients:
  - { food: prawn, amount: 180 g, note: raw and peeled }
  - { food: rice paper, amount: 80 g, display: 8 sheets }
  - { food: rice noodle, amount: 50 g, note: fine }
  - { food: lettuce, amount: 0.25, note: torn }
  - { food: mint, amount: 15 g, display: 1 handful }
  - { food: lime, amount: 1, note: juiced }
  - { food: fish sauce, amount: 1.5 tbsp }
  - { food: sugar, amount: 1 tbsp }
  - { food: water, amount: 3 tbsp }
steps:
  - text: Simmer the prawns in water over a medium heat for 3 minutes, until pink and opaque. Cool and halve lengthways.
    uses: [prawn]
    timer: 3m
  - text: Soak the noodles in boiling water for 3 minutes, then rinse cold and drain well.
    uses: [rice noodle]
    timer: 3m
  - text: Stir the lime juice, fish sauce, sugar and measured water together for the dip.
    uses: [lime, fish sauce, sugar, water]
  - text: Dip a sheet of rice paper briefly in cool water and lay it on a damp board. Put lettuce, noodles and mint near the bottom, and a row of prawns above.
    uses: [rice paper, lettuce, rice noodle, mint, prawn]
  - text: Fold the bottom over the filling, tuck in the sides and roll up tightly. Repeat, keeping the rolls apart, and serve with the dip.
