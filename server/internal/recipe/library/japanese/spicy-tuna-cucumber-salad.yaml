title: Spicy tuna and cucumber salad
description: The filling of a spicy tuna roll, served as a cool, crunchy salad.
aliases: [spicy tuna bowl]
course: main
servings: 2
readyMinutes: 10
mainIngredient: canned tuna
tags: [spicy, salad, light]
ingredients:
  - { food: canned tuna, amount: 220 g, display: 2 tins, note: drained }
  - { food: cucumber, amount: 1 }
  - { food: avocado, amount: 1, note: diced }
  - { food: mayonnaise, amount: 3 tbsp }
  - { food: sriracha, amount: 1 tbsp }
  - { food: vinegar, amount: 2 tsp }
  - { food: salt, amount: 0.25 tsp }
steps:
  - text: Slice the cucumber thinly, rub with the salt and leave for 5 minutes.
    uses: [cucumber, salt]
    timer: 5m
  - text: Meanwhile, flake the tuna and mix it with the mayonnaise and sriracha.
    uses: [canned tuna, mayonnaise, sriracha]
  - text: Squeeze the cucumber dry and toss it with the vinegar.
    uses: [cucumber, vinegar]
  - text: Divide it between bowls, add the avocado and mound the tuna on top.
    uses: [avocado, canned tuna]
