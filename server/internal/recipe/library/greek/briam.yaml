title: Briam
description: Courgette, potato and tomato, slowly roasted together until sweet and jammy.
aliases: [greek roast vegetables]
course: main
servings: 4
readyMinutes: 85
mainIngredient: courgette
tags: [mild, one_pot]
ingredients:
  - { food: courgette, amount: 3, note: in 1 cm rounds }
  - { food: potato, amount: 600 g, note: in 5 mm rounds }
  - { food: tomato, amount: 5 }
  - { food: onion, amount: 2, note: sliced }
  - { food: garlic, amount: 20 g, display: 4 cloves, note: sliced }
  - { food: oregano, amount: 1 tbsp }
  - { food: olive oil, amount: 6 tbsp }
  - { food: water, amount: 100 ml }
  - { food: salt, amount: 1.5 tsp }
steps:
  - text: Heat the oven to 200°C (180°C fan). Coarsely grate half the tomatoes into a large roasting tin and slice the rest.
    uses: [tomato]
  - text: Add the courgettes, potatoes, onions, garlic, oregano, oil and salt and mix with your hands. Pour in the water and lay the sliced tomatoes on top.
    uses: [courgette, potato, onion, garlic, oregano, olive oil, salt, water]
  - text: Cover tightly with foil and bake for 35 minutes.
    timer: 35m
  - text: Uncover, turn gently and bake for another 30 to 35 minutes, until the potatoes are soft, the edges have browned and the juices have cooked away.
    timer: 30m
