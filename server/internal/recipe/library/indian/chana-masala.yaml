title: Chana masala
description: Chickpeas simmered in a dark, tangy masala of onion and tomato.
aliases: [chole, chickpea curry]
course: main
servings: 4
readyMinutes: 35
mainIngredient: chickpea
tags: [spicy, hearty, one_pot]
ingredients:
  - { food: chickpea, amount: 480 g, display: 2 tins, note: drained }
  - { food: canned tomato, amount: 400 g, display: 1 tin }
  - { food: onion, amount: 2, note: finely chopped }
  - { food: garlic, amount: 20 g, display: 4 cloves, note: grated }
  - { food: chilli, amount: 2, note: finely chopped }
  - { food: garam masala, amount: 1 tbsp }
  - { food: cumin, amount: 2 tsp }
  - { food: lemon, amount: 0.5, note: juiced }
  - { food: water, amount: 200 ml }
  - { food: salt, amount: 1 tsp }
  - { food: vegetable oil, amount: 3 tbsp }
steps:
  - text: Heat the oil in a deep pan over a medium heat and fry the onions for 10 minutes, until well browned.
    uses: [vegetable oil, onion]
    timer: 10m
  - text: Stir in the garlic, chillies, cumin and garam masala for 1 minute.
    uses: [garlic, chilli, cumin, garam masala]
    timer: 1m
  - text: Add the tomatoes, chickpeas, water and salt and simmer for 15 minutes.
    uses: [canned tomato, chickpea, water, salt]
    timer: 15m
  - text: Crush a few spoonfuls of the chickpeas against the pan to thicken the sauce, then sharpen with the lemon juice.
    uses: [chickpea, lemon]
