title: Asparagus with ham and buttered egg
description: Springtime asparagus with folds of ham, chopped egg and nutty brown butter.
aliases: [spargel mit schinken, spargel]
course: main
servings: 2
readyMinutes: 20
mainIngredient: asparagus
tags: [light, mild]
ingredients:
  - { food: asparagus, amount: 500 g, note: white or green }
  - { food: ham, amount: 120 g, note: thinly sliced }
  - { food: egg, amount: 2 }
  - { food: butter, amount: 50 g }
  - { food: salt, amount: 0.25 tsp }
  - { food: black pepper, amount: 0.25 tsp }
steps:
  - text: Lower the eggs into boiling water and cook for 9 minutes.
    uses: [egg]
    timer: 9m
  - text: Meanwhile, snap the woody ends from the asparagus and peel it if white. Simmer in a wide pan for 4 to 8 minutes, depending on thickness, until a knife tip slides in.
    uses: [asparagus]
    timer: 4m
  - text: Melt the butter in a small pan over a medium heat for 2 minutes, until light brown. Cool the eggs under the tap, peel and chop them, and stir them in with the salt and black pepper.
    uses: [butter, salt, black pepper]
    timer: 2m
  - text: Drain the asparagus, lay it on plates with the ham and spoon the buttered egg over.
    uses: [ham]
