title: Moussaka
description: Layers of roast aubergine and cinnamon-scented lamb under a golden, savoury topping.
aliases: [mousaka]
course: main
servings: 4
readyMinutes: 110
mainIngredient: lamb mince
tags: [hearty, mild]
ingredients:
  - { food: lamb mince, amount: 500 g }
  - { food: aubergine, amount: 2, note: in 1 cm slices }
  - { food: onion, amount: 1, note: chopped }
  - { food: garlic, amount: 10 g, display: 2 cloves, note: crushed }
  - { food: canned tomato, amount: 400 g, display: 1 tin }
  - { food: cinnamon, amount: 1 tsp }
  - { food: oregano, amount: 2 tsp }
  - { food: butter, amount: 40 g }
  - { food: flour, amount: 40 g }
  - { food: milk, amount: 450 ml }
  - { food: cheese, amount: 80 g, note: grated }
  - { food: egg, amount: 1, note: beaten }
  - { food: olive oil, amount: 4 tbsp }
  - { food: salt, amount: 1 tsp }
steps:
  - text: Heat the oven to 220°C (200°C fan). Brush the aubergine with the oil, spread over two trays and roast for 20 minutes, until soft and browned. Turn the oven down to 190°C (170°C fan).
    uses: [aubergine, olive oil]
    timer: 20m
  - text: Meanwhile, fry the lamb mince and onion in a large dry pan over a medium-high heat for 8 minutes, breaking up the meat, until no pink remains. Spoon off the fat.
    uses: [lamb mince, onion]
    timer: 8m
  - text: Stir in the garlic, cinnamon, oregano, tomatoes and salt. Simmer gently for 15 minutes, until thick.
    uses: [garlic, cinnamon, oregano, canned tomato, salt]
    timer: 15m
  - text: Melt the butter in a saucepan over a medium heat, stir in the flour, then whisk in the milk a splash at a time. Simmer for 3 minutes, until thick. Off the heat, beat in half the cheese, cool a little and beat in the egg.
    uses: [butter, flour, milk, cheese, egg]
    timer: 3m
  - text: Layer the aubergine and meat in a deep baking dish, starting and ending with aubergine. Spread the sauce on top, scatter with the remaining cheese and bake for 35 minutes, until well browned.
    uses: [cheese]
    timer: 35m
  - text: Rest for 15 minutes so that it cuts into neat squares.
    timer: 15m
