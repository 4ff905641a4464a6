title: Nigerian chicken stew
description: Browned drumsticks in the long-fried red stew of Sunday lunch.
aliases: [obe ata, red stew]
course: main
servings: 4
readyMinutes: 65
mainIngredient: chicken drumstick
tags: [spicy, hearty]
ingredients:
  - { food: chicken drumstick, amount: 1000 g, display: 8 drumsticks }
  - { food: canned tomato, amount: 400 g, display: 1 tin }
  - { food: bell pepper, amount: 2, note: red }
  - { food: onion, amount: 2 }
  - { food: chilli, amount: 1, note: Scotch bonnet if you like it hot }
  - { food: curry powder, amount: 2 tsp }
  - { food: water, amount: 150 ml }
  - { food: salt, amount: 1.5 tsp }
  - { food: vegetable oil, amount: 5 tbsp }
steps:
  - text: Rub the drumsticks with the curry powder and half the salt. Blend the tomatoes, bell peppers, chilli and half the onions until smooth. Slice the other half.
    uses: [chicken drumstick, curry powder, salt, canned tomato, bell pepper, chilli, onion]
  - text: Heat the oil in a casserole over a medium-high heat and fry the chicken for 10 minutes, until brown all over. Lift out.
    uses: [vegetable oil, chicken drumstick]
    timer: 10m
  - text: Add the sliced onion, then the blended mixture, which will spit. Half cover and cook for 15 minutes, stirring often, until darker and reduced by half.
    uses: [onion]
    timer: 15m
  - text: Return the chicken with the water and remaining salt. Cover and simmer over a low heat for 22 minutes, until no pink shows at the bone.
    uses: [chicken drumstick, water, salt]
    timer: 22m
