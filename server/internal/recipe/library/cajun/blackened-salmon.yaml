title: Blackened salmon
description: Buttered fillets seared in a dark, peppery crust.
aliases: [cajun salmon]
course: main
servings: 2
readyMinutes: 15
mainIngredient: salmon
tags: [spicy, light, one_pot]
ingredients:
  - { food: salmon, amount: 300 g, display: 2 fillets }
  - { food: butter, amount: 25 g, note: melted }
  - { food: paprika, amount: 1 tbsp }
  - { food: oregano, amount: 1 tsp }
  - { food: cayenne pepper, amount: 0.5 tsp }
  - { food: salt, amount: 0.5 tsp }
  - { food: black pepper, amount: 0.5 tsp }
steps:
  - text: Mix the paprika, oregano, cayenne, salt and pepper on a plate. Set a heavy frying pan over a medium-high heat and turn on the extractor fan.
    uses: [paprika, oregano, cayenne pepper, salt, black pepper]
  - text: Pat the salmon dry, brush it with the butter and press the flesh into the spices.
    uses: [salmon, butter]
  - text: Lay the salmon in the pan, flesh side down, and cook for 3 minutes, until very dark brown.
    uses: [salmon]
    timer: 3m
  - text: Turn, lower the heat to medium and cook for 4 to 5 minutes, until the skin is crisp and the centre is opaque and flakes easily.
    timer: 4m
