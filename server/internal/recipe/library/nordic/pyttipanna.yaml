title: Pyttipanna
description: Neat little cubes of fried potato, ham and onion, with an egg and sharp beetroot.
aliases: [pytt i panna, biksemad, swedish hash]
course: main
servings: 2
readyMinutes: 30
mainIngredient: potato
tags: [hearty, mild, one_pot, kid_friendly]
ingredients:
  - { food: potato, amount: 500 g, note: in 1 cm dice }
  - { food: ham, amount: 180 g, note: thick-cut and diced }
  - { food: onion, amount: 1, note: diced }
  - { food: egg, amount: 2 }
  - { food: beetroot, amount: 100 g, note: cooked and sliced }
  - { food: vinegar, amount: 1 tbsp }
  - { food: butter, amount: 30 g }
  - { food: salt, amount: 0.5 tsp }
steps:
  - text: Sprinkle the beetroot with the vinegar and set aside. Rinse and dry the potatoes.
    uses: [beetroot, vinegar, potato]
  - text: Fry the potatoes with the salt in most of the butter over a medium heat for 12 minutes, turning now and then, until golden and nearly tender.
    uses: [salt, butter]
    timer: 12m
  - text: Add the onion and ham and fry for 6 minutes, until browned. Tip on to warm plates.
    uses: [onion, ham]
    timer: 6m
  - text: Fry the eggs in the remaining butter for 3 minutes, until the whites are set. Put them on top, with the beetroot alongside.
    uses: [egg, butter]
    timer: 3m
