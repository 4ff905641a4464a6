title: Lamb rogan josh
description: Lamb braised slowly in a brick-red sauce of yogurt and warm spices.
aliases: [rogan josh, lamb curry]
course: main
servings: 4
readyMinutes: 115
mainIngredient: lamb
tags: [spicy, hearty, one_pot]
ingredients:
  - { food: lamb, amount: 750 g, note: shoulder cut into chunks }
  - { food: onion, amount: 2, note: finely chopped }
  - { food: yogurt, amount: 200 g, note: full fat }
  - { food: garlic, amount: 25 g, display: 5 cloves, note: grated }
  - { food: ginger, amount: 25 g, note: grated }
  - { food: paprika, amount: 1.5 tbsp }
  - { food: cumin, amount: 2 tsp }
  - { food: garam masala, amount: 1 tbsp }
  - { food: chilli powder, amount: 1 tsp }
  - { food: water, amount: 350 ml }
  - { food: salt, amount: 1.25 tsp }
  - { food: vegetable oil, amount: 3 tbsp }
steps:
  - text: Heat the oil in a casserole over a high heat. Brown the lamb in two batches, about 10 minutes in all, and lift out.
    uses: [vegetable oil, lamb]
    timer: 10m
  - text: Turn the heat to medium and fry the onions for 8 minutes, until brown.
    uses: [onion]
    timer: 8m
  - text: Stir in the garlic, ginger, paprika, cumin and chilli powder until fragrant. Lower the heat and add the yogurt a spoonful at a time.
    uses: [garlic, ginger, paprika, cumin, chilli powder, yogurt]
  - text: Return the lamb with the water and salt. Cover and simmer gently for 75 minutes, until a spoon cuts the meat.
    uses: [lamb, water, salt]
    timer: 75m
  - text: Add the garam masala and bubble uncovered for 5 minutes, until the sauce is thick and red oil rises.
    uses: [garam masala]
    timer: 5m
