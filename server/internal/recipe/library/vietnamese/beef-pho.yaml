title: Beef pho
description: Rice noodles and wafer-thin beef in a broth of charred onion, ginger and star anise.
aliases: [pho, pho bo, Vietnamese noodle soup]
course: main
servings: 2
readyMinutes: 45
mainIngredient: beef steak
tags: [soup, mild]
ingredients:
  - { food: beef steak, amount: 220 g, note: sliced as thinly as you can }
  - { food: rice noodle, amount: 150 g, note: flat }
  - { food: beef stock, amount: 1100 ml }
  - { food: onion, amount: 1, note: halved }
  - { food: ginger, amount: 40 g, note: thickly sliced }
  - { food: star anise, amount: 2 }
  - { food: cinnamon, amount: 3 g, display: 1 stick }
  - { food: fish sauce, amount: 1.5 tbsp }
  - { food: sugar, amount: 1 tsp }
  - { food: coriander, amount: 15 g, display: 1 handful }
  - { food: lime, amount: 0.5, note: cut into wedges }
steps:
  - text: Char the onion and ginger in a dry, deep pan over a high heat for 5 minutes, until blackened in patches.
    uses: [onion, ginger]
    timer: 5m
  - text: Add the star anise, cinnamon and stock. Cover and simmer over a low heat for 25 minutes.
    uses: [star anise, cinnamon, beef stock]
    timer: 25m
  - text: Meanwhile, soak the noodles in boiling water for 6 minutes, or as the packet says. Drain into warm bowls.
    uses: [rice noodle]
    timer: 6m
  - text: Strain the broth, return it to the pan with the fish sauce and sugar and bring to the boil. Drop in the beef for 30 seconds, until no longer red.
    uses: [fish sauce, sugar, beef steak]
    timer: 30s
  - text: Ladle the broth and beef over the noodles and serve with the coriander and lime.
    uses: [beef steak, coriander, lime]
