title: Escovitch fish
description: Crisp fried fish under a hot pickle of peppers, carrot and onion.
aliases: [escoveitch]
course: main
servings: 2
readyMinutes: 25
mainIngredient: white fish
tags: [spicy, light]
ingredients:
  - { food: white fish, amount: 340 g, display: 2 fillets }
  - { food: bell pepper, amount: 1, note: thinly sliced }
  - { food: carrot, amount: 1, note: cut into matchsticks }
  - { food: onion, amount: 0.5, note: sliced into rings }
  - { food: chilli, amount: 1, note: sliced }
  - { food: vinegar, amount: 80 ml }
  - { food: sugar, amount: 1 tsp }
  - { food: flour, amount: 2 tbsp }
  - { food: water, amount: 3 tbsp }
  - { food: salt, amount: 0.75 tsp }
  - { food: black pepper, amount: 0.5 tsp }
  - { food: vegetable oil, amount: 4 tbsp }
steps:
  - text: Bring the vinegar, water, sugar and half the salt to the boil in a small pan.
    uses: [vinegar, water, sugar, salt]
  - text: Add the carrot, bell pepper, onion and chilli and simmer for 3 minutes, so that they stay crunchy. Take off the heat.
    uses: [carrot, bell pepper, onion, chilli]
    timer: 3m
  - text: Pat the fish dry, season with the black pepper and remaining salt and dust with the flour.
    uses: [white fish, black pepper, salt, flour]
  - text: Heat the oil in a frying pan over a medium-high heat. Fry the fish for 6 minutes, turning once, until crisp and opaque inside.
    uses: [vegetable oil, white fish]
    timer: 6m
  - text: Heap the vegetables on the fish and spoon over a little of their liquid.
    uses: [white fish]
