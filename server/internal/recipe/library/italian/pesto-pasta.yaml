title: Pesto pasta
description: Pasta and asparagus cooked in one pot and coated in pesto.
aliases: [pasta al pesto]
course: main
servings: 2
readyMinutes: 15
mainIngredient: pesto
tags: [mild, kid_friendly, one_pot]
ingredients:
  - { food: pasta, amount: 200 g }
  - { food: pesto, amount: 80 g }
  - { food: asparagus, amount: 150 g, note: trimmed and cut short }
  - { food: olive oil, amount: 1 tbsp }
  - { food: salt, amount: 1 tsp }
steps:
  - text: Fill a pan with boiling water from the kettle, add the salt and boil the pasta for 7 minutes.
    uses: [salt, pasta]
    timer: 7m
  - text: Add the asparagus and boil for 3 minutes, until both are just tender.
    uses: [asparagus]
    timer: 3m
  - text: Scoop out a cup of the cooking water, then drain and return everything to the pan.
  - text: Off the heat, stir in the pesto, oil and enough of the saved water to make a creamy coating.
    uses: [pesto, olive oil]
