title: Cobb salad
description: Neat rows of chicken, bacon, egg and avocado on chopped lettuce.
course: main
servings: 2
readyMinutes: 30
mainIngredient: lettuce
tags: [salad, hearty, mild]
ingredients:
  - { food: lettuce, amount: 200 g, note: chopped }
  - { food: chicken breast, amount: 200 g }
  - { food: bacon, amount: 75 g, display: 3 rashers }
  - { food: egg, amount: 2 }
  - { food: avocado, amount: 1, note: diced }
  - { food: tomato, amount: 2, note: diced }
  - { food: blue cheese, amount: 50 g, note: crumbled }
  - { food: vinegar, amount: 1 tbsp }
  - { food: olive oil, amount: 3 tbsp }
  - { food: black pepper, amount: 0.25 tsp }
steps:
  - text: Lower the eggs into boiling water and cook for 9 minutes. Cool under the cold tap, peel and quarter.
    uses: [egg]
    timer: 9m
  - text: Meanwhile, fry the bacon over a medium heat for 7 minutes, until crisp. Lift out and chop.
    uses: [bacon]
    timer: 7m
  - text: Slice the chicken horizontally and fry in the same pan for 8 to 10 minutes, turning once, until white throughout and 75°C inside. Dice it.
    uses: [chicken breast]
    timer: 8m
  - text: Whisk the oil, vinegar and pepper. Toss half with the lettuce and spread it over a platter.
    uses: [olive oil, vinegar, black pepper, lettuce]
  - text: Arrange the chicken, bacon, eggs, avocado, tomatoes and cheese in rows on top and spoon over the remaining dressing.
    uses: [chicken breast, bacon, egg, avocado, tomato, blue cheese]
