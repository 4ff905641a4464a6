title: Tabbouleh
description: A sharp, very green Lebanese salad that is more parsley than grain.
aliases: [tabouli, tabouleh]
course: side
servings: 4
readyMinutes: 30
mainIngredient: parsley
tags: [salad, light, mild]
ingredients:
  - { food: parsley, amount: 120 g, note: flat-leaf }
  - { food: bulgur wheat, amount: 50 g, note: fine }
  - { food: tomato, amount: 4 }
  - { food: spring onion, amount: 4 }
  - { food: mint, amount: 20 g }
  - { food: lemon, amount: 1.5 }
  - { food: olive oil, amount: 5 tbsp }
  - { food: salt, amount: 0.75 tsp }
steps:
  - text: Cover the bulgur wheat with boiling water and leave for 15 minutes, until tender. Drain, rinse cold and squeeze dry.
    uses: [bulgur wheat]
    timer: 15m
  - text: Meanwhile, wash and thoroughly dry the parsley and mint. Discard the thick stalks and slice the leaves finely with a sharp knife.
    uses: [parsley, mint]
  - text: Cut the tomatoes into tiny dice and finely slice the spring onions.
    uses: [tomato, spring onion]
  - text: Toss everything with the juice of the lemons, the oil and the salt, and serve while it is fresh and springy.
    uses: [lemon, olive oil, salt]
