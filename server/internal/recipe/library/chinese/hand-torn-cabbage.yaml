title: Hand-torn cabbage with rice
description: Ragged leaves scorched in the wok with garlic, chilli and a splash of vinegar.
aliases: [shou si bao cai, cabbage stir fry]
course: main
servings: 2
readyMinutes: 25
mainIngredient: cabbage
tags: [spicy, light]
ingredients:
  - { food: cabbage, amount: 500 g }
  - { food: rice, amount: 150 g }
  - { food: garlic, amount: 20 g, display: 4 cloves, note: sliced }
  - { food: chilli flake, amount: 1 tsp }
  - { food: soy sauce, amount: 2 tbsp }
  - { food: vinegar, amount: 1 tbsp }
  - { food: vegetable oil, amount: 2 tbsp }
steps:
  - text: Boil the rice for 10 to 12 minutes, until tender. Drain and keep covered.
    uses: [rice]
    timer: 10m
  - text: Meanwhile, tear the cabbage into large bite-sized pieces, leaving out the thick stalks. Wash it and dry it very well.
    uses: [cabbage]
  - text: Heat the oil in a wok over a high heat. Add the garlic and chilli flakes, stir once, then add the cabbage. Stir-fry for 4 minutes, until charred at the edges but still crunchy.
    uses: [vegetable oil, garlic, chilli flake, cabbage]
    timer: 4m
  - text: Pour the soy sauce and vinegar down the side of the wok, toss and serve over the rice.
    uses: [soy sauce, vinegar, rice]
