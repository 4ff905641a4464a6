title: Tuna and bean salad
description: A Tuscan store-cupboard lunch of tuna, creamy beans and sharp onion.
aliases: [tonno e fagioli]
course: main
servings: 2
readyMinutes: 10
mainIngredient: canned tuna
tags: [salad, light, mild]
ingredients:
  - { food: canned tuna, amount: 200 g, note: drained }
  - { food: cannellini bean, amount: 240 g, display: 1 tin }
  - { food: onion, amount: 0.5, note: very thinly sliced }
  - { food: vinegar, amount: 1.5 tbsp }
  - { food: oregano, amount: 0.5 tsp }
  - { food: olive oil, amount: 3 tbsp }
  - { food: salt, amount: 0.25 tsp }
  - { food: black pepper, amount: 0.25 tsp }
steps:
  - text: Scrunch the onion with the vinegar and salt in a large bowl and leave for 5 minutes, until limp.
    uses: [onion, vinegar, salt]
    timer: 5m
  - text: Meanwhile, rinse the beans and drain them well.
    uses: [cannellini bean]
  - text: Toss the beans with the onion, oil and oregano.
    uses: [cannellini bean, olive oil, oregano]
  - text: Fold in the tuna, keeping it in large flakes, and finish with the pepper.
    uses: [canned tuna, black pepper]
