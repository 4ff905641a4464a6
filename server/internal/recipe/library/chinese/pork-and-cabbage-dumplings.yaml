title: Pork and cabbage dumplings
description: Hand-folded potstickers with crisp bases and a juicy ginger filling.
aliases: [jiaozi, potstickers, dumplings]
course: main
servings: 4
readyMinutes: 80
mainIngredient: pork mince
tags: [mild, kid_friendly]
ingredients:
  - { food: pork mince, amount: 300 g }
  - { food: flour, amount: 280 g }
  - { food: water, amount: 160 ml, note: just boiled }
  - { food: cabbage, amount: 200 g, note: very finely chopped }
  - { food: ginger, amount: 15 g, note: grated }
  - { food: soy sauce, amount: 4 tbsp }
  - { food: vinegar, amount: 2 tbsp }
  - { food: salt, amount: 0.5 tsp }
  - { food: vegetable oil, amount: 2 tbsp }
steps:
  - text: Set aside a spoonful of the flour for rolling. Stir the hot water into the rest, knead until smooth once cool enough to touch, then cover and rest for 20 minutes.
    uses: [flour, water]
    timer: 20m
  - text: Meanwhile, rub the salt into the cabbage and squeeze it dry. Beat it with the pork, ginger and half the soy sauce until sticky.
    uses: [salt, cabbage, pork mince, ginger, soy sauce]
  - text: Cut the dough into pieces the size of a large marble and roll each into an 8 cm round, dusting with the reserved flour. Put a heaped teaspoon of filling on each, fold over and pleat firmly shut.
    uses: [flour]
  - text: Divide the oil between two lidded frying pans over a medium-high heat. Stand the dumplings in them and fry for 2 minutes, until golden underneath.
    uses: [vegetable oil]
    timer: 2m
  - text: "Carefully pour in water to a depth of 1 cm, cover and steam for 7 minutes. Uncover and let the pans cook dry. Cut one open: the filling should be steaming with no pink."
    timer: 7m
  - text: Mix the vinegar with the remaining soy sauce for dipping, and serve the dumplings crisp side up.
    uses: [vinegar, soy sauce]
