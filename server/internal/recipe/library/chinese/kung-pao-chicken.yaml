title: Kung pao chicken
description: Diced chicken and crunchy peanuts in a hot, sweet and sharp glaze.
aliases: [gong bao, kung po]
course: main
servings: 2
readyMinutes: 25
mainIngredient: chicken breast
tags: [spicy, one_pot]
ingredients:
  - { food: chicken breast, amount: 350 g, note: cut into 2 cm dice }
  - { food: peanut, amount: 50 g, note: unsalted }
  - { food: bell pepper, amount: 1, note: diced }
  - { food: garlic, amount: 15 g, display: 3 cloves, note: sliced }
  - { food: chilli flake, amount: 1.5 tsp }
  - { food: soy sauce, amount: 2 tbsp }
  - { food: vinegar, amount: 1 tbsp }
  - { food: sugar, amount: 2 tsp }
  - { food: cornflour, amount: 2 tsp }
  - { food: water, amount: 3 tbsp }
  - { food: vegetable oil, amount: 2 tbsp }
steps:
  - text: Mix the chicken with half the cornflour and half the soy sauce. In a cup, stir the rest of both with the vinegar, sugar and water.
    uses: [chicken breast, cornflour, soy sauce, vinegar, sugar, water]
  - text: Heat the oil in a wok over a medium heat and fry the peanuts for 2 minutes, until golden. Scoop them out.
    uses: [vegetable oil, peanut]
    timer: 2m
  - text: Turn the heat to high and stir-fry the chicken for 4 minutes, until browned.
    uses: [chicken breast]
    timer: 4m
  - text: Add the bell pepper, garlic and chilli flakes and stir-fry for 2 minutes, until the chicken has no pink inside.
    uses: [bell pepper, garlic, chilli flake]
    timer: 2m
  - text: Stir the mixture in the cup, pour it in and toss for 1 minute, until it clings. Fold in the peanuts.
    uses: [peanut]
    timer: 1m
