title: Garden egg stew
description: Soft aubergine mashed into a gingery tomato stew with flakes of smoked fish.
aliases: [Ghanaian aubergine stew]
course: main
servings: 2
readyMinutes: 35
mainIngredient: aubergine
tags: [spicy, one_pot]
ingredients:
  - { food: aubergine, amount: 1, note: large and cubed }
  - { food: smoked mackerel, amount: 140 g, note: skinned and flaked }
  - { food: tomato, amount: 3, note: chopped }
  - { food: onion, amount: 1, note: chopped }
  - { food: ginger, amount: 15 g, note: grated }
  - { food: chilli, amount: 1, note: chopped }
  - { food: salt, amount: 0.25 tsp }
  - { food: vegetable oil, amount: 3 tbsp }
steps:
  - text: Boil the aubergine for 8 minutes, until very soft. Drain and mash roughly.
    uses: [aubergine]
    timer: 8m
  - text: Dry the pan, heat the oil in it over a medium heat and fry the onion for 5 minutes.
    uses: [vegetable oil, onion]
    timer: 5m
  - text: Add the ginger, chilli, tomatoes and salt and cook for 8 minutes, until thick.
    uses: [ginger, chilli, tomato, salt]
    timer: 8m
  - text: Fold in the aubergine and mackerel and simmer for 5 minutes, until piping hot.
    uses: [aubergine, smoked mackerel]
    timer: 5m
