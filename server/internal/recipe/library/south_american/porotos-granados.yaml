title: Porotos granados
description: Chile's late-summer stew of beans, squash and sweetcorn, scented with basil.
aliases: [chilean bean and squash stew]
course: main
servings: 4
readyMinutes: 45
mainIngredient: butternut squash
tags: [hearty, mild, one_pot]
ingredients:
  - { food: butternut squash, amount: 600 g, note: peeled and cubed }
  - { food: cannellini bean, amount: 480 g, display: 2 tins, note: drained }
  - { food: sweetcorn, amount: 300 g }
  - { food: onion, amount: 1, note: chopped }
  - { food: garlic, amount: 10 g, display: 2 cloves, note: chopped }
  - { food: basil, amount: 10 g }
  - { food: paprika, amount: 2 tsp }
  - { food: water, amount: 700 ml }
  - { food: olive oil, amount: 3 tbsp }
  - { food: salt, amount: 1.5 tsp }
steps:
  - text: Soften the onion and garlic in the oil in a large pan over a medium heat for 6 minutes. Stir in the paprika.
    uses: [onion, garlic, olive oil, paprika]
    timer: 6m
  - text: Add the squash, water and salt, cover and simmer for 15 minutes, until tender.
    uses: [butternut squash, water, salt]
    timer: 15m
  - text: Blend half the sweetcorn with the basil and a ladle of the cooking liquid.
    uses: [sweetcorn, basil]
  - text: Stir this into the pan with the beans and remaining sweetcorn. Simmer for 10 minutes, stirring often, until the squash melts and the stew is thick.
    uses: [cannellini bean, sweetcorn]
    timer: 10m
