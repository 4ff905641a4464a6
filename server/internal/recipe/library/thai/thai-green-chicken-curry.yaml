title: Thai green chicken curry
description: Chicken and green beans in a fragrant coconut curry with basil.
aliases: [green curry, gaeng keow wan, Thai curry]
course: main
servings: 4
readyMinutes: 30
mainIngredient: chicken breast
tags: [spicy]
ingredients:
  - { food: chicken breast, amount: 500 g, note: thinly sliced }
  - { food: green curry paste, amount: 3 tbsp }
  - { food: coconut milk, amount: 400 ml, display: 1 tin }
  - { food: green bean, amount: 200 g, note: halved }
  - { food: fish sauce, amount: 1.5 tbsp }
  - { food: sugar, amount: 2 tsp }
  - { food: basil, amount: 15 g, display: 1 handful, note: Thai if you can }
  - { food: rice, amount: 300 g }
  - { food: water, amount: 150 ml }
  - { food: vegetable oil, amount: 1 tbsp }
steps:
  - text: Boil the rice for 10 to 12 minutes, until tender. Drain and keep covered.
    uses: [rice]
    timer: 10m
  - text: Heat the oil in a deep pan over a medium heat. Fry the curry paste with a few spoonfuls of the coconut milk for 2 minutes, until fragrant and oily.
    uses: [vegetable oil, green curry paste, coconut milk]
    timer: 2m
  - text: Turn the chicken in the paste until coated, then add the water and remaining coconut milk and bring to a simmer.
    uses: [chicken breast, water, coconut milk]
  - text: Add the green beans and simmer gently for 8 minutes, until tender and the chicken has no pink inside.
    uses: [green bean]
    timer: 8m
  - text: Season with the fish sauce and sugar, stir in the basil and serve with the rice.
    uses: [fish sauce, sugar, basil, rice]
