title: Jamaican beef patties
description: Flaky yellow pastry around a soft, peppery beef filling.
aliases: [Jamaican patty]
course: main
servings: 4
readyMinutes: 90
mainIngredient: beef mince
tags: [spicy, hearty]
ingredients:
  - { food: beef mince, amount: 350 g }
  - { food: flour, amount: 300 g }
  - { food: butter, amount: 150 g, note: frozen }
  - { food: curry powder, amount: 2 tbsp }
  - { food: onion, amount: 1, note: finely chopped }
  - { food: chilli, amount: 1, note: finely chopped }
  - { food: thyme, amount: 1 tsp, note: dried }
  - { food: water, amount: 280 ml, note: very cold }
  - { food: salt, amount: 1.25 tsp }
steps:
  - text: Keep back a spoonful of the flour. Mix the rest with half each of the curry powder and salt, grate in the butter and bind with about a third of the water. Wrap and chill.
    uses: [flour, curry powder, salt, butter, water]
  - text: Fry the mince and onion in a dry pan over a medium-high heat for 7 minutes, breaking it up finely, until no pink remains.
    uses: [beef mince, onion]
    timer: 7m
  - text: Stir in the chilli, thyme, reserved flour and remaining curry powder, salt and water. Simmer for 8 minutes, until thick.
    uses: [chilli, thyme, flour, curry powder, salt, water]
    timer: 8m
  - text: Cool on a plate for 20 minutes. Heat the oven to 200°C (180°C fan).
    timer: 20m
  - text: Roll the pastry 3 mm thick and cut 15 cm rounds. Fill, dampen the edges, fold and crimp with a fork.
  - text: Bake on a lined tray for 25 minutes, until crisp and piping hot inside.
    timer: 25m
