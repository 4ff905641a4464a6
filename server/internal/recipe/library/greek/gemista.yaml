title: Gemista
description: Peppers filled with herby tomato rice and baked until they slump.
aliases: [yemista, greek stuffed peppers]
course: main
servings: 4
readyMinutes: 95
mainIngredient: bell pepper
tags: [mild]
ingredients:
  - { food: bell pepper, amount: 6 }
  - { food: tomato, amount: 5, note: ripe }
  - { food: rice, amount: 220 g }
  - { food: onion, amount: 1, note: finely chopped }
  - { food: garlic, amount: 15 g, display: 3 cloves, note: chopped }
  - { food: mint, amount: 10 g, note: chopped }
  - { food: oregano, amount: 2 tsp }
  - { food: olive oil, amount: 6 tbsp }
  - { food: water, amount: 400 ml }
  - { food: salt, amount: 1.5 tsp }
steps:
  - text: Heat the oven to 190°C (170°C fan). Slice a lid off each pepper, pull out the seeds and stand them in a snug baking dish. Coarsely grate the tomatoes.
    uses: [bell pepper, tomato]
  - text: Soften the onion and garlic in half the oil over a medium heat for 5 minutes.
    uses: [onion, garlic, olive oil]
    timer: 5m
  - text: Add the rice, tomato pulp, oregano, salt and half the water. Simmer for 5 minutes; it should still be soupy. Stir in the mint.
    uses: [rice, oregano, salt, water, mint]
    timer: 5m
  - text: Fill the peppers three-quarters full and put on their lids. Pour the remaining oil over and the remaining water around them. Cover with foil and bake for 45 minutes.
    uses: [olive oil, water]
    timer: 45m
  - text: Uncover and bake for 20 minutes more, until the rice is tender and the tops have browned.
    timer: 20m
