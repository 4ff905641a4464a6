title: Brothy pinto beans
description: Creamy beans in a garlicky broth, topped with avocado.
aliases: [frijoles de la olla, bean soup]
course: main
servings: 3
readyMinutes: 30
mainIngredient: pinto bean
tags: [soup, mild, one_pot]
ingredients:
  - { food: pinto bean, amount: 480 g, display: 2 tins, note: drained }
  - { food: onion, amount: 1, note: finely chopped }
  - { food: garlic, amount: 15 g, display: 3 cloves, note: chopped }
  - { food: cumin, amount: 1 tsp }
  - { food: oregano, amount: 1 tsp }
  - { food: avocado, amount: 1, note: diced }
  - { food: water, amount: 600 ml }
  - { food: vegetable oil, amount: 3 tbsp }
  - { food: salt, amount: 1 tsp }
steps:
  - text: Keep back a spoonful of the onion. Fry the rest in the oil over a medium heat for 7 minutes, until golden.
    uses: [onion, vegetable oil]
    timer: 7m
  - text: Add the garlic, cumin and oregano and stir for 1 minute.
    uses: [garlic, cumin, oregano]
    timer: 1m
  - text: Add the beans, water and salt and simmer for 15 minutes, crushing a few spoonfuls against the pan, until the broth turns creamy.
    uses: [pinto bean, water, salt]
    timer: 15m
  - text: Ladle into bowls and top with the avocado and reserved onion.
    uses: [avocado, onion]
