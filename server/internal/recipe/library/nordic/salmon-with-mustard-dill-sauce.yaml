title: Pan-fried salmon with mustard and dill sauce
description: Crisp-skinned salmon and green beans with Sweden's sweet mustard sauce.
aliases: [lax med hovmastarsas, stekt lax]
course: main
servings: 2
readyMinutes: 15
mainIngredient: salmon
tags: [light, mild]
ingredients:
  - { food: salmon, amount: 280 g, display: 2 fillets, note: skin on }
  - { food: green bean, amount: 200 g, note: trimmed }
  - { food: mustard, amount: 1.5 tbsp }
  - { food: dill, amount: 8 g, note: chopped }
  - { food: sugar, amount: 2 tsp }
  - { food: vinegar, amount: 2 tsp }
  - { food: rapeseed oil, amount: 4 tbsp }
  - { food: salt, amount: 0.5 tsp }
steps:
  - text: Dry the salmon and sprinkle with the salt. Fry, skin down, in a little of the oil over a medium-high heat for 5 minutes, until crisp.
    uses: [salmon, salt, rapeseed oil]
    timer: 5m
  - text: Meanwhile, boil the green beans for 4 minutes and drain.
    uses: [green bean]
    timer: 4m
  - text: Turn the salmon and cook over a medium heat for 3 minutes, until opaque and flaking.
    timer: 3m
  - text: Whisk the mustard, sugar and vinegar, then slowly whisk in the remaining oil until thick. Stir in the dill and spoon over the salmon and beans.
    uses: [mustard, sugar, vinegar, rapeseed oil, dill]
