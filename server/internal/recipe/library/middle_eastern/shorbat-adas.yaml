title: Lebanese red lentil soup
description: A smooth, golden soup of red lentils, carrot and cumin, lifted with lemon.
aliases: [shorbat adas, mercimek]
course: main
servings: 4
readyMinutes: 40
mainIngredient: red lentil
tags: [soup, mild, one_pot]
ingredients:
  - { food: red lentil, amount: 250 g, note: rinsed }
  - { food: carrot, amount: 2, note: diced }
  - { food: onion, amount: 1, note: chopped }
  - { food: garlic, amount: 10 g, display: 2 cloves, note: chopped }
  - { food: cumin, amount: 2 tsp }
  - { food: lemon, amount: 1 }
  - { food: water, amount: 1400 ml }
  - { food: olive oil, amount: 3 tbsp }
  - { food: salt, amount: 1.5 tsp }
steps:
  - text: Soften the onion and carrots in most of the oil in a large pan over a medium heat for 6 minutes.
    uses: [onion, carrot, olive oil]
    timer: 6m
  - text: Add the garlic and cumin and stir for 1 minute.
    uses: [garlic, cumin]
    timer: 1m
  - text: Add the lentils and water, bring to the boil and skim off the foam. Simmer for 20 minutes, until the lentils have collapsed.
    uses: [red lentil, water]
    timer: 20m
  - text: Blend off the heat until smooth, then stir in the salt and the juice of the lemon. Serve with the remaining oil trickled on top.
    uses: [salt, lemon, olive oil]
