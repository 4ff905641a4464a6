title: Fire-wok kale with tofu
description: Kale flash-fried with smashed garlic and chilli, with golden tofu.
aliases: [pad kana, pad pak]
course: main
servings: 2
readyMinutes: 15
mainIngredient: kale
tags: [spicy, light, one_pot]
ingredients:
  - { food: kale, amount: 220 g, note: stalks removed and leaves torn }
  - { food: tofu, amount: 280 g, note: firm and cubed }
  - { food: garlic, amount: 25 g, display: 5 cloves, note: smashed }
  - { food: chilli, amount: 2, note: smashed }
  - { food: soy sauce, amount: 2 tbsp }
  - { food: sugar, amount: 1 tsp }
  - { food: water, amount: 4 tbsp }
  - { food: vegetable oil, amount: 2 tbsp }
steps:
  - text: Pat the tofu dry. Heat the oil in a wok over a high heat and fry it for 5 minutes, turning, until golden.
    uses: [tofu, vegetable oil]
    timer: 5m
  - text: Add the garlic and chillies and stir for 30 seconds.
    uses: [garlic, chilli]
    timer: 30s
  - text: Pile in the kale, pour the water down the side and toss for 3 minutes, until dark green and tender.
    uses: [kale, water]
    timer: 3m
  - text: Add the soy sauce and sugar, toss again and serve at once.
    uses: [soy sauce, sugar]
