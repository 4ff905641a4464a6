title: Currywurst
description: Berlin's favourite snack of sliced sausage under a sweet, hot curry sauce.
aliases: [curry sausage]
course: main
servings: 2
readyMinutes: 15
mainIngredient: sausage
tags: [spicy]
ingredients:
  - { food: sausage, amount: 300 g, note: thin bratwurst if possible }
  - { food: ketchup, amount: 120 g }
  - { food: curry powder, amount: 1 tbsp, note: hot }
  - { food: paprika, amount: 1 tsp }
  - { food: vinegar, amount: 2 tsp }
  - { food: bread, amount: 100 g, note: crusty }
  - { food: water, amount: 60 ml }
  - { food: vegetable oil, amount: 1 tbsp }
steps:
  - text: Fry the sausages in the oil over a medium heat for 10 to 12 minutes, turning often, until browned with no pink in the middle.
    uses: [sausage, vegetable oil]
    timer: 10m
  - text: Meanwhile, simmer the ketchup, paprika, vinegar, water and most of the curry powder in a small pan over a low heat for 5 minutes, until glossy.
    uses: [ketchup, paprika, vinegar, water, curry powder]
    timer: 5m
  - text: Cut the sausages into thick slices and pour the sauce over.
  - text: Dust with the remaining curry powder and serve with the bread.
    uses: [curry powder, bread]
