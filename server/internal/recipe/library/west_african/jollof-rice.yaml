title: Jollof rice
description: Rice steamed in a fried purée of tomatoes and red peppers until smoky and deep orange.
aliases: [jollof, party rice]
course: main
servings: 4
readyMinutes: 70
mainIngredient: rice
tags: [spicy, hearty, one_pot]
ingredients:
  - { food: rice, amount: 350 g, note: long grain }
  - { food: canned tomato, amount: 400 g, display: 1 tin }
  - { food: bell pepper, amount: 2, note: red and roughly chopped }
  - { food: onion, amount: 2 }
  - { food: chilli, amount: 1, note: Scotch bonnet if you like it hot }
  - { food: tomato puree, amount: 3 tbsp }
  - { food: curry powder, amount: 2 tsp }
  - { food: thyme, amount: 1 tsp, note: dried }
  - { food: vegetable stock, amount: 400 ml }
  - { food: salt, amount: 1 tsp }
  - { food: vegetable oil, amount: 5 tbsp }
steps:
  - text: Blend the tomatoes, bell peppers, chilli and half the onions until smooth. Slice the other half.
    uses: [canned tomato, bell pepper, chilli, onion]
  - text: Heat the oil in a heavy pan over a medium heat and fry the sliced onion for 4 minutes. Stir in the tomato purée, curry powder and thyme until they darken.
    uses: [vegetable oil, onion, tomato puree, curry powder, thyme]
    timer: 4m
  - text: Add the blended mixture and cook, half covered, for 15 minutes, until thick and the oil rises.
    timer: 15m
  - text: Rinse the rice well and stir it in with the stock and salt. Bring to a simmer, seal with foil and a lid, and cook over a low heat for 25 minutes, until tender.
    uses: [rice, vegetable stock, salt]
    timer: 25m
  - text: Raise the heat to medium for 3 minutes, so that the bottom crackles and toasts.
    timer: 3m
  - text: Rest, covered, off the heat for 5 minutes, then fluff with a fork.
    timer: 5m
