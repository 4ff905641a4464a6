title: Chicken larb
description: A warm salad of chopped chicken, lime, mint and nutty toasted rice.
aliases: [larb gai, laab]
course: main
servings: 2
readyMinutes: 20
mainIngredient: chicken breast
tags: [spicy, salad, light]
ingredients:
  - { food: chicken breast, amount: 320 g, note: very finely chopped }
  - { food: rice, amount: 1 tbsp, note: uncooked }
  - { food: onion, amount: 0.5, note: thinly sliced }
  - { food: mint, amount: 15 g, display: 1 handful }
  - { food: lime, amount: 1.5, note: juiced }
  - { food: fish sauce, amount: 1.5 tbsp }
  - { food: chilli flake, amount: 1.5 tsp }
  - { food: lettuce, amount: 0.5, note: leaves separated }
  - { food: water, amount: 4 tbsp }
steps:
  - text: Toast the rice in a dry pan over a medium-high heat for 3 minutes, until deep gold. Pound it to a coarse powder.
    uses: [rice]
    timer: 3m
  - text: Put the chicken and water in the pan and stir over a high heat for 5 minutes, until white right through with no pink.
    uses: [chicken breast, water]
    timer: 5m
  - text: Take off the heat and mix in the fish sauce, lime juice, chilli flakes and onion.
    uses: [fish sauce, lime, chilli flake, onion]
  - text: Fold in the mint and toasted rice, and spoon into the lettuce leaves.
    uses: [mint, rice, lettuce]
