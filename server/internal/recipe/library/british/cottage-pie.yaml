title: Cottage pie
description: Savoury beef and peas under sliced potatoes and a cheese crust.
aliases: [mince and potato pie]
course: main
servings: 4
readyMinutes: 75
mainIngredient: beef mince
tags: [hearty, mild, kid_friendly]
ingredients:
  - { food: beef mince, amount: 500 g }
  - { food: potato, amount: 750 g, note: sliced 5 mm thick }
  - { food: onion, amount: 1, note: chopped }
  - { food: pea, amount: 150 g }
  - { food: beef stock, amount: 400 ml }
  - { food: cheese, amount: 70 g, note: grated }
  - { food: flour, amount: 20 g }
  - { food: butter, amount: 20 g, note: melted }
  - { food: salt, amount: 0.75 tsp }
  - { food: black pepper, amount: 0.5 tsp }
steps:
  - text: Fry the mince and onion in a large dry pan over a medium-high heat for 8 minutes, breaking up the meat, until well browned.
    uses: [beef mince, onion]
    timer: 8m
  - text: Stir in the flour, then the stock, pepper and half the salt. Simmer gently for 15 minutes, until thick. Heat the oven to 200°C (180°C fan).
    uses: [flour, beef stock, black pepper, salt]
    timer: 15m
  - text: Meanwhile, boil the potatoes for 5 minutes, until just bendy. Drain and toss gently with the butter and remaining salt.
    uses: [potato, butter, salt]
    timer: 5m
  - text: Stir the peas into the meat and tip it into a baking dish. Overlap the potatoes on top and scatter with the cheese.
    uses: [pea, potato, cheese]
  - text: Bake for 30 to 35 minutes, until the top is tender and golden and the filling bubbles.
    timer: 30m
