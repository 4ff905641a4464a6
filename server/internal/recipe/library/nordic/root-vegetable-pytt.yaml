title: Beetroot and root vegetable hash
description: Roasted cubes of beetroot, carrot and potato with browned mushrooms and a mustard dressing.
aliases: [rotfruktspytt]
course: main
servings: 3
readyMinutes: 55
mainIngredient: beetroot
tags: [hearty, mild, one_pot]
ingredients:
  - { food: beetroot, amount: 400 g, note: raw and peeled }
  - { food: potato, amount: 450 g }
  - { food: carrot, amount: 3 }
  - { food: mushroom, amount: 250 g, note: quartered }
  - { food: onion, amount: 1, note: diced }
  - { food: mustard, amount: 1 tbsp }
  - { food: vinegar, amount: 1 tbsp }
  - { food: rapeseed oil, amount: 4 tbsp }
  - { food: salt, amount: 1 tsp }
steps:
  - text: Heat the oven to 220°C (200°C fan). Cut the beetroot, potatoes and carrots into 1.5 cm cubes.
    uses: [beetroot, potato, carrot]
  - text: Toss on a large tray with the salt and most of the oil, and roast for 20 minutes.
    uses: [salt, rapeseed oil]
    timer: 20m
  - text: Stir in the mushrooms and onion and roast for 18 minutes more, until everything is tender and browned.
    uses: [mushroom, onion]
    timer: 18m
  - text: Whisk the mustard, vinegar and remaining oil and toss through while hot.
    uses: [mustard, vinegar, rapeseed oil]
