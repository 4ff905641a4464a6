title: Ecuadorian potato soup with avocado
description: A creamy Andean potato and cheese soup, topped with cool slices of avocado.
aliases: [locro de papa, locro]
course: main
servings: 4
readyMinutes: 45
mainIngredient: potato
tags: [soup, hearty, mild, one_pot]
ingredients:
  - { food: potato, amount: 1000 g, note: floury and peeled }
  - { food: milk, amount: 250 ml }
  - { food: cheese, amount: 130 g, note: mild and grated }
  - { food: avocado, amount: 1 }
  - { food: onion, amount: 1, note: finely chopped }
  - { food: garlic, amount: 10 g, display: 2 cloves, note: crushed }
  - { food: cumin, amount: 1 tsp }
  - { food: paprika, amount: 1 tsp }
  - { food: water, amount: 900 ml }
  - { food: vegetable oil, amount: 2 tbsp }
  - { food: salt, amount: 1.5 tsp }
steps:
  - text: Fry the onion, garlic, cumin and paprika in the oil in a large pan over a medium heat for 5 minutes.
    uses: [onion, garlic, cumin, paprika, vegetable oil]
    timer: 5m
  - text: Cut half the potatoes into thin slices and half into chunks. Add them with the water and salt and simmer for 25 minutes, until the slices dissolve.
    uses: [potato, water, salt]
    timer: 25m
  - text: Mash lightly, leaving some chunks. Stir in the milk and most of the cheese and warm over a low heat for 3 minutes.
    uses: [milk, cheese]
    timer: 3m
  - text: Slice the avocado and lay it on each bowl with the remaining cheese.
    uses: [avocado, cheese]
