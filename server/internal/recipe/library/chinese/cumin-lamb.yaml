title: Xinjiang cumin lamb
description: Seared lamb and onion crusted with cumin and chilli.
aliases: [zi ran yang rou]
course: main
servings: 2
readyMinutes: 15
mainIngredient: lamb
tags: [spicy, one_pot]
ingredients:
  - { food: lamb, amount: 350 g, note: leg steaks sliced thinly }
  - { food: onion, amount: 1, note: sliced }
  - { food: garlic, amount: 15 g, display: 3 cloves, note: chopped }
  - { food: cumin, amount: 1 tbsp }
  - { food: chilli flake, amount: 1.5 tsp }
  - { food: coriander, amount: 10 g, display: 1 handful, note: chopped }
  - { food: salt, amount: 0.5 tsp }
  - { food: vegetable oil, amount: 2 tbsp }
steps:
  - text: Pat the lamb dry and toss with the salt and half the cumin.
    uses: [lamb, salt, cumin]
  - text: Heat the oil in a wok over a very high heat. Spread out the lamb and sear for 3 minutes, turning once, until well browned all over.
    uses: [vegetable oil, lamb]
    timer: 3m
  - text: Add the onion and garlic and stir-fry for 2 minutes, until the onion softens at the edges.
    uses: [onion, garlic]
    timer: 2m
  - text: Add the chilli flakes and remaining cumin and toss for 30 seconds. Take off the heat and fold in the coriander.
    uses: [chilli flake, cumin, coriander]
    timer: 30s
