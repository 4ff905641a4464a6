title: Aubergine with chilli and basil
description: Soft, smoky aubergine stir-fried with garlic, chilli and basil.
aliases: [pad makua]
course: main
servings: 2
readyMinutes: 20
mainIngredient: aubergine
tags: [spicy, light, one_pot]
ingredients:
  - { food: aubergine, amount: 2, note: small and cut into angled chunks }
  - { food: basil, amount: 20 g, display: 2 handfuls, note: Thai if you can }
  - { food: chilli, amount: 2, note: sliced }
  - { food: garlic, amount: 20 g, display: 4 cloves, note: chopped }
  - { food: soy sauce, amount: 2 tbsp }
  - { food: sugar, amount: 1 tsp }
  - { food: water, amount: 100 ml }
  - { food: vegetable oil, amount: 3 tbsp }
steps:
  - text: Heat the oil in a wok over a high heat and fry the aubergines for 5 minutes, until browned on the cut sides.
    uses: [vegetable oil, aubergine]
    timer: 5m
  - text: Add the garlic and chillies and stir for 30 seconds.
    uses: [garlic, chilli]
    timer: 30s
  - text: Pour in the water, cover and cook over a medium heat for 5 minutes, until the flesh is soft and translucent.
    uses: [water]
    timer: 5m
  - text: Add the soy sauce and sugar and toss until nearly dry. Fold in the basil off the heat.
    uses: [soy sauce, sugar, basil]
