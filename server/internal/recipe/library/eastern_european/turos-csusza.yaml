title: Pasta with cottage cheese and bacon
description: Hungarian comfort food, with hot pasta, cool curds and crackling bacon.
aliases: [turos csusza]
course: main
servings: 2
readyMinutes: 15
mainIngredient: cottage cheese
tags: [hearty, mild, kid_friendly]
ingredients:
  - { food: cottage cheese, amount: 200 g }
  - { food: pasta, amount: 180 g, note: quick-cooking squares or ribbons }
  - { food: bacon, amount: 120 g, note: diced }
  - { food: sour cream, amount: 80 g }
  - { food: black pepper, amount: 0.5 tsp }
steps:
  - text: Boil the pasta for 8 to 10 minutes, until tender.
    uses: [pasta]
    timer: 8m
  - text: Meanwhile, fry the bacon in a large dry pan over a medium heat for 7 minutes, until crisp. Scoop it out, leaving the fat.
    uses: [bacon]
    timer: 7m
  - text: Drain the pasta and toss it in the fat over a low heat with the sour cream and half the cottage cheese, just until warm.
    uses: [sour cream, cottage cheese]
  - text: Top with the remaining cottage cheese, the bacon and the black pepper.
    uses: [cottage cheese, black pepper]
