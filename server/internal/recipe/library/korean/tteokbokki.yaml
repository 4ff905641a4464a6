title: Tteokbokki
description: Chewy rice cakes simmered in a thick, sweet and fiery sauce.
aliases: [topokki, spicy Korean rice cakes]
course: main
servings: 2
readyMinutes: 30
mainIngredient: korean rice cake
tags: [spicy, hearty, one_pot]
ingredients:
  - { food: korean rice cake, amount: 400 g }
  - { food: cabbage, amount: 150 g, note: cut into squares }
  - { food: gochujang, amount: 3 tbsp }
  - { food: soy sauce, amount: 1 tbsp }
  - { food: sugar, amount: 1 tbsp }
  - { food: garlic, amount: 10 g, display: 2 cloves, note: grated }
  - { food: spring onion, amount: 2, note: sliced }
  - { food: water, amount: 450 ml }
steps:
  - text: Soak the rice cakes in warm water for 10 minutes, separate them and drain.
    uses: [korean rice cake]
    timer: 10m
  - text: Bring the measured water, gochujang, soy sauce, sugar and garlic to the boil in a wide pan.
    uses: [water, gochujang, soy sauce, sugar, garlic]
  - text: Add the rice cakes and cabbage. Simmer over a medium heat for 10 minutes, stirring often, until soft and the sauce coats them thickly.
    uses: [korean rice cake, cabbage]
    timer: 10m
  - text: Stir in the spring onions and serve hot.
    uses: [spring onion]
