title: Harissa chicken with carrots
description: Chicken thighs roasted in harissa over sweet carrots and onions, with cooling yogurt.
aliases: [harissa chicken]
course: main
servings: 4
readyMinutes: 50
mainIngredient: chicken thigh
tags: [spicy, hearty, one_pot]
ingredients:
  - { food: chicken thigh, amount: 900 g, note: on the bone }
  - { food: harissa, amount: 3 tbsp }
  - { food: carrot, amount: 6, note: in thick batons }
  - { food: onion, amount: 2, note: in wedges }
  - { food: cumin, amount: 1 tsp }
  - { food: yogurt, amount: 150 g }
  - { food: olive oil, amount: 2 tbsp }
  - { food: salt, amount: 1 tsp }
steps:
  - text: Heat the oven to 210°C (190°C fan). Stir the harissa, cumin, oil and salt together in a large roasting tin.
    uses: [harissa, cumin, olive oil, salt]
  - text: Turn the carrots and onions in it, then the chicken. Spread out with the chicken on top, skin up, and wash your hands.
    uses: [carrot, onion, chicken thigh]
  - text: Roast for 35 to 40 minutes, basting once, until the carrots are tender and the juices run clear at the bone (75°C).
    timer: 35m
  - text: Serve with spoonfuls of the yogurt and the red juices from the tin.
    uses: [yogurt]
