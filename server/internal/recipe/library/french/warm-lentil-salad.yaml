title: Warm lentil salad
description: Earthy lentils and carrot, dressed with mustard while still hot.
aliases: [salade de lentilles]
course: main
servings: 3
readyMinutes: 35
mainIngredient: green lentil
tags: [salad, light, mild]
ingredients:
  - { food: green lentil, amount: 220 g, note: rinsed }
  - { food: carrot, amount: 2, note: finely diced }
  - { food: onion, amount: 0.5, note: finely chopped }
  - { food: garlic, amount: 5 g, display: 1 clove, note: grated }
  - { food: mustard, amount: 1 tbsp }
  - { food: vinegar, amount: 2 tbsp }
  - { food: olive oil, amount: 4 tbsp }
  - { food: salt, amount: 0.75 tsp }
steps:
  - text: Cover the lentils generously with cold water, bring to the boil and simmer for 15 minutes.
    uses: [green lentil]
    timer: 15m
  - text: Add the carrots and simmer for 8 to 10 minutes, until both are tender but hold their shape.
    uses: [carrot]
    timer: 8m
  - text: Meanwhile, stir the onion, garlic, mustard, vinegar and salt in a large bowl, then whisk in the oil.
    uses: [onion, garlic, mustard, vinegar, salt, olive oil]
  - text: Drain the lentils well and toss them in the dressing. Leave for 5 minutes to soak it up.
    uses: [green lentil]
    timer: 5m
