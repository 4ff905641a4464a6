title: Chicken katsu curry
description: A crunchy crumbed cutlet with a smooth, mellow curry sauce and rice.
aliases: [katsu curry, katsu]
course: main
servings: 2
readyMinutes: 45
mainIngredient: chicken breast
tags: [mild, hearty, kid_friendly]
ingredients:
  - { food: chicken breast, amount: 320 g, display: 2 breasts }
  - { food: breadcrumb, amount: 70 g, note: panko if you have it }
  - { food: egg, amount: 1, note: beaten }
  - { food: flour, amount: 4 tbsp }
  - { food: onion, amount: 1, note: chopped }
  - { food: carrot, amount: 1, note: thinly sliced }
  - { food: curry powder, amount: 1 tbsp }
  - { food: soy sauce, amount: 1.5 tbsp }
  - { food: sugar, amount: 2 tsp }
  - { food: rice, amount: 150 g }
  - { food: water, amount: 400 ml }
  - { food: salt, amount: 0.25 tsp }
  - { food: vegetable oil, amount: 6 tbsp }
steps:
  - text: Heat a spoonful of the oil in a saucepan over a medium heat and soften the onion and carrot for 7 minutes.
    uses: [vegetable oil, onion, carrot]
    timer: 7m
  - text: Stir in the curry powder and a third of the flour, then gradually add the water, soy sauce and sugar. Simmer for 12 minutes, until the carrot is soft, then blend off the heat until smooth.
    uses: [curry powder, flour, water, soy sauce, sugar]
    timer: 12m
  - text: Meanwhile, boil the rice for 10 to 12 minutes. Drain and keep covered.
    uses: [rice]
    timer: 10m
  - text: Bash the chicken to 1.5 cm thick and sprinkle with the salt. Coat it in the remaining flour, then the egg, then the breadcrumbs.
    uses: [chicken breast, salt, flour, egg, breadcrumb]
  - text: Heat the remaining oil in a frying pan over a medium heat. Fry the chicken for 10 minutes, turning once, until deep gold with no pink inside.
    uses: [vegetable oil, chicken breast]
    timer: 10m
  - text: Slice the chicken, lay it against the rice and ladle the sauce alongside.
    uses: [chicken breast, rice]
