title: Rioja potato and chorizo stew
description: Potatoes simmered with chorizo until they thicken their own brick-red sauce.
aliases: [patatas a la riojana]
course: main
servings: 4
readyMinutes: 50
mainIngredient: potato
tags: [hearty, one_pot, soup]
ingredients:
  - { food: potato, amount: 1000 g, note: peeled }
  - { food: chorizo, amount: 200 g, note: thickly sliced }
  - { food: bell pepper, amount: 1, note: chopped }
  - { food: onion, amount: 1, note: chopped }
  - { food: garlic, amount: 10 g, display: 2 cloves, note: chopped }
  - { food: paprika, amount: 2 tsp }
  - { food: water, amount: 800 ml }
  - { food: olive oil, amount: 2 tbsp }
  - { food: salt, amount: 1 tsp }
steps:
  - text: Soften the onion and pepper in the oil in a large pan over a medium heat for 7 minutes.
    uses: [onion, bell pepper, olive oil]
    timer: 7m
  - text: Add the chorizo and garlic and fry for 3 minutes, until the fat runs red.
    uses: [chorizo, garlic]
    timer: 3m
  - text: Cut partway into the potatoes and snap off bite-sized chunks; the rough edges thicken the stew. Stir them in with the paprika.
    uses: [potato, paprika]
  - text: Add the water and salt, bring to the boil and simmer, half covered, for 25 minutes, until very tender.
    uses: [water, salt]
    timer: 25m
  - text: Crush a few chunks against the side of the pan and stir them back in.
