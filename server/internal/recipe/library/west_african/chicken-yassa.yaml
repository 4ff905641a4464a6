title: Chicken yassa
description: Senegalese chicken smothered in slow-cooked onions, lemon and mustard.
aliases: [poulet yassa, yassa]
course: main
servings: 4
readyMinutes: 95
mainIngredient: chicken thigh
tags: [hearty, mild]
ingredients:
  - { food: chicken thigh, amount: 900 g, note: on the bone }
  - { food: onion, amount: 4, note: sliced }
  - { food: lemon, amount: 2, note: juiced }
  - { food: mustard, amount: 2 tbsp, note: Dijon }
  - { food: garlic, amount: 20 g, display: 4 cloves, note: chopped }
  - { food: rice, amount: 300 g }
  - { food: water, amount: 200 ml }
  - { food: salt, amount: 1.25 tsp }
  - { food: black pepper, amount: 1 tsp }
  - { food: vegetable oil, amount: 3 tbsp }
steps:
  - text: Mix the chicken, onions, lemon juice, mustard, garlic, salt and black pepper. Chill for 20 minutes, or overnight.
    uses: [chicken thigh, onion, lemon, mustard, garlic, salt, black pepper]
    timer: 20m
  - text: Lift out the chicken and pat it dry. Heat the oil in a casserole over a medium-high heat and brown it for 8 minutes, then set aside.
    uses: [chicken thigh, vegetable oil]
    timer: 8m
  - text: Add the onions with all the marinade and cook over a medium heat for 15 minutes, until soft and golden.
    uses: [onion]
    timer: 15m
  - text: Return the chicken with the water. Cover and simmer for 25 minutes, until no pink shows at the bone.
    uses: [chicken thigh, water]
    timer: 25m
  - text: Meanwhile, boil the rice for 10 to 12 minutes. Drain and serve with the chicken and plenty of onions.
    uses: [rice]
    timer: 10m
