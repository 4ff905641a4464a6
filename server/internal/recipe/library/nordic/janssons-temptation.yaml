title: Jansson's temptation
description: Matchstick potatoes baked in cream with sweet onions and melting anchovies.
aliases: [janssons frestelse]
course: main
servings: 4
readyMinutes: 80
mainIngredient: potato
tags: [hearty, mild]
ingredients:
  - { food: potato, amount: 1000 g, note: floury and peeled }
  - { food: onion, amount: 2, note: thinly sliced }
  - { food: anchovy, amount: 50 g, note: or Swedish spiced sprats }
  - { food: double cream, amount: 250 ml }
  - { food: milk, amount: 200 ml }
  - { food: breadcrumb, amount: 25 g }
  - { food: butter, amount: 40 g }
  - { food: black pepper, amount: 0.5 tsp }
steps:
  - text: Heat the oven to 190°C (170°C fan). Soften the onions in half the butter over a medium heat for 8 minutes.
    uses: [onion, butter]
    timer: 8m
  - text: Cut the potatoes into thin matchsticks. Do not rinse them, as their starch thickens the sauce.
    uses: [potato]
  - text: Layer them in a baking dish with the onions, anchovies and black pepper, starting and ending with potato. Pour in the cream and milk.
    uses: [anchovy, black pepper, double cream, milk]
  - text: Scatter with the breadcrumbs, dot with the remaining butter and bake for 50 to 55 minutes, until golden and soft right through.
    uses: [breadcrumb, butter]
    timer: 50m
