title: Bun cha
description: Charred pork patties in a warm, sweet and sour broth, with noodles and herbs to dunk.
aliases: [Hanoi pork patties with noodles]
course: main
servings: 3
readyMinutes: 40
mainIngredient: pork mince
tags: [mild]
ingredients:
  - { food: pork mince, amount: 450 g }
  - { food: rice noodle, amount: 200 g, note: fine }
  - { food: onion, amount: 0.5, note: grated }
  - { food: garlic, amount: 15 g, display: 3 cloves, note: grated }
  - { food: fish sauce, amount: 4 tbsp }
  - { food: sugar, amount: 3 tbsp }
  - { food: vinegar, amount: 3 tbsp }
  - { food: lettuce, amount: 0.5, note: torn }
  - { food: mint, amount: 15 g, display: 1 handful }
  - { food: water, amount: 250 ml }
  - { food: black pepper, amount: 0.5 tsp }
  - { food: vegetable oil, amount: 1 tbsp }
steps:
  - text: Mix the pork, onion, black pepper, most of the garlic and a quarter each of the fish sauce and sugar. Shape into small, flat patties.
    uses: [pork mince, onion, black pepper, garlic, fish sauce, sugar]
  - text: Warm the water with the vinegar and the remaining fish sauce, sugar and garlic over a low heat until the sugar dissolves.
    uses: [water, vinegar, fish sauce, sugar, garlic]
  - text: Soak the noodles in boiling water for 3 minutes, then rinse cold and drain.
    uses: [rice noodle]
    timer: 3m
  - text: Heat the oil in a wide pan over a medium-high heat. Fry the patties for 8 minutes, turning once, until darkly caramelised with no pink inside.
    uses: [vegetable oil]
    timer: 8m
  - text: Put the patties in bowls of the warm broth. Dip in the noodles, lettuce and mint as you eat.
    uses: [rice noodle, lettuce, mint]
