title: Courgette and feta fritters
description: Lacy, golden fritters with salty feta and mint, as served in Cretan tavernas.
aliases: [kolokithokeftedes, zucchini fritters]
course: main
servings: 3
readyMinutes: 35
mainIngredient: courgette
tags: [light, mild, kid_friendly]
ingredients:
  - { food: courgette, amount: 3 }
  - { food: feta, amount: 150 g }
  - { food: egg, amount: 2 }
  - { food: flour, amount: 80 g }
  - { food: onion, amount: 0.5, note: grated }
  - { food: mint, amount: 10 g, note: chopped }
  - { food: olive oil, amount: 4 tbsp }
  - { food: salt, amount: 0.5 tsp }
steps:
  - text: Coarsely grate the courgettes, toss with the salt and leave in a colander for 10 minutes.
    uses: [courgette, salt]
    timer: 10m
  - text: Wring them out hard in a clean cloth. Mix with the eggs, onion, mint and flour, then crumble in the feta.
    uses: [egg, onion, mint, flour, feta]
  - text: Heat half the oil in a large frying pan over a medium heat. Drop in half the mixture in heaped spoonfuls, flatten and fry for 3 minutes a side, until golden and firm.
    uses: [olive oil]
    timer: 3m
  - text: Drain on kitchen paper and fry the rest in the remaining oil. Eat while crisp.
    uses: [olive oil]
