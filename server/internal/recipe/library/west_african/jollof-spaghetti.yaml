title: Jollof spaghetti
description: Spaghetti cooked straight in a spiced tomato and pepper sauce.
aliases: [jollof pasta]
course: main
servings: 3
readyMinutes: 30
mainIngredient: pasta
tags: [spicy, one_pot]
ingredients:
  - { food: pasta, amount: 300 g, note: spaghetti }
  - { food: canned tomato, amount: 400 g, display: 1 tin }
  - { food: bell pepper, amount: 1, note: red }
  - { food: onion, amount: 1 }
  - { food: curry powder, amount: 2 tsp }
  - { food: chilli flake, amount: 0.5 tsp }
  - { food: water, amount: 600 ml }
  - { food: salt, amount: 1 tsp }
  - { food: vegetable oil, amount: 3 tbsp }
steps:
  - text: Blend the tomatoes, bell pepper and onion until smooth.
    uses: [canned tomato, bell pepper, onion]
  - text: Heat the oil in a wide pan over a medium heat. Add the purée, curry powder and chilli flakes and fry for 9 minutes, until thick and dark.
    uses: [vegetable oil, curry powder, chilli flake]
    timer: 9m
  - text: Add the water and salt and bring to the boil. Snap the pasta in half and push it under.
    uses: [water, salt, pasta]
  - text: Cover and simmer for 12 minutes, stirring often, until tender and the sauce is absorbed. Add a splash more water if it sticks.
    timer: 12m
