title: Dakdoritang
description: Drumsticks braised with potatoes and carrots in a deep red broth.
aliases: [dakbokkeumtang, Korean chicken stew]
course: main
servings: 4
readyMinutes: 55
mainIngredient: chicken drumstick
tags: [spicy, hearty, one_pot]
ingredients:
  - { food: chicken drumstick, amount: 1000 g, display: 8 drumsticks }
  - { food: potato, amount: 500 g, note: peeled and cut into large chunks }
  - { food: carrot, amount: 2, note: cut into chunks }
  - { food: onion, amount: 1, note: cut into wedges }
  - { food: garlic, amount: 25 g, display: 5 cloves, note: chopped }
  - { food: gochujang, amount: 3 tbsp }
  - { food: soy sauce, amount: 4 tbsp }
  - { food: sugar, amount: 1 tbsp }
  - { food: water, amount: 550 ml }
steps:
  - text: Stir the gochujang, soy sauce, sugar, garlic and water together in a wide pan.
    uses: [gochujang, soy sauce, sugar, garlic, water]
  - text: Add the drumsticks, bring to the boil and skim. Cover and simmer over a medium heat for 12 minutes.
    uses: [chicken drumstick]
    timer: 12m
  - text: Add the potatoes, carrots and onion, cover again and simmer for 15 minutes.
    uses: [potato, carrot, onion]
    timer: 15m
  - text: Uncover and cook for 10 minutes, turning gently, until the sauce thickens, the potatoes are soft and the chicken has no pink at the bone.
    uses: [chicken drumstick]
    timer: 10m
