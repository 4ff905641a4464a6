title: Sweet potato massaman
description: A mellow, warmly spiced coconut curry with sweet potato and peanuts.
aliases: [massaman curry]
course: main
servings: 4
readyMinutes: 40
mainIngredient: sweet potato
tags: [mild, hearty, one_pot]
ingredients:
  - { food: sweet potato, amount: 800 g, note: peeled and cut into chunks }
  - { food: coconut milk, amount: 400 ml, display: 1 tin }
  - { food: onion, amount: 2, note: cut into wedges }
  - { food: garlic, amount: 20 g, display: 4 cloves, note: grated }
  - { food: curry powder, amount: 2 tbsp }
  - { food: cinnamon, amount: 0.5 tsp, note: ground }
  - { food: peanut, amount: 60 g, note: roasted }
  - { food: lime, amount: 1, note: juiced }
  - { food: soy sauce, amount: 3 tbsp }
  - { food: water, amount: 250 ml }
  - { food: vegetable oil, amount: 2 tbsp }
steps:
  - text: Heat the oil in a deep pan over a medium heat and fry the onions for 6 minutes, until golden.
    uses: [vegetable oil, onion]
    timer: 6m
  - text: Stir in the garlic, curry powder and cinnamon for 1 minute.
    uses: [garlic, curry powder, cinnamon]
    timer: 1m
  - text: Add the sweet potato, coconut milk, water, soy sauce and half the peanuts. Half cover and simmer for 18 minutes, until tender.
    uses: [sweet potato, coconut milk, water, soy sauce, peanut]
    timer: 18m
  - text: Stir in the lime juice and scatter with the remaining peanuts.
    uses: [lime, peanut]
