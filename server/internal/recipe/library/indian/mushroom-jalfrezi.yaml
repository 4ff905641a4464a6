title: Mushroom jalfrezi
description: A fast, dry curry of seared mushrooms, crunchy peppers and green chillies.
aliases: [jalfrezi, mushroom curry, vegetable curry]
course: main
servings: 2
readyMinutes: 20
mainIngredient: mushroom
tags: [spicy, light, one_pot]
ingredients:
  - { food: mushroom, amount: 400 g, note: quartered }
  - { food: bell pepper, amount: 1, note: sliced }
  - { food: onion, amount: 0.5, note: sliced }
  - { food: tomato, amount: 2, note: cut into wedges }
  - { food: chilli, amount: 2, note: slit lengthways }
  - { food: curry powder, amount: 1 tbsp }
  - { food: salt, amount: 0.5 tsp }
  - { food: vegetable oil, amount: 3 tbsp }
steps:
  - text: Heat the oil in a wok over a high heat and fry the mushrooms for 4 minutes, until browned.
    uses: [vegetable oil, mushroom]
    timer: 4m
  - text: Add the onion, bell pepper and chillies and stir-fry for 3 minutes.
    uses: [onion, bell pepper, chilli]
    timer: 3m
  - text: Sprinkle in the curry powder and salt and stir until fragrant.
    uses: [curry powder, salt]
  - text: Add the tomatoes and toss for 2 minutes, until their juices coat the vegetables.
    uses: [tomato]
    timer: 2m
