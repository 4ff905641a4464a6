title: Creamy spinach fettuccine
description: A whole bag of spinach wilted into a garlicky cheese and cream sauce.
aliases: [pasta agli spinaci, spinach alfredo]
course: main
servings: 2
readyMinutes: 15
mainIngredient: spinach
tags: [mild, kid_friendly]
ingredients:
  - { food: spinach, amount: 220 g }
  - { food: pasta, amount: 200 g, note: fettuccine or another ribbon }
  - { food: cream, amount: 120 ml }
  - { food: cheese, amount: 50 g, note: finely grated }
  - { food: garlic, amount: 10 g, display: 2 cloves, note: chopped }
  - { food: butter, amount: 20 g }
  - { food: salt, amount: 1 tsp }
  - { food: black pepper, amount: 0.25 tsp }
steps:
  - text: Fill a pan with boiling water from the kettle, add the salt and boil the pasta for 9 minutes, until just tender.
    uses: [salt, pasta]
    timer: 9m
  - text: Meanwhile, melt the butter with the garlic in a wide pan over a medium heat. Add the spinach by the handful and stir for 3 minutes, until wilted.
    uses: [butter, garlic, spinach]
    timer: 3m
  - text: Pour in the cream and let it bubble gently for 1 minute.
    uses: [cream]
    timer: 1m
  - text: Lift in the pasta with tongs. Off the heat, toss with the cheese, pepper and a splash of the cooking water until smooth.
    uses: [pasta, cheese, black pepper]
