title: Finnish salmon soup
description: Chunks of salmon, potato and leek in a light, creamy soup full of dill.
aliases: [lohikeitto, laxsoppa]
course: main
servings: 4
readyMinutes: 35
mainIngredient: salmon
tags: [soup, mild, one_pot]
ingredients:
  - { food: salmon, amount: 450 g, note: skinned and cubed }
  - { food: potato, amount: 600 g, note: peeled and cubed }
  - { food: leek, amount: 1, note: sliced and washed }
  - { food: carrot, amount: 2, note: sliced }
  - { food: double cream, amount: 150 ml }
  - { food: dill, amount: 15 g, note: chopped }
  - { food: butter, amount: 25 g }
  - { food: water, amount: 1000 ml }
  - { food: salt, amount: 2 tsp }
steps:
  - text: Melt the butter in a large pan over a medium heat and soften the leek for 5 minutes.
    uses: [butter, leek]
    timer: 5m
  - text: Add the potatoes, carrots, water and salt and simmer for 12 minutes, until just tender.
    uses: [potato, carrot, water, salt]
    timer: 12m
  - text: Pour in the cream and bring back to a bare simmer. Add the salmon and cook for 4 minutes, without boiling, until opaque throughout.
    uses: [double cream, salmon]
    timer: 4m
  - text: Stir in the dill gently, so that the pieces stay whole.
    uses: [dill]
