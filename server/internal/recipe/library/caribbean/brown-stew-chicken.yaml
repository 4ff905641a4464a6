title: Brown stew chicken
description: Drumsticks browned in burnt sugar and stewed in a dark, glossy gravy.
aliases: [stew chicken]
course: main
servings: 4
readyMinutes: 60
mainIngredient: chicken drumstick
tags: [hearty, mild, one_pot, kid_friendly]
ingredients:
  - { food: chicken drumstick, amount: 1000 g, display: 8 drumsticks, note: skin pulled off }
  - { food: carrot, amount: 2, note: sliced }
  - { food: bell pepper, amount: 1, note: sliced }
  - { food: onion, amount: 1, note: sliced }
  - { food: garlic, amount: 20 g, display: 4 cloves, note: chopped }
  - { food: thyme, amount: 2 tsp, note: dried }
  - { food: soy sauce, amount: 2 tbsp }
  - { food: ketchup, amount: 2 tbsp }
  - { food: sugar, amount: 1.5 tbsp }
  - { food: water, amount: 350 ml }
  - { food: salt, amount: 0.5 tsp }
  - { food: vegetable oil, amount: 2 tbsp }
steps:
  - text: Rub the drumsticks with the garlic, thyme and salt.
    uses: [chicken drumstick, garlic, thyme, salt]
  - text: Heat the oil and sugar in a casserole over a medium heat for 3 minutes, until frothy and dark brown.
    uses: [vegetable oil, sugar]
    timer: 3m
  - text: Carefully add the chicken and turn for 7 minutes, until deeply coloured.
    uses: [chicken drumstick]
    timer: 7m
  - text: Add the onion, carrots, bell pepper, soy sauce, ketchup and water. Cover and simmer over a low heat for 25 minutes, until no pink shows at the bone.
    uses: [onion, carrot, bell pepper, soy sauce, ketchup, water]
    timer: 25m
  - text: Uncover and bubble for 8 minutes, until the gravy coats a spoon.
    timer: 8m
