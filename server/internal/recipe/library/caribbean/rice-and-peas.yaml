title: Rice and peas
description: Coconut rice cooked with kidney beans, thyme and allspice.
aliases: [Jamaican rice and peas]
course: main
servings: 4
readyMinutes: 40
mainIngredient: kidney bean
tags: [mild, one_pot, hearty]
ingredients:
  - { food: kidney bean, amount: 240 g, display: 1 tin, note: drained }
  - { food: rice, amount: 300 g, note: long grain }
  - { food: coconut milk, amount: 400 ml, display: 1 tin }
  - { food: spring onion, amount: 3, note: bruised }
  - { food: garlic, amount: 15 g, display: 3 cloves, note: chopped }
  - { food: thyme, amount: 1 tsp, note: dried }
  - { food: allspice, amount: 0.5 tsp, note: ground }
  - { food: water, amount: 220 ml }
  - { food: salt, amount: 1 tsp }
steps:
  - text: Put the kidney beans, coconut milk, water, spring onions, garlic, thyme, allspice and salt in a heavy pan. Simmer over a medium heat for 5 minutes.
    uses: [kidney bean, coconut milk, water, spring onion, garlic, thyme, allspice, salt]
    timer: 5m
  - text: Rinse the rice until the water runs clear and stir it in.
    uses: [rice]
  - text: Return to a simmer, cover tightly and cook over the lowest heat for 18 minutes, until tender and dry.
    timer: 18m
  - text: Rest, covered, off the heat for 8 minutes. Remove the spring onions and fluff with a fork.
    uses: [spring onion]
    timer: 8m
