title: Sweet potato and black bean tacos
description: Caramelised sweet potato and beans, with quick-pickled onion.
aliases: [tacos de camote, veggie tacos]
course: main
servings: 3
readyMinutes: 45
mainIngredient: sweet potato
tags: [mild, kid_friendly]
ingredients:
  - { food: sweet potato, amount: 600 g, note: cut into 2 cm dice }
  - { food: black bean, amount: 240 g, display: 1 tin, note: drained }
  - { food: tortilla, amount: 6, note: small }
  - { food: onion, amount: 0.5, note: thinly sliced }
  - { food: vinegar, amount: 3 tbsp }
  - { food: cumin, amount: 2 tsp }
  - { food: paprika, amount: 2 tsp }
  - { food: vegetable oil, amount: 2 tbsp }
  - { food: salt, amount: 1 tsp }
steps:
  - text: Heat the oven to 220°C (200°C fan). Toss the sweet potato with the oil, cumin, paprika and most of the salt. Roast for 25 minutes, turning once, until browned and soft.
    uses: [sweet potato, vegetable oil, cumin, paprika, salt]
    timer: 25m
  - text: Meanwhile, scrunch the onion with the vinegar and remaining salt and leave it to soften.
    uses: [onion, vinegar, salt]
  - text: Stir the beans into the tray and roast for 4 minutes, until hot.
    uses: [black bean]
    timer: 4m
  - text: Warm the tortillas in a dry pan, fill them and top with the drained onion.
    uses: [tortilla, onion]
