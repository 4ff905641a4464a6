title: Smothered cabbage with sausage
description: Cabbage cooked down with browned sausages until silky and sweet.
aliases: [cabbage and sausage, fried cabbage]
course: main
servings: 4
readyMinutes: 50
mainIngredient: cabbage
tags: [hearty, mild, one_pot]
ingredients:
  - { food: cabbage, amount: 800 g, note: roughly chopped }
  - { food: sausage, amount: 400 g }
  - { food: onion, amount: 1, note: sliced }
  - { food: garlic, amount: 15 g, display: 3 cloves, note: chopped }
  - { food: paprika, amount: 2 tsp }
  - { food: vinegar, amount: 1 tbsp }
  - { food: water, amount: 100 ml }
  - { food: vegetable oil, amount: 1 tbsp }
  - { food: salt, amount: 0.75 tsp }
  - { food: black pepper, amount: 0.5 tsp }
steps:
  - text: Brown the sausages in the oil in a large pan over a medium-high heat for 7 minutes. Lift out and slice thickly.
    uses: [sausage, vegetable oil]
    timer: 7m
  - text: Fry the onion in the fat for 4 minutes, then stir in the garlic and paprika.
    uses: [onion, garlic, paprika]
    timer: 4m
  - text: Add the cabbage by the handful, letting it wilt, then the sausages, water, salt and pepper.
    uses: [cabbage, sausage, water, salt, black pepper]
  - text: Cover and cook on a medium-low heat for 25 minutes, stirring now and then, until the cabbage is very soft and the sausage has no pink inside.
    timer: 25m
  - text: Stir in the vinegar and serve.
    uses: [vinegar]
