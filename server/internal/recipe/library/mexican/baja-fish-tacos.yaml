title: Baja fish tacos
description: Crisp, spiced fish with crunchy cabbage and a cool lime sauce.
aliases: [fish tacos, tacos de pescado]
course: main
servings: 3
readyMinutes: 25
mainIngredient: white fish
tags: [mild]
ingredients:
  - { food: white fish, amount: 400 g, note: cut into fingers }
  - { food: tortilla, amount: 6, note: small }
  - { food: cabbage, amount: 200 g, note: finely shredded }
  - { food: yogurt, amount: 100 g, note: plain }
  - { food: lime, amount: 1, note: juiced }
  - { food: flour, amount: 40 g }
  - { food: paprika, amount: 2 tsp }
  - { food: cumin, amount: 1 tsp }
  - { food: vegetable oil, amount: 4 tbsp }
  - { food: salt, amount: 1 tsp }
steps:
  - text: Scrunch the cabbage with half the lime juice and a pinch of the salt. Stir the remaining juice into the yogurt.
    uses: [cabbage, lime, salt, yogurt]
  - text: Mix the flour, paprika, cumin and remaining salt, and roll the fish in it.
    uses: [flour, paprika, cumin, salt, white fish]
  - text: Heat the oil in a frying pan over a medium-high heat. Fry the fish for 5 to 6 minutes, turning once, until crisp outside and opaque inside.
    uses: [vegetable oil, white fish]
    timer: 5m
  - text: Warm the tortillas in a dry pan. Fill with the cabbage and fish and spoon over the yogurt sauce.
    uses: [tortilla, cabbage, white fish, yogurt]
