title: Spaghetti carbonara
description: Crisp bacon and a glossy sauce made of nothing but egg, cheese and pepper.
aliases: [carbonara]
course: main
servings: 2
readyMinutes: 20
mainIngredient: bacon
tags: [hearty, mild, kid_friendly]
ingredients:
  - { food: spaghetti, amount: 200 g }
  - { food: bacon, amount: 120 g, note: diced }
  - { food: egg, amount: 2 }
  - { food: parmesan, amount: 50 g, note: finely grated }
  - { food: olive oil, amount: 2 tsp }
  - { food: black pepper, amount: 1 tsp }
  - { food: salt, amount: 0.5 tsp }
steps:
  - text: Boil the spaghetti in plenty of water with the salt for 9 to 10 minutes, until just tender.
    uses: [spaghetti, salt]
    timer: 9m
  - text: Meanwhile, fry the bacon in the oil in a large pan over a medium heat for 6 minutes, until crisp. Turn off the heat.
    uses: [bacon, olive oil]
    timer: 6m
  - text: Beat the eggs with the pepper and most of the parmesan.
    uses: [egg, black pepper, parmesan]
  - text: Lift the spaghetti into the pan with tongs and toss it in the fat. Add the egg mixture and a small ladle of the cooking water.
    uses: [spaghetti, egg]
  - text: Toss over the lowest heat for 1 minute, until the sauce is hot and thick but not scrambled. Top with the remaining parmesan.
    uses: [parmesan]
    timer: 1m
