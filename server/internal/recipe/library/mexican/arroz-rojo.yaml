title: Mexican red rice
description: Toasted rice steamed in fresh tomato with carrot and peas.
aliases: [arroz rojo, tomato rice]
course: main
servings: 3
readyMinutes: 40
mainIngredient: rice
tags: [mild, kid_friendly, one_pot]
ingredients:
  - { food: rice, amount: 240 g, note: long grain }
  - { food: tomato, amount: 3, note: quartered }
  - { food: carrot, amount: 1, note: finely diced }
  - { food: pea, amount: 120 g }
  - { food: onion, amount: 0.5 }
  - { food: garlic, amount: 10 g, display: 2 cloves }
  - { food: cumin, amount: 0.5 tsp }
  - { food: water, amount: 280 ml }
  - { food: vegetable oil, amount: 3 tbsp }
  - { food: salt, amount: 1.25 tsp }
steps:
  - text: Blend the tomatoes, onion, garlic, cumin and salt until smooth.
    uses: [tomato, onion, garlic, cumin, salt]
  - text: Heat the oil in a saucepan over a medium heat and stir the dry rice for 5 minutes, until pale gold.
    uses: [vegetable oil, rice]
    timer: 5m
  - text: Pour in the blended mixture, which will spit, and stir for 2 minutes. Add the water and carrot and bring to the boil.
    uses: [water, carrot]
    timer: 2m
  - text: Cover and cook on the lowest heat for 15 minutes, until the liquid is absorbed.
    timer: 15m
  - text: Scatter the peas on top, cover again and leave off the heat for 8 minutes. Fluff with a fork.
    uses: [pea]
    timer: 8m
