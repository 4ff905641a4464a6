title: Turkey kotleti with cucumber salad
description: Soft, golden pan-fried patties with cucumber in sour cream.
aliases: [kotleti, kotlety, mizeria]
course: main
servings: 4
readyMinutes: 35
mainIngredient: turkey mince
tags: [mild, light, kid_friendly]
ingredients:
  - { food: turkey mince, amount: 500 g }
  - { food: bread, amount: 70 g, display: 2 slices, note: crusts removed }
  - { food: milk, amount: 80 ml }
  - { food: onion, amount: 1, note: finely grated }
  - { food: cucumber, amount: 1, note: thinly sliced }
  - { food: sour cream, amount: 120 g }
  - { food: vinegar, amount: 2 tsp }
  - { food: vegetable oil, amount: 3 tbsp }
  - { food: salt, amount: 1.5 tsp }
  - { food: black pepper, amount: 0.5 tsp }
steps:
  - text: Toss the cucumber with a third of the salt and leave in a colander. Soak the bread in the milk for 5 minutes, then mash.
    uses: [cucumber, salt, bread, milk]
    timer: 5m
  - text: Mix the bread with the turkey mince, onion, black pepper and remaining salt. Shape into ovals about 2 cm thick with wet hands.
    uses: [turkey mince, onion, black pepper, salt]
  - text: Fry in the oil over a medium heat for 3 minutes a side, until golden.
    uses: [vegetable oil]
    timer: 3m
  - text: Cover and cook over a low heat for 6 minutes, until no pink remains (75°C).
    timer: 6m
  - text: Squeeze the cucumber dry, stir in the sour cream and vinegar, and serve beside the patties.
    uses: [sour cream, vinegar]
