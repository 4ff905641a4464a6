title: Tom kha with mushrooms
description: A creamy coconut soup, bright with lime and full of mushrooms.
aliases: [tom kha het, Thai coconut soup]
course: main
servings: 2
readyMinutes: 20
mainIngredient: mushroom
tags: [soup, mild, one_pot]
ingredients:
  - { food: mushroom, amount: 300 g, note: torn or thickly sliced }
  - { food: coconut milk, amount: 400 ml, display: 1 tin }
  - { food: lemongrass, amount: 2, note: bruised and halved }
  - { food: ginger, amount: 25 g, note: sliced }
  - { food: lime, amount: 1, note: juiced }
  - { food: chilli, amount: 1, note: left whole }
  - { food: water, amount: 300 ml }
  - { food: salt, amount: 1 tsp }
steps:
  - text: Simmer the water, lemongrass, ginger, chilli and salt, covered, over a medium heat for 6 minutes.
    uses: [water, lemongrass, ginger, chilli, salt]
    timer: 6m
  - text: Add the mushrooms and simmer for 4 minutes, until tender.
    uses: [mushroom]
    timer: 4m
  - text: Pour in the coconut milk and heat gently for 3 minutes, without boiling, which would split it.
    uses: [coconut milk]
    timer: 3m
  - text: Take off the heat, pick out the lemongrass and ginger and stir in the lime juice.
    uses: [lime]
