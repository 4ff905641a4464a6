title: Beef stroganoff
description: Seared strips of steak and mushrooms in a mustardy sour cream sauce, over ribbons of pasta.
aliases: [stroganoff, stroganov]
course: main
servings: 4
readyMinutes: 30
mainIngredient: steak
tags: [hearty, mild]
ingredients:
  - { food: steak, amount: 500 g, note: in thin strips }
  - { food: mushroom, amount: 300 g, note: sliced }
  - { food: onion, amount: 1, note: sliced }
  - { food: sour cream, amount: 200 g }
  - { food: mustard, amount: 2 tsp }
  - { food: pasta, amount: 300 g, note: wide ribbons }
  - { food: butter, amount: 30 g }
  - { food: flour, amount: 1 tbsp }
  - { food: water, amount: 200 ml }
  - { food: vegetable oil, amount: 1 tbsp }
  - { food: salt, amount: 1 tsp }
  - { food: black pepper, amount: 0.5 tsp }
steps:
  - text: Sprinkle the steak with the salt and black pepper. Sear in the oil in a large, very hot frying pan, in batches, for 2 minutes, until browned all over. Lift out.
    uses: [steak, salt, black pepper, vegetable oil]
    timer: 2m
  - text: Lower the heat to medium, add the butter, onion and mushrooms and fry for 8 minutes, until golden.
    uses: [butter, onion, mushroom]
    timer: 8m
  - text: Meanwhile, boil the pasta for 9 to 11 minutes, until just tender, and drain.
    uses: [pasta]
    timer: 9m
  - text: Stir the flour into the mushrooms, then the water and mustard, and simmer for 2 minutes.
    uses: [flour, water, mustard]
    timer: 2m
  - text: Stir in the sour cream and the steak with its juices. Warm over a low heat for 2 minutes, without boiling, and spoon over the pasta.
    uses: [sour cream]
    timer: 2m
