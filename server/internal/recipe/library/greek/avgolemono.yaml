title: Avgolemono soup
description: A silky chicken and rice soup, thickened with egg and bright with lemon.
aliases: [greek lemon chicken soup]
course: main
servings: 4
readyMinutes: 40
mainIngredient: chicken breast
tags: [soup, light, mild, one_pot]
ingredients:
  - { food: chicken breast, amount: 350 g }
  - { food: chicken stock, amount: 1400 ml }
  - { food: rice, amount: 100 g }
  - { food: egg, amount: 3, note: at room temperature }
  - { food: lemon, amount: 2 }
  - { food: salt, amount: 0.5 tsp }
  - { food: black pepper, amount: 0.5 tsp }
steps:
  - text: Bring the stock to a gentle simmer in a large pan. Add the chicken and poach for 15 minutes, until no longer pink in the thickest part. Lift out.
    uses: [chicken stock, chicken breast]
    timer: 15m
  - text: Add the rice and salt to the pan and simmer for 12 minutes, until tender. Meanwhile, shred the chicken with two forks.
    uses: [rice, salt]
    timer: 12m
  - text: Whisk the eggs in a large bowl until frothy, then whisk in the juice of the lemons. Still whisking, trickle in two ladles of the hot liquid.
    uses: [egg, lemon]
  - text: Pour this back into the pan, add the chicken and stir over a very low heat for 3 minutes, until it coats the spoon. Do not let it boil, or it will curdle.
    timer: 3m
  - text: Ladle into bowls and finish with the black pepper.
    uses: [black pepper]
