title: Turmeric fish with dill
description: Golden chunks of fish sizzled on a bed of dill and spring onion.
aliases: [cha ca, cha ca la vong]
course: main
servings: 2
readyMinutes: 15
mainIngredient: white fish
tags: [mild, light, one_pot]
ingredients:
  - { food: white fish, amount: 350 g, note: cut into large chunks }
  - { food: dill, amount: 25 g, display: 1 bunch, note: roughly chopped }
  - { food: spring onion, amount: 6, note: cut into lengths }
  - { food: turmeric, amount: 1 tsp }
  - { food: garlic, amount: 10 g, display: 2 cloves, note: grated }
  - { food: fish sauce, amount: 1 tbsp }
  - { food: vegetable oil, amount: 3 tbsp }
steps:
  - text: Pat the fish dry and turn it in the turmeric, garlic and fish sauce.
    uses: [white fish, turmeric, garlic, fish sauce]
  - text: Heat the oil in a non-stick pan over a medium-high heat. Fry the fish for 5 minutes, turning once, until golden and opaque inside. Lift out.
    uses: [vegetable oil, white fish]
    timer: 5m
  - text: Add the spring onions and dill and toss for 1 minute, until just wilted.
    uses: [spring onion, dill]
    timer: 1m
  - text: Set the fish back on top and take the pan to the table.
    uses: [white fish]
