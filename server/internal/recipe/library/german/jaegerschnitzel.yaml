title: Jägerschnitzel
description: Thin, pan-fried pork smothered in a creamy mushroom and onion sauce.
aliases: [jagerschnitzel, hunter's schnitzel]
course: main
servings: 4
readyMinutes: 30
mainIngredient: pork chop
tags: [mild, hearty, one_pot]
ingredients:
  - { food: pork chop, amount: 600 g, note: boneless }
  - { food: mushroom, amount: 350 g, note: sliced }
  - { food: onion, amount: 1, note: finely chopped }
  - { food: sour cream, amount: 150 g }
  - { food: flour, amount: 2 tbsp }
  - { food: butter, amount: 40 g }
  - { food: water, amount: 200 ml }
  - { food: salt, amount: 1 tsp }
  - { food: black pepper, amount: 0.5 tsp }
steps:
  - text: Beat the pork to 1 cm thick and dust with the flour, salt and black pepper.
    uses: [pork chop, flour, salt, black pepper]
  - text: Melt half the butter in a large frying pan over a medium-high heat. Fry the pork for 3 minutes a side, until browned, and lift out.
    uses: [butter]
    timer: 3m
  - text: Add the remaining butter, the mushrooms and the onion and fry for 8 minutes, until golden.
    uses: [butter, mushroom, onion]
    timer: 8m
  - text: Pour in the water and scrape up the browned bits, then lower the heat and stir in the sour cream.
    uses: [water, sour cream]
  - text: Return the pork with its juices and simmer very gently for 3 minutes, until cooked through and well coated.
    timer: 3m
