title: Baingan bharta
description: Smoky grilled aubergine mashed into a masala of onion and tomato.
aliases: [aubergine curry, smoky mashed aubergine]
course: main
servings: 2
readyMinutes: 55
mainIngredient: aubergine
tags: [spicy, light]
ingredients:
  - { food: aubergine, amount: 2 }
  - { food: onion, amount: 1, note: finely chopped }
  - { food: tomato, amount: 2, note: chopped }
  - { food: garlic, amount: 20 g, display: 4 cloves, note: chopped }
  - { food: chilli, amount: 1, note: chopped }
  - { food: cumin, amount: 2 tsp }
  - { food: salt, amount: 0.75 tsp }
  - { food: vegetable oil, amount: 3 tbsp }
steps:
  - text: Heat the grill to high. Prick the aubergines all over and grill for 25 minutes, turning, until blackened and collapsed.
    uses: [aubergine]
    timer: 25m
  - text: Heat the oil in a frying pan over a medium heat and fry the onion for 6 minutes, until soft.
    uses: [vegetable oil, onion]
    timer: 6m
  - text: Add the garlic, chilli, cumin, tomatoes and salt and cook for 5 minutes, until the oil shows at the edges.
    uses: [garlic, chilli, cumin, tomato, salt]
    timer: 5m
  - text: Split the aubergines, scoop out the flesh and chop it roughly.
    uses: [aubergine]
  - text: Stir it into the pan and cook for 5 minutes, mashing, until thick.
    timer: 5m
