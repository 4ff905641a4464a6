title: Cajun chicken pasta
description: Spiced chicken and peppers in a rust-red cream sauce.
aliases: [creamy cajun pasta]
course: main
servings: 4
readyMinutes: 30
mainIngredient: chicken breast
tags: [hearty, spicy]
ingredients:
  - { food: chicken breast, amount: 450 g, note: cut into strips }
  - { food: pasta, amount: 320 g }
  - { food: cream, amount: 220 ml }
  - { food: bell pepper, amount: 2, note: sliced }
  - { food: garlic, amount: 15 g, display: 3 cloves, note: chopped }
  - { food: paprika, amount: 1 tbsp }
  - { food: oregano, amount: 2 tsp }
  - { food: cayenne pepper, amount: 0.5 tsp }
  - { food: vegetable oil, amount: 2 tbsp }
  - { food: salt, amount: 1.5 tsp }
steps:
  - text: Toss the chicken with the paprika, oregano, cayenne and half the salt.
    uses: [chicken breast, paprika, oregano, cayenne pepper, salt]
  - text: Boil the pasta with the remaining salt for 10 minutes, until just tender. Save a cup of the water and drain.
    uses: [pasta, salt]
    timer: 10m
  - text: Meanwhile, fry the chicken in the oil over a medium-high heat for 5 minutes, until browned.
    uses: [chicken breast, vegetable oil]
    timer: 5m
  - text: Add the peppers and garlic and fry for 4 minutes, until softened.
    uses: [bell pepper, garlic]
    timer: 4m
  - text: Add the cream and simmer gently for 3 minutes, until the chicken is white throughout and 75°C inside. Toss with the pasta and a splash of its water.
    uses: [cream, pasta]
    timer: 3m
