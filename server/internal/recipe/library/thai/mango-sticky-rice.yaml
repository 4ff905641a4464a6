title: Mango sticky rice
description: Warm, sweet coconut rice with cool slices of ripe mango.
aliases: [khao niao mamuang]
course: dessert
servings: 4
readyMinutes: 50
mainIngredient: mango
tags: [mild, kid_friendly]
ingredients:
  - { food: mango, amount: 2, note: very ripe }
  - { food: sticky rice, amount: 200 g }
  - { food: coconut milk, amount: 300 ml }
  - { food: sugar, amount: 60 g }
  - { food: water, amount: 260 ml }
  - { food: salt, amount: 0.5 tsp }
steps:
  - text: Rinse the rice until the water runs clear. Bring to a simmer with the measured water, cover and cook over the lowest heat for 15 minutes, until translucent.
    uses: [sticky rice, water]
    timer: 15m
  - text: Meanwhile, warm the coconut milk, sugar and salt over a low heat for 3 minutes, until dissolved.
    uses: [coconut milk, sugar, salt]
    timer: 3m
  - text: Stir two thirds of it into the hot rice. Cover and leave off the heat for 20 minutes to absorb.
    uses: [sticky rice]
    timer: 20m
  - text: Peel and slice the mangoes. Serve beside the rice, with the remaining coconut milk poured over.
    uses: [mango, sticky rice, coconut milk]
