title: Miso-glazed aubergine
description: Meltingly soft aubergine halves under a bubbling sweet miso glaze.
aliases: [nasu dengaku]
course: main
servings: 2
readyMinutes: 25
mainIngredient: aubergine
tags: [mild, light]
ingredients:
  - { food: aubergine, amount: 2, note: small }
  - { food: miso, amount: 2 tbsp }
  - { food: sugar, amount: 2 tsp }
  - { food: sesame seed, amount: 2 tsp }
  - { food: water, amount: 5 tbsp }
  - { food: vegetable oil, amount: 3 tbsp }
steps:
  - text: Halve the aubergines lengthways and score the flesh deeply in a diamond pattern. Heat the grill to high.
    uses: [aubergine]
  - text: Heat the oil in a wide lidded pan over a medium heat and fry them cut side down for 5 minutes, until browned.
    uses: [vegetable oil]
    timer: 5m
  - text: Turn them over, add most of the water, cover and cook for 7 minutes, until completely soft.
    uses: [water]
    timer: 7m
  - text: Mix the miso, sugar and remaining water. Lay the aubergines on a tray and spread it over the cut sides.
    uses: [miso, sugar, water, aubergine]
  - text: Grill for 3 minutes, until bubbling and spotted brown. Sprinkle with the sesame seeds.
    uses: [sesame seed]
    timer: 3m
