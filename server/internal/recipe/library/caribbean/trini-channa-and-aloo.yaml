title: Trini channa and aloo
description: Trinidad's soft, garlicky curry of potatoes and chickpeas.
aliases: [curry channa, chickpea and potato curry]
course: main
servings: 4
readyMinutes: 40
mainIngredient: potato
tags: [hearty, mild, one_pot]
ingredients:
  - { food: potato, amount: 600 g, note: peeled and cubed }
  - { food: chickpea, amount: 480 g, display: 2 tins, note: drained }
  - { food: onion, amount: 1, note: chopped }
  - { food: garlic, amount: 25 g, display: 5 cloves, note: grated }
  - { food: curry powder, amount: 2 tbsp }
  - { food: cumin, amount: 1 tsp }
  - { food: water, amount: 650 ml }
  - { food: salt, amount: 1.25 tsp }
  - { food: vegetable oil, amount: 3 tbsp }
steps:
  - text: Stir the curry powder and garlic to a loose paste with a few spoonfuls of the water.
    uses: [curry powder, garlic, water]
  - text: Heat the oil in a deep pan over a medium heat. Fry the onion and the paste for 5 minutes, until grainy and the oil separates.
    uses: [vegetable oil, onion]
    timer: 5m
  - text: Turn the potatoes and chickpeas in it, then add the salt and remaining water.
    uses: [potato, chickpea, salt, water]
  - text: Cover and simmer for 20 minutes, until the potatoes crumble at the edges.
    uses: [potato]
    timer: 20m
  - text: Crush a few to thicken the sauce and stir in the cumin.
    uses: [cumin]
