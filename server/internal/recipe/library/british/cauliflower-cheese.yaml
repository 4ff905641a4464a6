title: Cauliflower cheese
description: Tender florets baked in a thick, bubbling cheese sauce.
aliases: [cauliflower gratin]
course: main
servings: 4
readyMinutes: 45
mainIngredient: cauliflower
tags: [hearty, mild, kid_friendly]
ingredients:
  - { food: cauliflower, amount: 800 g, note: in large florets }
  - { food: cheese, amount: 180 g, note: mature and grated }
  - { food: milk, amount: 450 ml }
  - { food: butter, amount: 35 g }
  - { food: flour, amount: 30 g }
  - { food: salt, amount: 0.5 tsp }
  - { food: black pepper, amount: 0.25 tsp }
steps:
  - text: Heat the oven to 210°C (190°C fan). Boil the cauliflower for 4 minutes, then drain well and tip into a baking dish.
    uses: [cauliflower]
    timer: 4m
  - text: Melt the butter in the pan over a medium heat and stir in the flour for 1 minute.
    uses: [butter, flour]
    timer: 1m
  - text: Whisk in the milk little by little and simmer for 3 minutes, until thick and smooth.
    uses: [milk]
    timer: 3m
  - text: Off the heat, stir in two thirds of the cheese with the salt and pepper. Pour over the florets and top with the remaining cheese.
    uses: [cheese, salt, black pepper]
  - text: Bake for 20 minutes, until patched with brown.
    timer: 20m
