title: Oyakodon
description: Chicken and onion simmered in sweet broth, set with egg and slid over rice.
aliases: [chicken and egg rice bowl, donburi]
course: main
servings: 2
readyMinutes: 25
mainIngredient: chicken thigh
tags: [mild, kid_friendly]
ingredients:
  - { food: chicken thigh, amount: 250 g, note: boneless and cut into small pieces }
  - { food: egg, amount: 4 }
  - { food: onion, amount: 1, note: thinly sliced }
  - { food: rice, amount: 150 g }
  - { food: soy sauce, amount: 2.5 tbsp }
  - { food: sugar, amount: 1 tbsp }
  - { food: water, amount: 160 ml }
steps:
  - text: Boil the rice for 10 to 12 minutes, until tender. Drain and keep covered.
    uses: [rice]
    timer: 10m
  - text: Meanwhile, simmer the onion, water, soy sauce and sugar in a small frying pan over a medium heat for 3 minutes.
    uses: [onion, water, soy sauce, sugar]
    timer: 3m
  - text: Add the chicken, cover and simmer for 6 minutes, until no pink remains inside.
    uses: [chicken thigh]
    timer: 6m
  - text: Beat the eggs only lightly and pour them over in a spiral. Cover and cook over a low heat for 2 minutes, until just set.
    uses: [egg]
    timer: 2m
  - text: Slide onto bowls of the rice with all the juices.
    uses: [rice]
