title: Lemongrass and chilli chicken
description: Sticky chicken coated in a fragrant crumb of lemongrass, garlic and chilli.
aliases: [ga xao sa ot, lemongrass chicken]
course: main
servings: 2
readyMinutes: 20
mainIngredient: chicken thigh
tags: [spicy, one_pot]
ingredients:
  - { food: chicken thigh, amount: 350 g, note: boneless and cut into 2 cm pieces }
  - { food: lemongrass, amount: 2, note: tender part finely chopped }
  - { food: chilli, amount: 2, note: chopped }
  - { food: garlic, amount: 15 g, display: 3 cloves, note: chopped }
  - { food: fish sauce, amount: 1.5 tbsp }
  - { food: sugar, amount: 2 tsp }
  - { food: water, amount: 3 tbsp }
  - { food: vegetable oil, amount: 1.5 tbsp }
steps:
  - text: Toss the chicken with the fish sauce and sugar.
    uses: [chicken thigh, fish sauce, sugar]
  - text: Heat the oil in a wok over a high heat and fry the chicken for 4 minutes, until browned.
    uses: [vegetable oil, chicken thigh]
    timer: 4m
  - text: Add the lemongrass, garlic and chillies and stir for 1 minute.
    uses: [lemongrass, garlic, chilli]
    timer: 1m
  - text: Add the water and toss over a medium heat for 3 minutes, until sticky and the chicken has no pink inside.
    uses: [water]
    timer: 3m
