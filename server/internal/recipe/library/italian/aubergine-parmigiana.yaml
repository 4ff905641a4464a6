title: Aubergine parmigiana
description: Soft roasted aubergine layered with tomato and mozzarella.
aliases: [melanzane alla parmigiana, eggplant parmesan]
course: main
servings: 4
readyMinutes: 85
mainIngredient: aubergine
tags: [hearty, mild]
ingredients:
  - { food: aubergine, amount: 3, note: sliced lengthways 1 cm thick }
  - { food: canned tomato, amount: 600 g, display: 1.5 tins }
  - { food: mozzarella, amount: 250 g, note: torn }
  - { food: vegetarian hard cheese, amount: 60 g, note: grated }
  - { food: garlic, amount: 10 g, display: 2 cloves, note: sliced }
  - { food: oregano, amount: 1 tsp }
  - { food: olive oil, amount: 5 tbsp }
  - { food: salt, amount: 1 tsp }
steps:
  - text: Heat the oven to 210°C (190°C fan). Brush the aubergines with most of the oil, sprinkle with half the salt and roast on two trays for 25 minutes, turning once, until golden and soft.
    uses: [aubergine, olive oil, salt]
    timer: 25m
  - text: Meanwhile, sizzle the garlic in the remaining oil over a medium heat. Add the tomatoes, oregano and remaining salt and simmer for 15 minutes, until thick.
    uses: [garlic, olive oil, canned tomato, oregano, salt]
    timer: 15m
  - text: In a baking dish, make three layers each of aubergine, sauce, mozzarella and grated cheese.
    uses: [aubergine, mozzarella, vegetarian hard cheese]
  - text: Lower the oven to 190°C (170°C fan) and bake for 30 minutes, until browned and bubbling.
    timer: 30m
  - text: Rest for 10 minutes so that the layers settle.
    timer: 10m
