title: Egg fried rice
description: Golden rice tossed with soft egg, peas and spring onion.
aliases: [chao fan, fried rice]
course: main
servings: 2
readyMinutes: 25
mainIngredient: egg
tags: [mild, kid_friendly]
ingredients:
  - { food: rice, amount: 150 g }
  - { food: egg, amount: 4, note: beaten }
  - { food: pea, amount: 100 g }
  - { food: spring onion, amount: 3, note: sliced }
  - { food: garlic, amount: 10 g, display: 2 cloves, note: finely chopped }
  - { food: soy sauce, amount: 2 tbsp }
  - { food: vegetable oil, amount: 2 tbsp }
steps:
  - text: Boil the rice in plenty of water for 10 minutes, until just tender. Drain well and spread on a tray so that the steam escapes.
    uses: [rice]
    timer: 10m
  - text: Heat half the oil in a wok over a high heat. Pour in the eggs and stir for 1 minute, until softly set, then tip onto a plate.
    uses: [vegetable oil, egg]
    timer: 1m
  - text: Add the rest of the oil with the garlic and peas and stir-fry for 2 minutes.
    uses: [vegetable oil, garlic, pea]
    timer: 2m
  - text: Add the rice and toss for 3 minutes, breaking up any clumps, until steaming hot and starting to crackle.
    uses: [rice]
    timer: 3m
  - text: Return the egg, pour the soy sauce around the edge of the wok and toss with the spring onions. Serve at once.
    uses: [egg, soy sauce, spring onion]
