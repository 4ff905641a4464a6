title: Ham, egg and chips
description: "The pub plate: thick ham, frilly fried eggs and golden oven chips."
aliases: [egg and chips]
course: main
servings: 2
readyMinutes: 55
mainIngredient: ham
tags: [hearty, mild, kid_friendly]
ingredients:
  - { food: ham, amount: 200 g, note: thickly sliced }
  - { food: egg, amount: 4 }
  - { food: potato, amount: 600 g, note: cut into fingers }
  - { food: vegetable oil, amount: 4 tbsp }
  - { food: salt, amount: 0.5 tsp }
  - { food: black pepper, amount: 0.25 tsp }
steps:
  - text: Heat the oven to 220°C (200°C fan). Rinse the potatoes and dry them well in a tea towel.
    uses: [potato]
  - text: Toss with the salt and three quarters of the oil, spread out on a tray and bake for 35 minutes, turning once, until crisp and golden.
    uses: [salt, vegetable oil]
    timer: 35m
  - text: Heat the remaining oil in a frying pan over a medium-high heat. Fry the ham for 2 minutes, turning once, and move it to warm plates.
    uses: [vegetable oil, ham]
    timer: 2m
  - text: Crack in the eggs and fry for 3 minutes, until the whites are set and the edges lacy.
    uses: [egg]
    timer: 3m
  - text: Slide the eggs onto the ham, add the pepper and pile the chips alongside.
    uses: [black pepper]
