title: Dakgalbi
description: Chicken, cabbage and sweet potato sizzled together in a red chilli sauce.
aliases: [spicy Korean chicken stir fry]
course: main
servings: 4
readyMinutes: 40
mainIngredient: chicken thigh
tags: [spicy, hearty, one_pot]
ingredients:
  - { food: chicken thigh, amount: 600 g, note: boneless and cut into pieces }
  - { food: cabbage, amount: 350 g, note: cut into squares }
  - { food: sweet potato, amount: 300 g, note: cut into 5 mm slices }
  - { food: onion, amount: 1, note: sliced }
  - { food: garlic, amount: 20 g, display: 4 cloves, note: grated }
  - { food: gochujang, amount: 4 tbsp }
  - { food: soy sauce, amount: 2 tbsp }
  - { food: sugar, amount: 1 tbsp }
  - { food: water, amount: 120 ml }
  - { food: vegetable oil, amount: 2 tbsp }
steps:
  - text: Mix the gochujang, soy sauce, sugar and garlic and rub into the chicken.
    uses: [gochujang, soy sauce, sugar, garlic, chicken thigh]
  - text: Heat the oil in your widest pan over a medium-high heat. Layer in the sweet potato, onion and cabbage, then the chicken.
    uses: [vegetable oil, sweet potato, onion, cabbage, chicken thigh]
  - text: Add the water, cover and cook over a medium heat for 10 minutes.
    uses: [water]
    timer: 10m
  - text: Uncover and cook for 10 minutes more, turning often, until the sauce clings, the sweet potato is soft and the chicken has no pink inside.
    uses: [sweet potato]
    timer: 10m
