title: Lomo saltado
description: Peru's smoky stir-fry of steak, onion and tomato, tossed with crisp potatoes.
aliases: [peruvian beef stir-fry]
course: main
servings: 3
readyMinutes: 50
mainIngredient: steak
tags: [spicy, hearty]
ingredients:
  - { food: steak, amount: 450 g, note: in thick strips }
  - { food: potato, amount: 600 g, note: in 1 cm batons }
  - { food: tomato, amount: 3, note: in wedges }
  - { food: onion, amount: 1, note: in wedges }
  - { food: chilli, amount: 1, note: sliced }
  - { food: garlic, amount: 10 g, display: 2 cloves, note: chopped }
  - { food: soy sauce, amount: 3 tbsp }
  - { food: vinegar, amount: 2 tbsp }
  - { food: cumin, amount: 0.5 tsp }
  - { food: vegetable oil, amount: 4 tbsp }
  - { food: salt, amount: 0.5 tsp }
steps:
  - text: Heat the oven to 230°C (210°C fan). Dry the potatoes, toss with the salt and half the oil and roast for 28 minutes, turning once, until crisp.
    uses: [potato, salt, vegetable oil]
    timer: 28m
  - text: Toss the steak with the cumin. Heat the remaining oil in a wok until smoking and sear in batches for 2 minutes, until browned all over. Lift out.
    uses: [steak, cumin, vegetable oil]
    timer: 2m
  - text: Add the onion, chilli and garlic and stir-fry for 2 minutes, so that the onion keeps some crunch.
    uses: [onion, chilli, garlic]
    timer: 2m
  - text: Add the tomatoes, soy sauce, vinegar and steak and toss for 1 minute, until the tomatoes just soften.
    uses: [tomato, soy sauce, vinegar]
    timer: 1m
  - text: Fold in the potatoes and serve immediately.
