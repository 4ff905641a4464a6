title: Shaking beef
description: Cubes of steak seared in garlic butter and tumbled over a sharp tomato salad.
aliases: [bo luc lac]
course: main
servings: 2
readyMinutes: 15
mainIngredient: beef steak
tags: [mild, salad]
ingredients:
  - { food: beef steak, amount: 350 g, note: sirloin cut into 2 cm cubes }
  - { food: tomato, amount: 2, note: sliced }
  - { food: lettuce, amount: 0.5, note: torn }
  - { food: garlic, amount: 20 g, display: 4 cloves, note: chopped }
  - { food: soy sauce, amount: 1.5 tbsp }
  - { food: vinegar, amount: 1 tbsp }
  - { food: butter, amount: 15 g }
  - { food: black pepper, amount: 0.75 tsp }
  - { food: vegetable oil, amount: 1 tbsp }
steps:
  - text: Toss the beef with the soy sauce and black pepper.
    uses: [beef steak, soy sauce, black pepper]
  - text: Spread the lettuce and tomatoes on a platter and sprinkle with the vinegar.
    uses: [lettuce, tomato, vinegar]
  - text: Heat the oil in a wok over a very high heat. Add the beef in one layer and sear for 3 minutes, shaking the pan now and then, until browned on every side.
    uses: [vegetable oil, beef steak]
    timer: 3m
  - text: Add the butter and garlic and shake for 1 minute. Tip over the salad with all the juices.
    uses: [butter, garlic]
    timer: 1m
