title: Chicken biryani
description: Layers of spiced chicken, fried onions and fragrant rice steamed in one pot.
aliases: [biryani, biriyani]
course: main
servings: 4
readyMinutes: 75
mainIngredient: chicken thigh
tags: [hearty, mild]
ingredients:
  - { food: chicken thigh, amount: 600 g, note: boneless and halved }
  - { food: rice, amount: 320 g, note: basmati and well rinsed }
  - { food: onion, amount: 3, note: thinly sliced }
  - { food: yogurt, amount: 200 g }
  - { food: garlic, amount: 20 g, display: 4 cloves, note: grated }
  - { food: ginger, amount: 20 g, note: grated }
  - { food: garam masala, amount: 1.5 tbsp }
  - { food: turmeric, amount: 1 tsp }
  - { food: mint, amount: 15 g, display: 1 handful }
  - { food: butter, amount: 30 g }
  - { food: water, amount: 80 ml }
  - { food: salt, amount: 2 tsp }
  - { food: vegetable oil, amount: 4 tbsp }
steps:
  - text: Mix the chicken with the yogurt, garlic, ginger, garam masala, half the turmeric and half the salt.
    uses: [chicken thigh, yogurt, garlic, ginger, garam masala, turmeric, salt]
  - text: Heat the oil in a heavy casserole over a medium-high heat and fry the onions for 15 minutes, stirring, until deep brown. Lift out half.
    uses: [vegetable oil, onion]
    timer: 15m
  - text: Add the chicken with its marinade and cook over a medium heat for 8 minutes, until the sauce thickens.
    uses: [chicken thigh]
    timer: 8m
  - text: Boil the rice with the remaining salt in plenty of water for 5 minutes, so that it is still firm in the centre. Drain.
    uses: [rice, salt]
    timer: 5m
  - text: Spread the rice over the chicken. Top with the mint, reserved onions and dots of butter. Stir the remaining turmeric into the water and drizzle it over.
    uses: [rice, mint, onion, butter, turmeric, water]
  - text: Cover tightly and cook over the lowest heat for 20 minutes, until the rice is tender and the chicken has no pink inside.
    timer: 20m
  - text: Rest, covered, for 5 minutes, then lift the layers gently together.
    timer: 5m
