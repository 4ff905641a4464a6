title: Plokkfiskur
description: Iceland's comforting mash-up of flaked fish and potato in white sauce, browned with cheese.
aliases: [icelandic fish stew]
course: main
servings: 4
readyMinutes: 45
mainIngredient: white fish
tags: [hearty, mild, kid_friendly]
ingredients:
  - { food: white fish, amount: 500 g, note: skinless }
  - { food: potato, amount: 600 g, note: peeled and cubed }
  - { food: onion, amount: 1, note: finely chopped }
  - { food: milk, amount: 450 ml }
  - { food: cheese, amount: 80 g, note: grated }
  - { food: butter, amount: 45 g }
  - { food: flour, amount: 35 g }
  - { food: salt, amount: 1 tsp }
  - { food: black pepper, amount: 1 tsp }
steps:
  - text: Boil the potatoes for 12 minutes, until tender, and drain.
    uses: [potato]
    timer: 12m
  - text: Meanwhile, poach the fish in the milk over a low heat for 7 minutes, until it flakes. Lift it out and keep the milk.
    uses: [white fish, milk]
    timer: 7m
  - text: Soften the onion in the butter over a medium heat for 5 minutes. Stir in the flour, then gradually add the milk, stirring until thick.
    uses: [onion, butter, flour]
    timer: 5m
  - text: Fold in the potatoes, fish, salt and black pepper, crushing everything lightly. Heat the grill to high.
    uses: [salt, black pepper]
  - text: Spread in a flameproof dish, scatter with the cheese and grill for 5 minutes, until blistered.
    uses: [cheese]
    timer: 5m
