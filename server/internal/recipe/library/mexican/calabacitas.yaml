title: Calabacitas
description: A home-style pan of courgette, sweetcorn and tomato.
aliases: [mexican courgettes with corn]
course: main
servings: 3
readyMinutes: 25
mainIngredient: courgette
tags: [light, mild, one_pot]
ingredients:
  - { food: courgette, amount: 3, note: diced }
  - { food: sweetcorn, amount: 160 g }
  - { food: tomato, amount: 2, note: chopped }
  - { food: onion, amount: 0.5, note: chopped }
  - { food: garlic, amount: 10 g, display: 2 cloves, note: chopped }
  - { food: oregano, amount: 1 tsp }
  - { food: cumin, amount: 0.5 tsp }
  - { food: vegetable oil, amount: 3 tbsp }
  - { food: salt, amount: 0.75 tsp }
steps:
  - text: Heat the oil in a wide pan over a medium-high heat. Fry the onion and sweetcorn for 4 minutes, until flecked with brown.
    uses: [vegetable oil, onion, sweetcorn]
    timer: 4m
  - text: Add the courgettes and fry for 4 minutes, until they begin to colour.
    uses: [courgette]
    timer: 4m
  - text: Stir in the garlic, tomatoes, oregano, cumin and salt.
    uses: [garlic, tomato, oregano, cumin, salt]
  - text: Cover and cook on a medium-low heat for 7 minutes, until juicy and tender but not collapsed. Serve in bowls.
    timer: 7m
