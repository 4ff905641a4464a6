title: Lebanese cabbage with beef and rice
description: All the garlic and lemon of stuffed cabbage leaves, with none of the rolling.
aliases: [makmoura, deconstructed malfouf]
course: main
servings: 4
readyMinutes: 50
mainIngredient: cabbage
tags: [mild, hearty, one_pot]
ingredients:
  - { food: cabbage, amount: 700 g, note: chopped }
  - { food: beef mince, amount: 400 g }
  - { food: rice, amount: 180 g, note: rinsed }
  - { food: onion, amount: 1, note: chopped }
  - { food: garlic, amount: 30 g, display: 6 cloves, note: sliced }
  - { food: cumin, amount: 2 tsp }
  - { food: lemon, amount: 1 }
  - { food: water, amount: 400 ml }
  - { food: olive oil, amount: 2 tbsp }
  - { food: salt, amount: 1.5 tsp }
steps:
  - text: Heat the oil in a large, lidded pan over a medium-high heat and fry the beef mince and onion for 7 minutes, until browned with no pink left.
    uses: [olive oil, beef mince, onion]
    timer: 7m
  - text: Add the cabbage, garlic, cumin and salt and stir for 8 minutes, until wilted and starting to colour.
    uses: [cabbage, garlic, cumin, salt]
    timer: 8m
  - text: Stir in the rice and water, bring to the boil, cover and cook over a low heat for 18 minutes, until the rice is tender.
    uses: [rice, water]
    timer: 18m
  - text: Squeeze the lemon over, cover again and rest off the heat for 5 minutes before forking through.
    uses: [lemon]
    timer: 5m
