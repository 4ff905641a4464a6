title: Kachumber salad
description: Finely chopped cucumber, tomato and onion with lemon and toasted cumin.
aliases: [kachumbar, Indian chopped salad]
course: side
servings: 4
readyMinutes: 15
mainIngredient: cucumber
tags: [salad, light, mild]
ingredients:
  - { food: cucumber, amount: 1 }
  - { food: tomato, amount: 3 }
  - { food: onion, amount: 0.5 }
  - { food: coriander, amount: 10 g, display: 1 handful, note: chopped }
  - { food: lemon, amount: 0.5, note: juiced }
  - { food: cumin, amount: 0.5 tsp }
  - { food: salt, amount: 0.5 tsp }
steps:
  - text: Chop the onion finely and leave it in the lemon juice for 5 minutes to lose its sting.
    uses: [onion, lemon]
    timer: 5m
  - text: Meanwhile, cut the cucumber and tomatoes into small dice.
    uses: [cucumber, tomato]
  - text: Toast the cumin in a dry pan over a medium heat for 30 seconds, until fragrant.
    uses: [cumin]
    timer: 30s
  - text: Toss everything with the coriander, adding the salt just before serving so that it stays crisp.
    uses: [coriander, salt]
