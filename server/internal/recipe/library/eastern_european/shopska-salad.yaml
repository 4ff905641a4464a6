title: Shopska salad
description: Bulgaria's chopped salad, hidden under a snowdrift of grated white cheese.
aliases: [shopska, bulgarian salad]
course: main
servings: 2
readyMinutes: 10
mainIngredient: cucumber
tags: [salad, light, mild]
ingredients:
  - { food: cucumber, amount: 0.75 }
  - { food: tomato, amount: 3 }
  - { food: bell pepper, amount: 1 }
  - { food: onion, amount: 0.25, note: finely chopped }
  - { food: feta, amount: 150 g, note: cold }
  - { food: vinegar, amount: 1 tbsp }
  - { food: sunflower oil, amount: 2 tbsp }
  - { food: salt, amount: 0.25 tsp }
steps:
  - text: Cut the cucumber, tomatoes and pepper into 1.5 cm dice.
    uses: [cucumber, tomato, bell pepper]
  - text: Toss them with the onion, vinegar, oil and salt.
    uses: [onion, vinegar, sunflower oil, salt]
  - text: Mound the salad in bowls.
  - text: Grate the feta over the top until the vegetables are covered, and mix only as you eat.
    uses: [feta]
