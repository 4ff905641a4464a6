title: Spicy salmon with tahini
description: Salmon baked under a blanket of chilli, garlic and tahini, in the style of Tripoli.
aliases: [samke harra]
course: main
servings: 2
readyMinutes: 30
mainIngredient: salmon
tags: [spicy, light]
ingredients:
  - { food: salmon, amount: 280 g, display: 2 fillets }
  - { food: tahini, amount: 3 tbsp }
  - { food: lemon, amount: 1 }
  - { food: chilli, amount: 1, note: finely chopped }
  - { food: garlic, amount: 10 g, display: 2 cloves, note: crushed }
  - { food: coriander, amount: 15 g, note: chopped }
  - { food: cumin, amount: 0.5 tsp }
  - { food: water, amount: 4 tbsp }
  - { food: olive oil, amount: 1 tbsp }
  - { food: salt, amount: 0.5 tsp }
steps:
  - text: Heat the oven to 200°C (180°C fan). Lay the salmon in a small baking dish and sprinkle with half the salt.
    uses: [salmon, salt]
  - text: Fry the garlic, chilli, cumin and most of the coriander in the oil over a medium heat for 1 minute.
    uses: [garlic, chilli, cumin, coriander, olive oil]
    timer: 1m
  - text: Off the heat, stir in the tahini, water, remaining salt and the juice of the lemon until smooth. Spoon over the salmon.
    uses: [tahini, water, salt, lemon]
  - text: Bake for 12 to 14 minutes, until the salmon is opaque and flakes easily. Scatter with the remaining coriander.
    uses: [coriander]
    timer: 12m
