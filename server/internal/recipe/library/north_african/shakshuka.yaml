title: Shakshuka
description: Eggs poached in a spicy, cumin-scented sauce of tomatoes and sweet pepper.
aliases: [shakshouka, chakchouka, eggs in tomato sauce]
course: main
servings: 2
readyMinutes: 30
mainIngredient: egg
tags: [spicy, one_pot, light]
ingredients:
  - { food: egg, amount: 4 }
  - { food: canned tomato, amount: 400 g, display: 1 tin }
  - { food: bell pepper, amount: 1, note: sliced }
  - { food: onion, amount: 1, note: sliced }
  - { food: garlic, amount: 10 g, display: 2 cloves, note: chopped }
  - { food: cumin, amount: 1 tsp }
  - { food: paprika, amount: 2 tsp }
  - { food: chilli flake, amount: 0.5 tsp }
  - { food: olive oil, amount: 2 tbsp }
  - { food: salt, amount: 0.5 tsp }
steps:
  - text: Heat the oil in a lidded frying pan over a medium heat and soften the onion and pepper for 8 minutes.
    uses: [olive oil, onion, bell pepper]
    timer: 8m
  - text: Stir in the garlic, cumin, paprika and chilli flakes and cook for 1 minute.
    uses: [garlic, cumin, paprika, chilli flake]
    timer: 1m
  - text: Add the tomatoes and salt and simmer for 8 minutes, until thick enough to hold a hollow.
    uses: [canned tomato, salt]
    timer: 8m
  - text: Make a hollow for each of the eggs and crack them in. Cover and cook over a low heat for 5 to 7 minutes, until the whites are set and the yolks still soft.
    uses: [egg]
    timer: 5m
