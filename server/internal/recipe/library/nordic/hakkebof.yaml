title: Danish beef patties with soft onions
description: Well-peppered beef patties under a heap of slow-fried onions and pan sauce.
aliases: [hakkebof, hakkebof med blode log, pannbiff]
course: main
servings: 4
readyMinutes: 35
mainIngredient: beef mince
tags: [hearty, mild, one_pot]
ingredients:
  - { food: beef mince, amount: 600 g }
  - { food: onion, amount: 3, note: in thin rings }
  - { food: butter, amount: 50 g }
  - { food: flour, amount: 1 tbsp }
  - { food: soy sauce, amount: 2 tsp }
  - { food: water, amount: 250 ml }
  - { food: salt, amount: 1 tsp }
  - { food: black pepper, amount: 1 tsp }
steps:
  - text: Cook the onions in half the butter in a large frying pan over a medium heat for 15 minutes, until soft and brown. Tip into a warm bowl.
    uses: [onion, butter]
    timer: 15m
  - text: Press the beef mince into patties 2 cm thick, score a criss-cross on each and sprinkle with the salt and black pepper.
    uses: [beef mince, salt, black pepper]
  - text: Fry in the remaining butter over a medium-high heat for 5 minutes a side, until crusty with no pink inside. Lift on to plates.
    uses: [butter]
    timer: 5m
  - text: Stir the flour into the pan, whisk in the water and soy sauce and simmer for 3 minutes.
    uses: [flour, water, soy sauce]
    timer: 3m
  - text: Heap the onions on the patties and pour the sauce around.
