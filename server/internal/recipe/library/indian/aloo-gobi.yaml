title: Aloo gobi
description: A dry curry of potato and cauliflower, browned and steamed in its own spices.
aliases: [potato and cauliflower curry]
course: main
servings: 3
readyMinutes: 35
mainIngredient: cauliflower
tags: [mild, one_pot]
ingredients:
  - { food: cauliflower, amount: 500 g, note: cut into florets }
  - { food: potato, amount: 400 g, note: cut into 2 cm cubes }
  - { food: onion, amount: 1, note: chopped }
  - { food: garlic, amount: 15 g, display: 3 cloves, note: chopped }
  - { food: cumin, amount: 2 tsp }
  - { food: curry powder, amount: 1 tbsp }
  - { food: water, amount: 80 ml }
  - { food: salt, amount: 1 tsp }
  - { food: vegetable oil, amount: 4 tbsp }
steps:
  - text: Heat the oil in a wide lidded pan over a medium-high heat. Fry the potato and cauliflower for 7 minutes, until patched with brown.
    uses: [vegetable oil, potato, cauliflower]
    timer: 7m
  - text: Add the onion and cook for 4 minutes, until softened.
    uses: [onion]
    timer: 4m
  - text: Stir in the garlic, cumin, curry powder and salt until everything is yellow.
    uses: [garlic, cumin, curry powder, salt]
  - text: Add the water, cover and cook over a low heat for 12 minutes, until a knife slips into the potato.
    uses: [water, potato]
    timer: 12m
  - text: Uncover, raise the heat and turn gently until the pan is dry.
