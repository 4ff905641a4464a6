title: Korean fried chicken
description: Twice-fried wings in a sticky, sweet and hot glaze.
aliases: [yangnyeom chicken]
course: main
servings: 4
readyMinutes: 60
mainIngredient: chicken wing
tags: [spicy, hearty]
ingredients:
  - { food: chicken wing, amount: 1000 g, note: split at the joint }
  - { food: cornflour, amount: 90 g }
  - { food: gochujang, amount: 3 tbsp }
  - { food: honey, amount: 3 tbsp }
  - { food: soy sauce, amount: 1 tbsp }
  - { food: vinegar, amount: 1 tbsp }
  - { food: garlic, amount: 15 g, display: 3 cloves, note: grated }
  - { food: salt, amount: 0.75 tsp }
  - { food: vegetable oil, amount: 700 ml, note: for frying }
steps:
  - text: Pat the wings dry, sprinkle with the salt and press firmly into the cornflour.
    uses: [chicken wing, salt, cornflour]
  - text: Heat the oil to 170°C in a deep pan, no more than a third full. A wooden spoon handle should fizz steadily. Never leave the pan unattended.
    uses: [vegetable oil]
  - text: Lower in the wings in batches and fry each batch for 9 minutes, until pale gold, then rest them on a rack.
    uses: [chicken wing]
    timer: 9m
  - text: Simmer the gochujang, honey, soy sauce, vinegar and garlic in a small pan over a medium heat for 2 minutes, until glossy.
    uses: [gochujang, honey, soy sauce, vinegar, garlic]
    timer: 2m
  - text: Bring the oil to 190°C and fry each batch again for 3 minutes, until hard and golden, with no pink at the bone.
    uses: [vegetable oil]
    timer: 3m
  - text: Toss the wings in the glaze and eat while they crackle.
    uses: [chicken wing]
