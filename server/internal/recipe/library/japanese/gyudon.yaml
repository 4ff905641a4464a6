title: Gyudon
description: Ribbons of beef and soft onion in a sweet soy broth that soaks into the rice.
aliases: [beef rice bowl]
course: main
servings: 2
readyMinutes: 30
mainIngredient: beef steak
tags: [mild, hearty, kid_friendly]
ingredients:
  - { food: beef steak, amount: 280 g, note: well marbled }
  - { food: onion, amount: 1, note: thinly sliced }
  - { food: rice, amount: 150 g }
  - { food: soy sauce, amount: 3 tbsp }
  - { food: sugar, amount: 1.5 tbsp }
  - { food: ginger, amount: 10 g, note: shredded }
  - { food: water, amount: 200 ml }
steps:
  - text: Boil the rice for 10 to 12 minutes, then drain and keep covered. While it cooks, slice the steak across the grain as thinly as you can.
    uses: [rice, beef steak]
    timer: 10m
  - text: Simmer the onion and ginger with the water, soy sauce and sugar over a medium heat for 6 minutes, until the onion is translucent.
    uses: [onion, ginger, water, soy sauce, sugar]
    timer: 6m
  - text: Drop in the beef slice by slice and simmer gently for 3 minutes, skimming off any foam, until no longer red.
    uses: [beef steak]
    timer: 3m
  - text: Heap onto the rice and spoon over some of the broth.
    uses: [rice]
