title: Turkey escalopes with mustard
description: Quick-fried turkey in a creamy mustard pan sauce.
aliases: [escalopes de dinde a la moutarde, turkey steaks]
course: main
servings: 2
readyMinutes: 15
mainIngredient: turkey breast
tags: [mild, one_pot]
ingredients:
  - { food: turkey breast, amount: 320 g, note: in slices }
  - { food: cream, amount: 120 ml }
  - { food: mustard, amount: 1 tbsp, note: Dijon if you have it }
  - { food: butter, amount: 20 g }
  - { food: water, amount: 4 tbsp }
  - { food: salt, amount: 0.5 tsp }
  - { food: black pepper, amount: 0.25 tsp }
steps:
  - text: Flatten the turkey to 1 cm between sheets of baking paper and season with the salt and pepper.
    uses: [turkey breast, salt, black pepper]
  - text: Melt the butter over a medium-high heat. Fry the turkey for 6 to 7 minutes, turning once, until golden, with no pink inside and 75°C in the centre. Move to warm plates.
    uses: [butter, turkey breast]
    timer: 6m
  - text: Lower the heat, add the water and scrape the pan. Add the cream and simmer for 2 minutes, until it coats a spoon.
    uses: [water, cream]
    timer: 2m
  - text: Off the heat, stir in the mustard and any resting juices, then pour over the turkey.
    uses: [mustard]
