title: Kedjenou
description: Chicken and aubergine sealed in a pot and cooked in nothing but their own juices.
aliases: [Ivorian chicken stew]
course: main
servings: 4
readyMinutes: 65
mainIngredient: chicken thigh
tags: [spicy, light, one_pot]
ingredients:
  - { food: chicken thigh, amount: 900 g, note: on the bone and skinned }
  - { food: aubergine, amount: 1, note: diced }
  - { food: tomato, amount: 4, note: chopped }
  - { food: onion, amount: 2, note: sliced }
  - { food: ginger, amount: 25 g, note: grated }
  - { food: chilli, amount: 1, note: slit }
  - { food: salt, amount: 1.5 tsp }
  - { food: vegetable oil, amount: 1 tbsp }
steps:
  - text: Rub the chicken with the ginger and salt.
    uses: [chicken thigh, ginger, salt]
  - text: Grease a heavy casserole with the oil. Layer in the tomatoes, onions, chicken, aubergine and chilli. Seal with foil and the lid.
    uses: [vegetable oil, tomato, onion, chicken thigh, aubergine, chilli]
  - text: Set over a medium heat for 6 minutes, until you hear it bubbling.
    timer: 6m
  - text: Turn the heat to low and cook for 45 minutes. Do not open it, but shake the pot now and then, holding the lid on with oven gloves.
    timer: 45m
  - text: Open away from your face, check that the chicken has no pink at the bone, and stir the vegetables into a sauce.
    uses: [chicken thigh]
