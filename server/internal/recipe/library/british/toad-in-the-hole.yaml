title: Toad in the hole
description: Browned sausages baked in a tall, crisp batter.
aliases: [sausages in batter]
course: main
servings: 4
readyMinutes: 55
mainIngredient: sausage
tags: [hearty, mild, kid_friendly]
ingredients:
  - { food: sausage, amount: 450 g, display: 8 sausages }
  - { food: flour, amount: 140 g }
  - { food: egg, amount: 3 }
  - { food: milk, amount: 230 ml }
  - { food: vegetable oil, amount: 2 tbsp }
  - { food: salt, amount: 0.5 tsp }
steps:
  - text: Heat the oven to 220°C (200°C fan). Whisk the flour, salt and eggs to a paste, then gradually whisk in the milk. Leave it to stand.
    uses: [flour, salt, egg, milk]
  - text: Put the sausages and oil in a metal roasting tin, about 20 by 30 cm. Roast for 12 minutes, until browning.
    uses: [sausage, vegetable oil]
    timer: 12m
  - text: Working quickly and minding the hot fat, pour the batter around the sausages.
  - text: Bake for 25 to 30 minutes without opening the door, until risen and deep golden and the sausages have no pink inside. Serve at once.
    timer: 25m
