title: Jerk chicken
description: Chicken roasted dark in a fiery marinade of allspice, thyme and spring onion.
aliases: [jerk, Jamaican chicken]
course: main
servings: 4
readyMinutes: 125
mainIngredient: chicken thigh
tags: [spicy, hearty]
ingredients:
  - { food: chicken thigh, amount: 1000 g, note: on the bone }
  - { food: spring onion, amount: 5, note: chopped }
  - { food: chilli, amount: 2, note: Scotch bonnet if you can }
  - { food: garlic, amount: 20 g, display: 4 cloves }
  - { food: allspice, amount: 1 tbsp, note: ground }
  - { food: thyme, amount: 2 tsp, note: dried }
  - { food: soy sauce, amount: 3 tbsp }
  - { food: vinegar, amount: 2 tbsp }
  - { food: sugar, amount: 1 tbsp }
  - { food: black pepper, amount: 1 tsp }
  - { food: salt, amount: 0.5 tsp }
  - { food: vegetable oil, amount: 2 tbsp }
steps:
  - text: Blend the spring onions, chillies, garlic, allspice, thyme, soy sauce, vinegar, sugar, black pepper, salt and oil to a paste.
    uses: [spring onion, chilli, garlic, allspice, thyme, soy sauce, vinegar, sugar, black pepper, salt, vegetable oil]
  - text: Slash the chicken and coat it in the paste, using a spoon or gloves. Chill for 1 hour, or overnight.
    uses: [chicken thigh]
    timer: 1h
  - text: Heat the oven to 200°C (180°C fan). Roast the chicken skin side up on a foil-lined tray for 35 minutes, until no pink shows at the bone.
    uses: [chicken thigh]
    timer: 35m
  - text: Baste with the juices and put under a hot grill for 3 minutes, until charred in places.
    timer: 3m
