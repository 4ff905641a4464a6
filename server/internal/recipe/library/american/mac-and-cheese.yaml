title: Mac and cheese
description: Pasta in a velvety cheese sauce, grilled until the top bubbles.
aliases: [macaroni cheese, macaroni and cheese]
course: main
servings: 4
readyMinutes: 35
mainIngredient: cheese
tags: [hearty, mild, kid_friendly]
ingredients:
  - { food: pasta, amount: 320 g, note: macaroni or another short shape }
  - { food: cheese, amount: 250 g, note: mature and grated }
  - { food: milk, amount: 650 ml }
  - { food: butter, amount: 45 g }
  - { food: flour, amount: 40 g }
  - { food: paprika, amount: 0.5 tsp }
  - { food: salt, amount: 1 tsp }
steps:
  - text: Boil the pasta in plenty of water with half the salt for 8 minutes, until still a little firm. Drain.
    uses: [pasta, salt]
    timer: 8m
  - text: Melt the butter in the same pan over a medium heat, add the flour and stir for 1 minute.
    uses: [butter, flour]
    timer: 1m
  - text: Whisk in the milk a splash at a time, then simmer for 4 to 5 minutes, stirring, until it coats the back of a spoon. Heat the grill to medium-high.
    uses: [milk]
    timer: 4m
  - text: Off the heat, stir in three quarters of the cheese, the remaining salt and the pasta. Tip into a baking dish.
    uses: [cheese, salt, pasta]
  - text: Top with the remaining cheese and the paprika. Grill for 5 minutes, until golden and bubbling.
    uses: [cheese, paprika]
    timer: 5m
