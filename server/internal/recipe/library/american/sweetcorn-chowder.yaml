title: Sweetcorn chowder
description: A thick, milky soup of sweetcorn and soft potato.
aliases: [corn chowder]
course: main
servings: 4
readyMinutes: 35
mainIngredient: sweetcorn
tags: [soup, hearty, mild, kid_friendly, one_pot]
ingredients:
  - { food: sweetcorn, amount: 450 g }
  - { food: potato, amount: 450 g, note: peeled and cut into 1 cm dice }
  - { food: milk, amount: 500 ml }
  - { food: onion, amount: 1, note: chopped }
  - { food: butter, amount: 30 g }
  - { food: flour, amount: 20 g }
  - { food: water, amount: 450 ml }
  - { food: salt, amount: 1.25 tsp }
  - { food: black pepper, amount: 0.5 tsp }
steps:
  - text: Melt the butter in a large pan over a medium heat and cook the onion for 5 minutes, until soft. Stir in the flour.
    uses: [butter, onion, flour]
    timer: 5m
  - text: Gradually stir in the water, then add the potatoes and salt. Cover and simmer for 12 minutes, stirring now and then, until tender.
    uses: [water, potato, salt]
    timer: 12m
  - text: Add the sweetcorn and milk and heat gently for 5 minutes without letting it boil.
    uses: [sweetcorn, milk]
    timer: 5m
  - text: Crush about a third of the soup with a masher to thicken it. Finish with the pepper.
    uses: [black pepper]
