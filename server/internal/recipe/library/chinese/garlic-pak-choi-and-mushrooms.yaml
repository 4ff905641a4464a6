title: Garlic pak choi and mushrooms
description: Juicy greens, browned mushrooms and golden tofu in a light garlic sauce.
aliases: [bok choy stir fry, vegetable stir fry]
course: main
servings: 2
readyMinutes: 15
mainIngredient: pak choi
tags: [mild, light, one_pot]
ingredients:
  - { food: pak choi, amount: 300 g, note: quartered lengthways }
  - { food: mushroom, amount: 200 g, note: halved }
  - { food: tofu, amount: 200 g, note: firm and cubed }
  - { food: garlic, amount: 20 g, display: 4 cloves, note: sliced }
  - { food: soy sauce, amount: 2 tbsp }
  - { food: water, amount: 3 tbsp }
  - { food: vegetable oil, amount: 2 tbsp }
steps:
  - text: Pat the tofu dry. Heat the oil in a large wok over a high heat and fry it for 3 minutes, turning, until pale gold.
    uses: [tofu, vegetable oil]
    timer: 3m
  - text: Add the mushrooms and stir-fry for 3 minutes, until browned, then stir in the garlic.
    uses: [mushroom, garlic]
    timer: 3m
  - text: Add the pak choi and water, cover and steam for 2 minutes, until the stems are just tender.
    uses: [pak choi, water]
    timer: 2m
  - text: Uncover, add the soy sauce and toss until the leaves glisten.
    uses: [soy sauce]
