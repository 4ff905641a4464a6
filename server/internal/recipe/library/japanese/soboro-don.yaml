title: Soboro don
description: Stripes of sweet savoury mince, fine scrambled egg and peas over rice.
aliases: [sanshoku don, three-colour rice bowl]
course: main
servings: 2
readyMinutes: 30
mainIngredient: beef mince
tags: [mild, kid_friendly]
ingredients:
  - { food: beef mince, amount: 250 g }
  - { food: egg, amount: 3 }
  - { food: pea, amount: 100 g }
  - { food: rice, amount: 150 g }
  - { food: soy sauce, amount: 2 tbsp }
  - { food: sugar, amount: 1 tbsp }
  - { food: water, amount: 3 tbsp }
  - { food: salt, amount: 0.25 tsp }
  - { food: vegetable oil, amount: 1 tsp }
steps:
  - text: Boil the rice for 10 to 12 minutes, then drain and keep covered.
    uses: [rice]
    timer: 10m
  - text: Meanwhile, boil the peas in a small pan for 3 minutes and drain.
    uses: [pea]
    timer: 3m
  - text: Beat the eggs with the salt. Heat the oil in a non-stick pan over a medium-low heat and stir them constantly for 3 minutes, until set in tiny crumbs. Tip out.
    uses: [egg, salt, vegetable oil]
    timer: 3m
  - text: Put the mince, soy sauce, sugar and water in the pan. Cook over a medium-high heat for 7 minutes, breaking it up finely, until almost dry with no pink left.
    uses: [beef mince, soy sauce, sugar, water]
    timer: 7m
  - text: Level the rice in bowls and arrange the mince, peas and egg on top in three stripes.
    uses: [rice, beef mince, pea, egg]
