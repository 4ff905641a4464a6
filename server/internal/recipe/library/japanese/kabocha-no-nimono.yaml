title: Simmered squash with rice
description: Chunks of squash simmered with ginger until they soak up a sweet soy broth.
aliases: [kabocha no nimono]
course: main
servings: 2
readyMinutes: 35
mainIngredient: butternut squash
tags: [mild, light]
ingredients:
  - { food: butternut squash, amount: 550 g, note: peeled and cut into 4 cm chunks }
  - { food: rice, amount: 150 g }
  - { food: ginger, amount: 10 g, note: shredded }
  - { food: soy sauce, amount: 2 tbsp }
  - { food: sugar, amount: 1 tbsp }
  - { food: water, amount: 280 ml }
steps:
  - text: Fit the squash into a saucepan in one layer. Add the water, sugar, soy sauce and ginger and bring to the boil.
    uses: [butternut squash, water, sugar, soy sauce, ginger]
  - text: Cover with a round of baking paper and simmer over a medium-low heat for 15 minutes, without stirring, until a skewer slides in.
    timer: 15m
  - text: Meanwhile, boil the rice for 10 to 12 minutes, then drain.
    uses: [rice]
    timer: 10m
  - text: Rest the squash off the heat for 5 minutes. Serve beside the rice with the last of the broth spooned over.
    uses: [butternut squash, rice]
    timer: 5m
