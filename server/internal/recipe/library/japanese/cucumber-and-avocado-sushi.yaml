title: Cucumber and avocado sushi rolls
description: Neat rolls of seasoned rice around cool cucumber and creamy avocado.
aliases: [sushi, maki, kappa maki]
course: main
servings: 2
readyMinutes: 60
mainIngredient: cucumber
tags: [mild, light, kid_friendly]
ingredients:
  - { food: cucumber, amount: 0.5, note: seeded and cut into long strips }
  - { food: avocado, amount: 1, note: sliced }
  - { food: sushi rice, amount: 200 g }
  - { food: nori, amount: 10 g, display: 4 sheets }
  - { food: vinegar, amount: 2.5 tbsp, note: rice vinegar is best }
  - { food: sugar, amount: 1 tbsp }
  - { food: soy sauce, amount: 2 tbsp }
  - { food: water, amount: 260 ml }
  - { food: salt, amount: 0.5 tsp }
steps:
  - text: Rinse the rice until the water runs clear. Bring to the boil with the measured water, cover and cook over the lowest heat for 12 minutes.
    uses: [sushi rice, water]
    timer: 12m
  - text: Leave off the heat, still covered, for 10 minutes. Meanwhile, dissolve the sugar and salt in the vinegar.
    uses: [sugar, salt, vinegar]
    timer: 10m
  - text: Spread the rice on a tray, fold in the seasoned vinegar and cool for 10 minutes, until barely warm.
    uses: [sushi rice]
    timer: 10m
  - text: Lay a sheet of nori on a rolling mat or baking paper. With wet hands, press on a thin layer of rice, leaving the far 2 cm bare.
    uses: [nori, sushi rice]
  - text: Lay cucumber and avocado across the near third. Roll up firmly, dampen the bare edge to seal, and repeat with the other sheets.
    uses: [cucumber, avocado]
  - text: Slice with a sharp wet knife and serve straight away with the soy sauce.
    uses: [soy sauce]
