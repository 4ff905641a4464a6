title: Maqluba
description: Chicken, roast cauliflower and spiced rice, cooked in layers and turned out at the table.
aliases: [makloubeh, maqlooba, upside-down rice]
course: main
servings: 4
readyMinutes: 80
mainIngredient: chicken thigh
tags: [hearty, mild]
ingredients:
  - { food: chicken thigh, amount: 600 g, note: boneless }
  - { food: cauliflower, amount: 500 g, note: in florets }
  - { food: rice, amount: 300 g, note: long-grain }
  - { food: tomato, amount: 2, note: sliced }
  - { food: onion, amount: 1, note: sliced }
  - { food: cumin, amount: 2 tsp }
  - { food: turmeric, amount: 1 tsp }
  - { food: cinnamon, amount: 1 tsp }
  - { food: water, amount: 550 ml, note: hot }
  - { food: olive oil, amount: 4 tbsp }
  - { food: salt, amount: 2 tsp }
steps:
  - text: Heat the oven to 220°C (200°C fan) and leave the rice to soak. Toss the cauliflower with half the oil and roast for 20 minutes, until browned.
    uses: [rice, cauliflower, olive oil]
    timer: 20m
  - text: Meanwhile, fry the chicken and onion in the remaining oil over a medium-high heat for 8 minutes, until golden. Stir in the cumin, turmeric, cinnamon, salt and water and take off the heat.
    uses: [chicken thigh, onion, olive oil, cumin, turmeric, cinnamon, salt, water]
    timer: 8m
  - text: Line the base of a deep, lidded saucepan with baking paper. Layer in the tomatoes, the chicken and onion, the cauliflower and the drained rice. Pour the spiced liquid over and press the rice down into it.
    uses: [tomato]
  - text: Bring to the boil, cover tightly and cook over a low heat for 25 minutes, until the rice is tender and the chicken is cooked through.
    timer: 25m
  - text: Rest off the heat for 10 minutes. Hold a platter over the pan, turn both over together and lift away the pan and paper.
    timer: 10m
