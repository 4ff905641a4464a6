title: Hummus with warm pitta
description: Whipped chickpeas and tahini, served warm with a pool of olive oil.
aliases: [houmous, hummus bi tahini]
course: main
servings: 2
readyMinutes: 15
mainIngredient: chickpea
tags: [light, mild, kid_friendly]
ingredients:
  - { food: chickpea, amount: 240 g, display: 1 tin, note: drained }
  - { food: tahini, amount: 3 tbsp }
  - { food: lemon, amount: 0.5 }
  - { food: garlic, amount: 5 g, display: 1 clove }
  - { food: cumin, amount: 0.5 tsp }
  - { food: paprika, amount: 0.25 tsp }
  - { food: pitta, amount: 2 }
  - { food: water, amount: 4 tbsp, note: very cold }
  - { food: olive oil, amount: 1 tbsp }
  - { food: salt, amount: 0.5 tsp }
steps:
  - text: Cover the chickpeas with boiling water and simmer for 5 minutes, as they blend smoother when hot. Drain and set a spoonful aside.
    uses: [chickpea]
    timer: 5m
  - text: Blend the rest with the tahini, garlic, cumin, salt and the juice of the lemon.
    uses: [tahini, garlic, cumin, salt, lemon]
  - text: With the motor running, trickle in the water and blend for 3 minutes, until pale and fluffy. Meanwhile, warm the pitta in a toaster.
    uses: [water, pitta]
    timer: 3m
  - text: Swirl into a shallow bowl, top with the reserved chickpeas, the oil and paprika, and scoop up with the pitta.
    uses: [olive oil, paprika]
