title: Nikujaga
description: Potatoes, carrots and a little beef simmered in sweet soy broth.
aliases: [Japanese beef and potato stew]
course: main
servings: 4
readyMinutes: 45
mainIngredient: potato
tags: [mild, hearty, kid_friendly, one_pot]
ingredients:
  - { food: potato, amount: 700 g, note: peeled and cut into large chunks }
  - { food: beef steak, amount: 300 g, note: thinly sliced }
  - { food: carrot, amount: 2, note: cut into chunks }
  - { food: onion, amount: 1, note: cut into wedges }
  - { food: soy sauce, amount: 4 tbsp }
  - { food: sugar, amount: 2 tbsp }
  - { food: water, amount: 450 ml }
  - { food: vegetable oil, amount: 1 tbsp }
steps:
  - text: Heat the oil in a wide pan over a medium-high heat and fry the beef and onion for 3 minutes, until the meat changes colour.
    uses: [vegetable oil, beef steak, onion]
    timer: 3m
  - text: Stir in the potatoes and carrots, then add the water, soy sauce and sugar. Bring to the boil and skim.
    uses: [potato, carrot, water, soy sauce, sugar]
  - text: Press a round of baking paper onto the surface and simmer over a medium-low heat for 18 minutes, until the potatoes are tender.
    uses: [potato]
    timer: 18m
  - text: Leave off the heat for 10 minutes so that the vegetables drink up the broth, then serve in bowls.
    timer: 10m
