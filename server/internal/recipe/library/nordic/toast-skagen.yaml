title: Toast Skagen
description: Sweet prawns in a lemon and dill dressing, heaped on butter-fried bread.
aliases: [skagenrora, swedish prawn toast]
course: main
servings: 2
readyMinutes: 10
mainIngredient: prawn
tags: [light, mild]
ingredients:
  - { food: prawn, amount: 250 g, note: cooked and peeled }
  - { food: bread, amount: 80 g, display: 2 slices }
  - { food: mayonnaise, amount: 3 tbsp }
  - { food: dill, amount: 8 g, note: chopped }
  - { food: lemon, amount: 0.5 }
  - { food: butter, amount: 20 g }
  - { food: black pepper, amount: 0.25 tsp }
steps:
  - text: Pat the prawns dry and chop half of them roughly.
    uses: [prawn]
  - text: Mix them all with the mayonnaise, black pepper, most of the dill and a good squeeze of the lemon.
    uses: [mayonnaise, black pepper, dill, lemon]
  - text: Fry the bread in the butter over a medium heat for 2 minutes a side, until golden.
    uses: [bread, butter]
    timer: 2m
  - text: Pile the prawns high on top and finish with the remaining dill.
    uses: [dill]
