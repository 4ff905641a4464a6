title: Pesto pasta
description: Pasta and green beans cooked in one pot and coated in pesto, as in Genoa.
aliases: [pasta al pesto, pasta alla genovese]
course: main
servings: 2
readyMinutes: 15
mainIngredient: pesto
tags: [mild, kid_friendly, one_pot]
ingredients:
  - { food: pasta, amount: 200 g }
  - { food: pesto, amount: 80 g }
  - { food: green bean, amount: 120 g, note: trimmed and halved }
  - { food: olive oil, amount: 1 tbsp }
  - { food: salt, amount: 1 tsp }
steps:
  - text: Fill a pan with boiling water from the kettle, add the salt and boil the pasta for 5 minutes.
    uses: [salt, pasta]
    timer: 5m
  - text: Add the green beans and boil for 5 minutes, until both are just tender.
    uses: [green bean]
    timer: 5m
  - text: Scoop out a cup of the cooking water, then drain and return everything to the pan.
  - text: Off the heat, stir in the pesto, oil and enough of the saved water to make a creamy coating.
    uses: [pesto, olive oil]
