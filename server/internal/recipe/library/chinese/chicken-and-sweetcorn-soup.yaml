title: Chicken and sweetcorn soup
description: A velvety soup of crushed sweetcorn, shredded chicken and ribbons of egg.
aliases: [egg drop soup]
course: main
servings: 2
readyMinutes: 25
mainIngredient: sweetcorn
tags: [mild, soup, light, kid_friendly, one_pot]
ingredients:
  - { food: sweetcorn, amount: 280 g, note: drained }
  - { food: chicken breast, amount: 200 g, note: halved through its thickness }
  - { food: egg, amount: 2, note: beaten }
  - { food: chicken stock, amount: 750 ml }
  - { food: cornflour, amount: 1 tbsp }
  - { food: soy sauce, amount: 1 tbsp }
  - { food: water, amount: 2 tbsp }
steps:
  - text: Bring the stock to a simmer over a medium heat and poach the chicken for 10 minutes, until no pink remains. Lift out and shred.
    uses: [chicken stock, chicken breast]
    timer: 10m
  - text: Blend or finely chop half the sweetcorn. Add all of it to the pan and simmer for 4 minutes.
    uses: [sweetcorn]
    timer: 4m
  - text: Mix the cornflour with the water, stir it in with the chicken and soy sauce and simmer for 1 minute, until lightly thickened.
    uses: [cornflour, water, chicken breast, soy sauce]
    timer: 1m
  - text: Turn the heat to low. Stir the soup in a slow circle and trickle in the eggs, then leave for 30 seconds to set into ribbons.
    uses: [egg]
    timer: 30s
