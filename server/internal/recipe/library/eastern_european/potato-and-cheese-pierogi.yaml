title: Potato and cheese pierogi
description: Soft Polish dumplings filled with peppery potato and cottage cheese, with buttery onions.
aliases: [pierogi, pierogi ruskie, varenyky, perogies]
course: main
servings: 4
readyMinutes: 85
mainIngredient: potato
tags: [hearty, mild, kid_friendly]
ingredients:
  - { food: potato, amount: 500 g, note: peeled and quartered }
  - { food: cottage cheese, amount: 200 g, note: drained in a sieve }
  - { food: flour, amount: 350 g, note: plus a little for rolling }
  - { food: onion, amount: 2, note: finely chopped }
  - { food: butter, amount: 60 g }
  - { food: water, amount: 200 ml, note: hot }
  - { food: salt, amount: 1.5 tsp }
  - { food: black pepper, amount: 1 tsp }
steps:
  - text: Mix the flour, water, a third of the butter and half the salt. Knead until smooth, cover and rest for 30 minutes.
    uses: [flour, water, butter, salt]
    timer: 30m
  - text: Meanwhile, boil the potatoes for 15 minutes, until tender. Drain, steam dry and mash.
    uses: [potato]
    timer: 15m
  - text: Fry the onions in the remaining butter over a medium heat for 10 minutes, until golden. Mix half into the potato with the cottage cheese, black pepper and remaining salt, and let it cool.
    uses: [onion, butter, cottage cheese, black pepper, salt]
    timer: 10m
  - text: Roll the dough 2 mm thick and cut out 8 cm rounds. Put a spoonful of filling on each, fold in half and pinch firmly shut.
  - text: Boil in batches in a large pan for 3 to 4 minutes, until they have floated and the edges are tender. Drain and toss with the remaining onions.
    timer: 3m
