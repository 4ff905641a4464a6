title: Cauliflower with garlic and paprika oil
description: Tender cauliflower doused in the Castilian muleteers' hot, sharp garlic dressing.
aliases: [coliflor al ajoarriero]
course: main
servings: 2
readyMinutes: 15
mainIngredient: cauliflower
tags: [light, spicy]
ingredients:
  - { food: cauliflower, amount: 600 g, note: in small florets }
  - { food: garlic, amount: 20 g, display: 4 cloves, note: thinly sliced }
  - { food: paprika, amount: 2 tsp }
  - { food: chilli flake, amount: 0.5 tsp }
  - { food: vinegar, amount: 1 tbsp }
  - { food: olive oil, amount: 4 tbsp }
  - { food: salt, amount: 0.5 tsp }
steps:
  - text: Boil the cauliflower for 5 minutes, until just tender. Drain and let it steam dry.
    uses: [cauliflower]
    timer: 5m
  - text: Meanwhile, warm the oil in a large frying pan over a medium heat and fry the garlic and chilli flakes for 2 minutes, until pale gold.
    uses: [olive oil, garlic, chilli flake]
    timer: 2m
  - text: Take off the heat and stir in the paprika, then the vinegar, standing back as it spits.
    uses: [paprika, vinegar]
  - text: Add the cauliflower and salt and toss over a medium heat for 2 minutes, until stained red all over.
    uses: [salt]
    timer: 2m
