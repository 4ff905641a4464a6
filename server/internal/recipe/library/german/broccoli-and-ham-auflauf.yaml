title: Broccoli and ham bake
description: Broccoli and ham baked in savoury egg and milk under bubbling cheese.
aliases: [brokkoliauflauf, auflauf]
course: main
servings: 4
readyMinutes: 45
mainIngredient: broccoli
tags: [mild, kid_friendly]
ingredients:
  - { food: broccoli, amount: 650 g, note: in florets }
  - { food: ham, amount: 180 g, note: diced }
  - { food: egg, amount: 4 }
  - { food: milk, amount: 250 ml }
  - { food: cheese, amount: 120 g, note: grated }
  - { food: butter, amount: 10 g }
  - { food: salt, amount: 0.5 tsp }
  - { food: black pepper, amount: 0.25 tsp }
steps:
  - text: Heat the oven to 190°C (170°C fan) and grease a baking dish with the butter.
    uses: [butter]
  - text: Boil the broccoli for 3 minutes, drain very well and spread it in the dish with the ham.
    uses: [broccoli, ham]
    timer: 3m
  - text: Whisk the eggs, milk, salt and black pepper with half the cheese. Pour over and scatter with the remaining cheese.
    uses: [egg, milk, salt, black pepper, cheese]
  - text: Bake for 25 to 30 minutes, until golden and no longer wobbly in the centre.
    timer: 25m
