title: Jamaican curry lamb
description: Lamb cooked in the manner of curry goat, with potato to thicken the gravy.
aliases: [curried lamb, Caribbean lamb curry]
course: main
servings: 4
readyMinutes: 130
mainIngredient: lamb
tags: [spicy, hearty, one_pot]
ingredients:
  - { food: lamb, amount: 800 g, note: shoulder or neck in chunks }
  - { food: potato, amount: 350 g, note: peeled and cubed }
  - { food: onion, amount: 1, note: chopped }
  - { food: garlic, amount: 20 g, display: 4 cloves, note: chopped }
  - { food: curry powder, amount: 3 tbsp }
  - { food: thyme, amount: 2 tsp, note: dried }
  - { food: chilli, amount: 1, note: Scotch bonnet left whole }
  - { food: water, amount: 650 ml }
  - { food: salt, amount: 1.5 tsp }
  - { food: vegetable oil, amount: 2 tbsp }
steps:
  - text: Rub the lamb with the garlic, thyme, salt and two thirds of the curry powder.
    uses: [lamb, garlic, thyme, salt, curry powder]
  - text: Heat the oil in a casserole over a medium heat and toast the remaining curry powder for 30 seconds, until it darkens.
    uses: [vegetable oil, curry powder]
    timer: 30s
  - text: Add the lamb and onion, raise the heat and brown for 8 minutes.
    uses: [lamb, onion]
    timer: 8m
  - text: Add the water and chilli. Cover and simmer over a low heat for 75 minutes.
    uses: [water, chilli]
    timer: 75m
  - text: Add the potato and simmer uncovered for 25 minutes, until the lamb falls apart and the gravy is thick. Remove the chilli.
    uses: [potato, lamb]
    timer: 25m
