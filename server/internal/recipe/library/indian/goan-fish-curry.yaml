title: Goan fish curry
description: White fish poached in a hot and sour coconut sauce.
aliases: [fish curry]
course: main
servings: 4
readyMinutes: 30
mainIngredient: white fish
tags: [spicy, one_pot]
ingredients:
  - { food: white fish, amount: 550 g, note: cut into large chunks }
  - { food: coconut milk, amount: 400 ml, display: 1 tin }
  - { food: onion, amount: 1, note: finely chopped }
  - { food: garlic, amount: 20 g, display: 4 cloves, note: grated }
  - { food: chilli, amount: 2, note: slit lengthways }
  - { food: paprika, amount: 1 tbsp }
  - { food: cumin, amount: 2 tsp }
  - { food: turmeric, amount: 1 tsp }
  - { food: vinegar, amount: 1.5 tbsp }
  - { food: water, amount: 100 ml }
  - { food: salt, amount: 1 tsp }
  - { food: vegetable oil, amount: 2 tbsp }
steps:
  - text: Sprinkle the fish with half the salt and half the turmeric.
    uses: [white fish, salt, turmeric]
  - text: Heat the oil in a wide pan over a medium heat and cook the onion for 7 minutes, until soft and golden.
    uses: [vegetable oil, onion]
    timer: 7m
  - text: Stir in the garlic, paprika, cumin and remaining turmeric for 1 minute.
    uses: [garlic, paprika, cumin, turmeric]
    timer: 1m
  - text: Add the coconut milk, water, chillies, vinegar and remaining salt and simmer for 7 minutes.
    uses: [coconut milk, water, chilli, vinegar, salt]
    timer: 7m
  - text: Slide in the fish and poach gently for 5 minutes, without stirring, until opaque and ready to flake.
    uses: [white fish]
    timer: 5m
